import type { LeaderboardEntry, LeaderboardMetric } from "@kickwatt/core/schemas/leaderboard";
import { useTranslation } from "react-i18next";
import { useRider } from "../../../services/useRider";
import { joinQuantity, type Quantity } from "../../../format/quantities";
import { useFormatters } from "../../../services/useFormatters";

/** The texts of an entry, shared by the podium and the rows. */
export function useEntryTexts(
  { rank, profileId, handle, value }: LeaderboardEntry,
  metric: LeaderboardMetric,
) {
  const { t } = useTranslation("leaderboards");
  const { formatNumber, formatDistance, formatSpeed } = useFormatters();
  const isOwn = useRider().profileId === profileId;

  const formatters: Record<LeaderboardMetric, (value: number) => Quantity> = {
    distance: formatDistance,
    topSpeed: formatSpeed,
    explorers: (count) => ({ value: formatNumber(count), unit: t("cellUnit", { count }) }),
  };
  const quantity = formatters[metric](value);
  const name = isOwn ? t("you") : handle;
  const rankText = formatNumber(rank);
  return {
    isOwn,
    name,
    rankText,
    quantity,
    accessibilityLabel: t("entryLabel", { rank: rankText, name, value: joinQuantity(quantity) }),
  };
}
