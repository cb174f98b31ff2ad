import type { RidePoint } from "../schemas/ride";
import { roundToDecimals } from "../units/conversions";

/** Adding 0 turns -0 into 0, which is what SQLite and JSON return for it. */
function roundValue(value: number, decimalCount: number): number {
  return roundToDecimals(value, decimalCount) + 0;
}

function roundReading(value: number | null, decimalCount: number): number | null {
  return value === null ? null : roundValue(value, decimalCount);
}

/** Rounds to 1e-7 degrees, 1 cm, 1 mm/s and 1 mm/s². Further digits are sensor noise, which does not compress. */
export function roundPoint({ t, lat, lon, alt, accuracyM, speedMs, accelMag }: RidePoint): RidePoint {
  return {
    t,
    lat: roundValue(lat, 7),
    lon: roundValue(lon, 7),
    alt: roundReading(alt, 2),
    accuracyM: roundReading(accuracyM, 2),
    speedMs: roundReading(speedMs, 3),
    accelMag: roundReading(accelMag, 3),
  };
}
