import type { ScooterModel } from "@kickwatt/core/schemas/scooter";
import { queryExists, queryRows, type Queryable } from "../db/database";

export function findScooterModels(db: Queryable): Promise<ScooterModel[]> {
  return queryRows(
    db,
    `SELECT id, brand, model, rated_top_speed_kmh AS "ratedTopSpeedKmh" FROM scooter_models
     ORDER BY lower(brand), lower(model)`,
  );
}

export function hasScooterModel(db: Queryable, modelId: string): Promise<boolean> {
  return queryExists(db, "SELECT FROM scooter_models WHERE id = $1", [modelId]);
}
