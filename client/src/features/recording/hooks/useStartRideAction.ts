import Play from "lucide-react-native/icons/play";
import { useSelectedScooter } from "../../garage/hooks/useSelectedScooter";
import { useStartRide } from "./useStartRide";

/** The props, except the label, of a button that starts a ride on the selected scooter. */
export function useStartRideAction() {
  const scooter = useSelectedScooter();
  const { mutate, isPending } = useStartRide();
  return { icon: Play, isIconFilled: true, isLoading: isPending, onPress: () => mutate(scooter?.id ?? null) };
}
