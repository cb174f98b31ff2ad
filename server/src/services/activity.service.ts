// SCAFFOLD(activity)
import type { Queryable } from "../db/database";
/** Notifies the owner, once for each ride and giver, and awards volt badges. Called in the transaction that inserted a volt. */
export async function recordNewVolt(
  _db: Queryable,
  _volt: { rideId: string; ownerId: string; giverId: string },
): Promise<void> {}
