import { useTranslation } from "react-i18next";
import type { OwnRide } from "../../hooks/useRideLookup";
import { openEditRide } from "../openEditRide";

/** The action of a notice that leads to Edit ride. A ride of a closed season has none. */
export function useEditAction({
  ride,
  serverRide,
}: OwnRide): { label: string; onPress: () => void } | undefined {
  const { t } = useTranslation("rides");
  return serverRide?.isSeasonClosed
    ? undefined
    : { label: t("edit.open"), onPress: () => openEditRide(ride.id) };
}
