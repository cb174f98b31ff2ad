import type { ScooterModel } from "@kickwatt/core/schemas/scooter";

/** The brand of the catalogue rows for unlisted scooters. Each of them is a speed class. */
export const GENERIC_BRAND = "Other";

/** Slowest first. */
export function listSpeedClassModels(models: ScooterModel[]): ScooterModel[] {
  return models
    .filter(({ brand }) => brand === GENERIC_BRAND)
    .sort((a, b) => a.ratedTopSpeedKmh - b.ratedTopSpeedKmh);
}
