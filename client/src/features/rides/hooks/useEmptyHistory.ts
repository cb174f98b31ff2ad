import { DAY_MS } from "@kickwatt/core/units/conversions";
import { useTranslation } from "react-i18next";
import { useProfile } from "../../../services/useRider";
import { useRiderProfile } from "../../follows/api/riders";
import { useHistoryDays } from "./useHistoryDays";

/** What to tell a rider who has no ride inside the history window. hasOlderRides is false while it is unknown. */
export function useEmptyHistory(): { title: string; hasOlderRides: boolean } {
  const { t } = useTranslation("rides");
  const { id, createdAt } = useProfile();
  const days = useHistoryDays();
  const rideCount = useRiderProfile(id).data?.profileDetails?.totals.rideCount;
  const hasOlderRides = rideCount !== undefined && rideCount > 0;
  const mayHaveOlderRides = rideCount === undefined && Date.parse(createdAt) < Date.now() - days * DAY_MS;
  return {
    title: hasOlderRides || mayHaveOlderRides ? t("empty.noRecentRides", { days }) : t("empty.title"),
    hasOlderRides,
  };
}
