export const UNITS = ["km", "mi"] as const;
export type Units = (typeof UNITS)[number];

export const METRES_PER_UNIT: Record<Units, number> = { km: 1000, mi: 1609.344 };
export const METRES_PER_FOOT = 0.3048;
/** Multiplies m/s into km/h. */
export const KMH_PER_MPS = 3.6;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns kilometres or miles. */
export function convertDistance(distanceM: number, units: Units): number {
  return distanceM / METRES_PER_UNIT[units];
}

/** Returns km/h or mph. */
export function convertSpeed(speedKmh: number, units: Units): number {
  return convertDistance(speedKmh * METRES_PER_UNIT.km, units);
}

/** Converts a distance or a speed in the given units to km or km/h. */
export function convertToKilometres(value: number, units: Units): number {
  return (value * METRES_PER_UNIT[units]) / METRES_PER_UNIT.km;
}

/** Returns 0 when durationSeconds is 0. */
export function computeSpeedKmh(distanceM: number, durationSeconds: number): number {
  return durationSeconds > 0 ? (distanceM / durationSeconds) * KMH_PER_MPS : 0;
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}
