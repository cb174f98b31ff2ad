import type { ScooterModel } from "@kickwatt/core/schemas/scooter";
import { queryOptionalRow, queryRows, type Queryable } from "../db/database";

const SELECT_MODELS = `SELECT id, brand, model, rated_top_speed_kmh AS "ratedTopSpeedKmh" FROM scooter_models`;

export function findScooterModels(db: Queryable): Promise<ScooterModel[]> {
  return queryRows(db, `${SELECT_MODELS} ORDER BY lower(brand), lower(model)`);
}

export function findScooterModel(db: Queryable, modelId: string): Promise<ScooterModel | null> {
  return queryOptionalRow(db, `${SELECT_MODELS} WHERE id = $1`, [modelId]);
}
