/** The maintenance items that every scooter has, in display order. */
export const STANDARD_KINDS = ["tyrePressure", "brakes", "screws", "tyreWear"] as const;
export type StandardKind = (typeof STANDARD_KINDS)[number];

/** At least one of the two is set. */
export interface MaintenanceInterval {
  intervalKm: number | null;
  intervalDays: number | null;
}

export const DEFAULT_INTERVALS: Record<StandardKind, MaintenanceInterval> = {
  tyrePressure: { intervalKm: null, intervalDays: 14 },
  brakes: { intervalKm: 300, intervalDays: null },
  screws: { intervalKm: 200, intervalDays: null },
  tyreWear: { intervalKm: 1000, intervalDays: null },
};

export function isStandardKind(kind: string): kind is StandardKind {
  return STANDARD_KINDS.some((standardKind) => standardKind === kind);
}

/** Always false for a custom item, which has no default. */
export function isDefaultInterval(kind: string, { intervalKm, intervalDays }: MaintenanceInterval): boolean {
  if (!isStandardKind(kind)) return false;
  const defaultInterval = DEFAULT_INTERVALS[kind];
  return intervalKm === defaultInterval.intervalKm && intervalDays === defaultInterval.intervalDays;
}
