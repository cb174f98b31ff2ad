import { SECOND_MS } from "@kickwatt/core/units/conversions";
import type { Dependencies } from "@kickwatt/server/composition/dependencies";
import { queryRows } from "@kickwatt/server/db/database";
import { acceptFollower, followRider } from "@kickwatt/server/services/follow.service";
import { authenticateSession, createSession } from "@kickwatt/server/services/session.service";
import { COMMUNITY_RIDERS, DEMO_RIDERS } from "./demoRiders";
import { TEST_LOGIN_HANDLES } from "./testLogins";

const RESPONSE_DELAY_MS = 3 * SECOND_MS;

const RESPONDER_HANDLES = [...DEMO_RIDERS, ...COMMUNITY_RIDERS]
  .map((rider) => rider.handle)
  .filter((handle) => !Object.values(TEST_LOGIN_HANDLES).includes(handle));

/** Each follow falls into one time range only, so a removed follower does not return. */
async function answerFollows(dependencies: Dependencies, from: Date, until: Date): Promise<void> {
  const follows = await queryRows<{ followerId: string; followeeId: string }>(
    dependencies.pool,
    `SELECT follower_id AS "followerId", followee_id AS "followeeId"
     FROM follows JOIN profiles ON profiles.id = followee_id
     WHERE handle = ANY($1) AND NOT is_approved AND follows.created_at >= $2 AND follows.created_at < $3`,
    [RESPONDER_HANDLES, from, until],
  );
  for (const { followerId, followeeId } of follows) {
    const { sessionToken } = await createSession(dependencies.pool, followeeId, "email");
    const responder = await authenticateSession(dependencies, sessionToken);
    await acceptFollower(dependencies, responder, followerId, { shouldShareRides: false });
    await followRider(dependencies, responder, followerId);
  }
}

/** Makes the demo riders other than the test logins accept each new follower and follow back. */
export function startFollowResponder(dependencies: Dependencies): void {
  let from = new Date(Date.now() - RESPONSE_DELAY_MS);
  setInterval(() => {
    const until = new Date(Date.now() - RESPONSE_DELAY_MS);
    answerFollows(dependencies, from, until).catch((error: unknown) =>
      dependencies.logger.warn({ err: error }, "answerFollows failed"),
    );
    from = until;
  }, SECOND_MS).unref();
}
