import { executeStatement, queryOptionalRow, type Queryable } from "../db/database";

/** When the rider last edited each field of a ride, in epoch milliseconds, by the field's name in the API. */
export type FieldEditTimes = Record<string, number>;

export async function findFieldEditTimes(db: Queryable, rideId: string): Promise<FieldEditTimes> {
  const row = await queryOptionalRow<{ editTimes: FieldEditTimes | null }>(
    db,
    `SELECT field_edit_times AS "editTimes" FROM rides WHERE id = $1`,
    [rideId],
  );
  return row?.editTimes ?? {};
}

export async function updateFieldEditTimes(
  db: Queryable,
  rideId: string,
  editTimes: FieldEditTimes,
): Promise<void> {
  await executeStatement(db, "UPDATE rides SET field_edit_times = $2 WHERE id = $1", [
    rideId,
    JSON.stringify(editTimes),
  ]);
}
