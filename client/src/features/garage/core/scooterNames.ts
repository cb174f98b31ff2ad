import type { Scooter, ScooterModel } from "@kickwatt/core/schemas/scooter";
import { t } from "i18next";

/** The brand of the catalogue rows for unlisted scooters. */
export const GENERIC_BRAND = "Other";
const GENERIC_NAME_PATTERN = new RegExp(`^${GENERIC_BRAND} Up to (\\d+) km/h$`);

interface DisplayNames {
  title: string;
  subtitle: string;
}

/** The model above the brand. A GENERIC_BRAND row is a speed class, not a proper name, so it is translated. */
export function getModelNames({ brand, model, ratedTopSpeedKmh }: ScooterModel): DisplayNames {
  if (brand !== GENERIC_BRAND) return { title: model, subtitle: brand };
  return {
    title: t("genericModel.name", { ns: "garage", speedKmh: ratedTopSpeedKmh }),
    subtitle: t("genericModel.brand", { ns: "garage" }),
  };
}

/** The nickname above the model, or without a nickname the model above the brand. */
export function getScooterNames({ nickname, model }: Scooter): DisplayNames {
  const modelNames = getModelNames(model);
  return nickname ? { title: nickname, subtitle: modelNames.title } : modelNames;
}

/** Takes a name in the API's form, "brand model", and translates that of a speed class. */
export function formatModelName(scooterModelName: string): string {
  const speedKmh = GENERIC_NAME_PATTERN.exec(scooterModelName)?.[1];
  return speedKmh ? t("genericModel.fullName", { ns: "garage", speedKmh }) : scooterModelName;
}
