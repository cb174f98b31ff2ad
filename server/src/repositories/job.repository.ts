import { executeStatement, queryRows, type Queryable } from "../db/database";

/** With graphile-worker's backoff, the last attempt comes about three days after the first. */
const MAX_ATTEMPT_COUNT = 20;

interface JobOptions {
  /** A job with a lower number runs first. */
  priority?: number;
  maxAttemptCount?: number;
}

/** The job key makes a repeated call replace the job, attempts included. */
export async function enqueueRideJob(
  db: Queryable,
  taskName: "verify_ride" | "fetch_weather",
  rideId: string,
  { priority = 0, maxAttemptCount = MAX_ATTEMPT_COUNT }: JobOptions = {},
): Promise<void> {
  await executeStatement(
    db,
    "SELECT FROM graphile_worker.add_job($1, $2, job_key => $3, priority => $4, max_attempts => $5)",
    [taskName, { rideId }, `${taskName}:${rideId}`, priority, maxAttemptCount],
  );
}

/**
 * The uploaded rides without a verdict whose job is missing, or has been locked for minAgeSeconds. maxAttemptCount is
 * what that job has left. A job that failed is not among them, since the queue itself retries it.
 */
export function findStalledVerifications(
  db: Queryable,
  minAgeSeconds: number,
): Promise<({ rideId: string } & JobOptions)[]> {
  return queryRows(
    db,
    `SELECT rides.id AS "rideId", coalesce(priority, 0) AS priority,
       coalesce(max_attempts - attempts, $2) AS "maxAttemptCount"
     FROM rides LEFT JOIN graphile_worker.jobs ON key = 'verify_ride:' || rides.id
     WHERE status = 'uploading' AND upload_completed_at IS NOT NULL
       AND (jobs.id IS NULL OR (locked_at < now() - make_interval(secs => $1) AND attempts < max_attempts))`,
    [minAgeSeconds, MAX_ATTEMPT_COUNT],
  );
}
