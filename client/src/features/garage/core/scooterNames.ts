import type { Scooter } from "@kickwatt/core/schemas/scooter";

/** The nickname above the model, or without a nickname the model above the brand. */
export function getScooterNames({ nickname, model }: Scooter): { title: string; subtitle: string } {
  return nickname
    ? { title: nickname, subtitle: model.model }
    : { title: model.model, subtitle: model.brand };
}
