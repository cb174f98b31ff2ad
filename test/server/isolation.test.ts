import { randomUUID } from "node:crypto";
import { acquireAdvisoryLock, runTransaction } from "@kickwatt/server/db/database";
import { lockProfile } from "@kickwatt/server/repositories/profile.repository";
import { expect, test } from "vitest";
import { createSteadyRecording } from "../support/createSteadyRecording";
import { sendRide } from "./support/sendRide";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer();
const { pool } = server.dependencies;

async function createRiderWithRide(distanceM = 1000) {
  const rider = await server.createRider({ visibility: "public" });
  return { ...rider, ride: await sendRide(server, rider, createSteadyRecording({ distanceM })) };
}

test.each([
  [
    "a curator moves the seasons",
    "UPDATE seasons SET starts_at = starts_at - interval '1 hour', ends_at = ends_at - interval '1 hour'",
  ],
  ["riders on the same boards and cells are deleted", "DELETE FROM accounts"],
])("verifies a ride during an open transaction in which %s", async (_name, sql) => {
  await createRiderWithRide();

  const { ride } = await runTransaction(pool, async (client) => {
    await client.query(sql);
    return createRiderWithRide();
  });

  expect(ride.status).toBe("verified");
  await server.waitForDerivedData();
});

test("ranks are exact while the histograms' changes are still waiting", async () => {
  const { body } = await runTransaction(pool, async (client) => {
    await acquireAdvisoryLock(client, "shared_counts");
    await createRiderWithRide(9000);
    return server.sendRequest(await createRiderWithRide(5000), "GET /leaderboards?period=season");
  });

  expect(body.ownEntry.rank).toBe(2);
});

test("answers another rider while 30 requests of one rider wait for a lock", async () => {
  const [rider, otherRider] = [await server.createRider(), await server.createRider()];
  const sql = "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";

  const { feed, deletions } = await runTransaction(pool, async (client) => {
    await lockProfile(client, rider.id);
    const deletions = Array.from({ length: 30 }, () =>
      server.sendRequest(rider, `DELETE /rides/${randomUUID()}`),
    );
    await expect.poll(() => server.queryRows(sql)).toHaveLength(2);
    return { deletions, feed: await server.sendRequest(otherRider, "GET /feed") };
  });

  expect(feed.status).toBe(200);
  expect((await Promise.all(deletions)).map(({ status }) => status)).toEqual(Array(30).fill(204));
});
