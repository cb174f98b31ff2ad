import type { LeaderboardMetric, LeaderboardPage } from "@kickwatt/core/schemas/leaderboard";
import { METRES_PER_UNIT } from "@kickwatt/core/units/conversions";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../../services/useFormatters";

/** In km or miles. A smaller gap would read "0.0". */
const MIN_DISTANCE_GAP = 0.1;

/** How far the rider is behind the next rank. The top speed board has no such text. */
export function useGapLabel(
  { ownEntry, nextRank }: LeaderboardPage,
  metric: LeaderboardMetric,
): string | undefined {
  const { t } = useTranslation("leaderboards");
  const { units, formatNumber, formatDistanceLabel } = useFormatters();
  if (!ownEntry || metric === "topSpeed") return undefined;
  if (!nextRank) return ownEntry.rank === 1 ? t("gap.none") : undefined;

  const gap = nextRank.value - ownEntry.value;
  const rank = formatNumber(nextRank.rank);
  if (metric === "explorers") return t("gap.cells", { count: gap, value: formatNumber(gap), rank });
  const distance = formatDistanceLabel(Math.max(gap, MIN_DISTANCE_GAP * METRES_PER_UNIT[units]));
  return t("gap.distance", { distance, rank });
}
