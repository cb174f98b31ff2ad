import type { Queryable } from "../db/database";

/** The job key makes a repeated call replace the waiting job. */
export async function enqueueRideJob(db: Queryable, taskName: string, rideId: string): Promise<void> {
  await db.query("SELECT FROM graphile_worker.add_job($1, $2, job_key => $3)", [
    taskName,
    { rideId },
    `${taskName}:${rideId}`,
  ]);
}
