import type { ScooterModel } from "@kickwatt/core/schemas/scooter";
import { groups } from "d3-array";

/** The brand of the catalogue rows for unlisted scooters. Each of them is a speed class. */
export const GENERIC_BRAND = "Other";

const POPULAR_BRAND_NAMES = [
  "Segway-Ninebot",
  "Xiaomi",
  "NIU",
  "Navee",
  "Gotrax",
  "KuKirin",
  "Apollo",
  "Dualtron",
];

export interface Brand {
  name: string;
  models: ScooterModel[];
}

/** Every brand but GENERIC_BRAND, in the order of models. */
export function listBrands(models: ScooterModel[]): Brand[] {
  return groups(models, ({ brand }) => brand)
    .filter(([name]) => name !== GENERIC_BRAND)
    .map(([name, brandModels]) => ({ name, models: brandModels }));
}

export function selectPopularBrands(brands: Brand[]): Brand[] {
  return POPULAR_BRAND_NAMES.flatMap((name) => brands.find((brand) => brand.name === name) ?? []);
}

/** Slowest first. */
export function listSpeedClassModels(models: ScooterModel[]): ScooterModel[] {
  return models
    .filter(({ brand }) => brand === GENERIC_BRAND)
    .sort((a, b) => a.ratedTopSpeedKmh - b.ratedTopSpeedKmh);
}
