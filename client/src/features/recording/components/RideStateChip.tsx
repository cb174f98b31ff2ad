import Circle from "lucide-react-native/icons/circle";
import Hand from "lucide-react-native/icons/hand";
import Pause from "lucide-react-native/icons/pause";
import { useTranslation } from "react-i18next";
import { Chip } from "../../../components/Chip";
import { useLiveRide } from "../hooks/useLiveRide";

export const STATE_APPEARANCES = {
  recording: { tone: "primary", icon: Circle, isIconFilled: true },
  autoPaused: { tone: "warning", icon: Pause, isIconFilled: true },
  manualPause: { tone: "silver", icon: Hand, isIconFilled: false },
} as const;

export function RideStateChip({ size }: { size?: "large" }) {
  const { t } = useTranslation("recording");
  const state = useLiveRide((ride) => ride.state);
  return state && <Chip {...STATE_APPEARANCES[state]} label={t(`state.${state}`)} size={size} />;
}
