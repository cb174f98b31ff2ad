import type { Badge, BadgeCode } from "@kickwatt/core/schemas/badge";
import { METRES_PER_UNIT, type Units } from "@kickwatt/core/units/conversions";
import type { TFunction } from "i18next";
import { createQuantityFormatters, joinQuantity } from "../../../format/quantities";
import type { BadgeProgress } from "./badgeProgress";

export function createBadgeLabels(t: TFunction<"achievements">, units: Units, language: string) {
  const { formatNumber, formatDistanceLabel, formatElevation } = createQuantityFormatters(units, language);

  /** "25 km", "15.5 mi", "250 m" or, for a count, "1,000". */
  function formatAmount(code: BadgeCode, value: number): string {
    if (code === "climb") return joinQuantity(formatElevation(value));
    if (code !== "distance" && code !== "longestRide") return formatNumber(value);
    const isWholeDistance = value % METRES_PER_UNIT[units] === 0;
    return formatDistanceLabel(value, isWholeDistance ? 0 : undefined);
  }

  /** Keeps an unearned badge from showing "0.0 km to Silver". */
  function getMinRemainingValue(code: BadgeCode): number {
    return code === "distance" ? METRES_PER_UNIT[units] / 10 : 1;
  }

  function formatText(
    { code, tier }: Badge,
    textName: "goal" | "remaining" | "value" | "earned",
    value: number,
  ) {
    return t(`badges.${code}.${textName}`, {
      count: value,
      amount: formatAmount(code, value),
      tier: t(`tiers.${tier}`),
    });
  }

  return {
    /** "Explorer · Silver". */
    formatTitle: ({ code, tier }: Pick<Badge, "code" | "tier">) =>
      `${t(`badges.${code}.name`)} · ${t(`tiers.${tier}`)}`,
    /** "Unlock 250 hexagons". */
    formatGoal: (badge: Badge) => formatText(badge, "goal", badge.threshold),
    /** "You've unlocked 250 hexagons." */
    formatEarnedMessage: (badge: Badge) => formatText(badge, "earned", badge.threshold),
    /** "242 hexagons so far". */
    formatValue: ({ badge, value }: BadgeProgress) => formatText(badge, "value", value),
    /** "8 hexagons to Silver". Rides do not add up to a longest ride, so that label states the whole distance. */
    formatRemaining({ badge, value }: BadgeProgress) {
      const { code, threshold } = badge;
      const remainingValue = code === "longestRide" ? threshold : threshold - value;
      return formatText(badge, "remaining", Math.max(remainingValue, getMinRemainingValue(code)));
    },
  };
}
