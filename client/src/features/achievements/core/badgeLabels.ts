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

  /** Keeps an unearned badge from showing "0.0 km to go". */
  function getMinRemainingValue(code: BadgeCode): number {
    return code === "distance" ? METRES_PER_UNIT[units] / 10 : 1;
  }

  function formatText(code: BadgeCode, textName: "goal" | "remaining" | "value" | "earned", value: number) {
    return t(`badges.${code}.${textName}`, { count: value, amount: formatAmount(code, value) });
  }

  return {
    /** "Explorer · Silver". */
    formatTitle: ({ code, tier }: Pick<Badge, "code" | "tier">) =>
      `${t(`badges.${code}.name`)} · ${t(`tiers.${tier}`)}`,
    /** "Unlock 250 hexagons". */
    formatGoal: ({ code, threshold }: Badge) => formatText(code, "goal", threshold),
    /** "You've unlocked 250 hexagons." */
    formatEarnedMessage: ({ code, threshold }: Badge) => formatText(code, "earned", threshold),
    /** "242 hexagons so far". */
    formatValue: (code: BadgeCode, value: number) => formatText(code, "value", value),
    /** "8 hexagons to go". Rides do not add up to a longest ride, so that label states the whole distance. */
    formatRemaining({ badge: { code, threshold }, value }: BadgeProgress) {
      const remainingValue = code === "longestRide" ? threshold : threshold - value;
      return formatText(code, "remaining", Math.max(remainingValue, getMinRemainingValue(code)));
    },
  };
}
