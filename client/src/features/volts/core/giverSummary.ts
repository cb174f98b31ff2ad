import type { RideVolts } from "@kickwatt/core/schemas/volt";
import type { TFunction } from "i18next";

const MAX_NAME_COUNT = 2;

/** "You, jonas and 3 others". voltCount is at least 1. */
export function formatGiverSummary(
  { voltCount, hasVolted, recentVoltGivers }: Pick<RideVolts, "voltCount" | "hasVolted" | "recentVoltGivers">,
  t: TFunction<"volts">,
): string {
  const handles = recentVoltGivers.map((giver) => giver.handle);
  const names = (hasVolted ? [t("you"), ...handles] : handles).slice(0, Math.min(MAX_NAME_COUNT, voltCount));
  const [firstName, secondName] = names;
  const otherCount = voltCount - names.length;

  // A block hides a giver's handle, not the volt.
  if (firstName === undefined) return t("summary.unnamed", { count: otherCount });
  if (otherCount > 0) return t("summary.withOthers", { names: names.join(", "), count: otherCount });
  if (secondName !== undefined) return t("summary.pair", { firstName, secondName });
  return hasVolted ? t("summary.onlyYou") : t("summary.single", { handle: firstName });
}
