import { randomUUID } from "node:crypto";
import { createRideRequest } from "@kickwatt/core/ride/rideTransfer";
import { DAY_MS, SECOND_MS } from "@kickwatt/core/units/conversions";
import { expireUploads } from "@kickwatt/server/services/rideUpload.service";
import { purgeLeaderboards } from "@kickwatt/server/services/sharedCounts.service";
import { describe, expect, test } from "vitest";
import { createSteadyRecording } from "../support/createSteadyRecording";
import { sendRide } from "./support/sendRide";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer();

function announceRide(rider, { pointCount = 200_000, durationMs = DAY_MS, id = randomUUID() } = {}) {
  const endedAtMs = Date.now();
  return server.sendRequest(rider, "POST /rides", {
    id,
    scooterId: rider.scooterId,
    startedAt: new Date(endedAtMs - durationMs).toISOString(),
    endedAt: new Date(endedAtMs).toISOString(),
    pointCount,
  });
}

test.each([
  { pointCount: 120, expectedStatus: 201 },
  { pointCount: 121, expectedStatus: 400 },
])(
  "answers $expectedStatus to a one-second ride of $pointCount points",
  async ({ pointCount, expectedStatus }) => {
    const response = await announceRide(await server.createRider(), { pointCount, durationMs: SECOND_MS });

    expect(response.status).toBe(expectedStatus);
  },
);

describe("with 900,000 of the day's 1,000,000 points used", () => {
  async function prepareRider() {
    const rider = await server.createRider();
    const responses = await Promise.all(
      Array.from({ length: 5 }, () => announceRide(rider, { pointCount: 180_000 })),
    );
    return { rider, rideId: responses[0].body.id };
  }

  test("a larger ride gets a status that the app retries, and the time to wait", async () => {
    const { status, body, headers } = await announceRide((await prepareRider()).rider);

    expect([status, body.error.code]).toEqual([429, "upload_quota_exceeded"]);
    expect(Number(headers.get("Retry-After"))).toBeGreaterThan(86_000);
  });

  test("a refused ride uses none of the rest", async () => {
    const { rider } = await prepareRider();
    await announceRide(rider);

    expect((await announceRide(rider, { pointCount: 100_000 })).status).toBe(201);
  });

  test("a repeated request is not charged", async () => {
    const { rider, rideId } = await prepareRider();

    expect((await announceRide(rider, { id: rideId, pointCount: 180_000 })).status).toBe(200);
  });
});

describe("an incomplete upload", () => {
  async function prepareUpload(ageDays: number) {
    const rider = await server.createRider();
    const recording = createSteadyRecording();
    const id = randomUUID();
    const sendFirstBatch = () =>
      server.sendRequest(rider, `POST /rides/${id}/points`, {
        startIndex: 0,
        points: recording.points.slice(0, 50),
      });
    await server.sendRequest(rider, "POST /rides", createRideRequest(id, rider.scooterId, recording));
    await sendFirstBatch();
    await server.queryRows(
      "UPDATE rides SET upload_started_at = now() - make_interval(days => $2) WHERE id = $1",
      [id, ageDays],
    );
    await expireUploads(server.dependencies);
    return { rider, recording, id, sendFirstBatch };
  }

  test.each([
    { ageDays: 6, expectedBatchCount: 1 },
    { ageDays: 8, expectedBatchCount: 0 },
  ])("keeps $expectedBatchCount batches after $ageDays days", async ({ ageDays, expectedBatchCount }) => {
    const { id } = await prepareUpload(ageDays);

    expect(await server.queryRows("SELECT FROM ride_point_batches WHERE ride_id = $1", [id])).toHaveLength(
      expectedBatchCount,
    );
  });

  test("answers a batch after its expiry with a status that the app retries", async () => {
    const { sendFirstBatch } = await prepareUpload(8);

    expect(await sendFirstBatch()).toMatchObject({
      status: 408,
      body: { error: { code: "upload_expired" } },
    });
  });

  test("is verified when it is sent again after its expiry", async () => {
    const { rider, recording, id } = await prepareUpload(8);

    expect(await sendRide(server, rider, recording, id)).toMatchObject({
      status: "verified",
      distanceM: 1000,
    });
  });
});

describe("boards that no rider can request", () => {
  const listPeriods = (rider) =>
    server.queryRows(
      "SELECT period FROM leaderboard_entries JOIN leaderboards ON id = leaderboard_id WHERE profile_id = $1 AND scope = 'world' ORDER BY period",
      [rider.id],
    );

  test("get no entry from a late upload", async () => {
    const rider = await server.createRider();

    await server.uploadRide(rider, createSteadyRecording({ startedAtMs: Date.now() - 40 * DAY_MS }));

    expect(await listPeriods(rider)).toEqual([{ period: "season" }]);
  });

  test("are purged, and the others stay", async () => {
    const rider = await server.createRider();
    await server.uploadRide(rider, createSteadyRecording());
    await server.queryRows(
      "UPDATE leaderboards SET period_key = '2020' || substr(period_key, 5) WHERE period IN ('day', 'week')",
    );

    await purgeLeaderboards(server.dependencies);

    expect(await listPeriods(rider)).toEqual([{ period: "month" }, { period: "season" }]);
  });

  test.each(["Etc/GMT+12", "Pacific/Kiritimati"])(
    "do not include the current ones of %s",
    async (timeZone) => {
      const sql =
        "SELECT FROM list_period_keys((now() AT TIME ZONE $1)::date, now()) JOIN leaderboard_periods USING (period_key)";

      expect(await server.queryRows(sql, [timeZone])).toHaveLength(4);
    },
  );
});
