import { randomUUID } from "node:crypto";
import type { RideRecording } from "@kickwatt/core/ride/verifyRide";
import { listCrossedCells } from "@kickwatt/core/territory/cells";
import { HOUR_MS } from "@kickwatt/core/units/conversions";
import { simulateRecording } from "@kickwatt/dev/simulator/simulateRecording";
import { migrateDatabase } from "@kickwatt/server/db/migrateDatabase";
import { describe, expect, test } from "vitest";
import { ROUTE_SAMPLES } from "./support/routeSamples";
import { createCropRanges, sendRide } from "./support/sendRide";
import { startTestServer } from "./support/startTestServer";
import { createUpgradedDatabase } from "./support/upgradeDatabase";

/** Unrounded, and longer than one batch. */
const RECORDING = simulateRecording({ seed: 1, distanceM: 16_000, endedAtMs: Date.now() + 2 * HOUR_MS });
const CELL_IDS = listCrossedCells([RECORDING.points]).sort();
const STORED_METRICS = {
  distanceM: 16_001,
  movingSeconds: 2400,
  topSpeedKmh: 26,
  avgSpeedKmh: 24,
  elevGainM: 60,
};

function createRider(handle: string) {
  return { handle, id: randomUUID(), scooterId: randomUUID(), rideId: randomUUID(), sessionToken: handle };
}
type Rider = ReturnType<typeof createRider>;

/** A rider with an upload that has all points whose index satisfies indexCondition, in the tables of 1.0.0 and 1.1.0. */
function createUploadSql(
  { id, handle, scooterId, rideId }: Rider,
  recording: RideRecording,
  indexCondition = "true",
) {
  const points = recording.points.map((point, index) => ({ index, ...point }));
  return `
    INSERT INTO accounts (id, email) VALUES ('${id}', '${handle}@example.com');
    INSERT INTO sessions (token_hash, account_id, method) VALUES (sha256('${handle}'), '${id}', 'email');
    INSERT INTO profiles (id, handle, city_id, units, visibility) VALUES ('${id}', '${handle}', 2950159, 'km', 'public');
    INSERT INTO entitlements VALUES ('${id}', 'grant', 'active', now() + interval '1 day');
    INSERT INTO scooters (id, owner_id, model_id, nickname, odometer_start_km)
      SELECT '${scooterId}', '${id}', id, '', 0 FROM scooter_models WHERE model = 'KQi3 Pro';
    INSERT INTO rides (id, owner_id, scooter_id, started_at, ended_at, point_count)
      VALUES ('${rideId}', '${id}', '${scooterId}', to_timestamp(${recording.startedAtMs / 1000}),
        to_timestamp(${recording.endedAtMs / 1000}), ${points.length});
    INSERT INTO ride_points SELECT '${rideId}', * FROM json_to_recordset('${JSON.stringify(points)}') AS points (
      index integer, t bigint, lat float8, lon float8, alt float8, "accuracyM" float8, "speedMs" float8, "accelMag" float8
    ) WHERE ${indexCondition};`;
}

/** Writes what the worker of those releases wrote. Their triggers fill the histograms and territories. */
function createVerifiedRideSql(rider: Rider) {
  const cellIds = `'{${CELL_IDS}}'::text[]`;
  return `${createUploadSql(rider, RECORDING)}
    UPDATE rides SET (distance_m, moving_seconds, top_speed_kmh, avg_speed_kmh, elev_gain_m) = (${Object.values(STORED_METRICS)}),
      status = 'verified', upload_completed_at = now(), new_cell_count = ${CELL_IDS.length}, city_id = 2950159,
      country_code = 'DE', local_date = (started_at AT TIME ZONE 'Europe/Berlin')::date,
      model_id = (SELECT model_id FROM scooters WHERE id = scooter_id)
    WHERE id = '${rider.rideId}';
    INSERT INTO ride_cells VALUES ('${rider.rideId}', ${cellIds}, ${cellIds});
    INSERT INTO hex_cells SELECT owner_id, unnest(${cellIds}), id, started_at FROM rides WHERE id = '${rider.rideId}';
    UPDATE profiles SET cell_count = ${CELL_IDS.length} WHERE id = '${rider.id}';
    INSERT INTO shared_cells SELECT '${rider.id}', unnest(${cellIds}), 1;
    SELECT adjust_heat_cells(${cellIds}, 1);
    INSERT INTO leaderboards (period, period_key, scope, scope_key)
      SELECT period, period_key, scope, scope_key FROM computed_leaderboard_entries ON CONFLICT DO NOTHING;
    INSERT INTO leaderboard_entries (profile_id, leaderboard_id, new_cell_count, distance_m, top_speed_kmh, ride_count)
      SELECT profile_id, id, new_cell_count, distance_m, top_speed_kmh, ride_count
      FROM computed_leaderboard_entries NATURAL JOIN leaderboards WHERE profile_id = '${rider.id}';`;
}

describe.each([
  { release: "1.0.0", migrationCount: 14 },
  { release: "1.1.0", migrationCount: 17 },
])("the rides in a database of release $release", async ({ migrationCount }) => {
  const [reader, editor, deleter, uploader] = ["reader", "editor", "deleter", "uploader"].map(createRider);
  const insertSql = `
    INSERT INTO cities VALUES (2950159, 'Berlin', 'Berlin', 'DE', 'Europe/Berlin', 3426354);
    ${[reader, editor, deleter].map(createVerifiedRideSql).join("")}
    ${createUploadSql(uploader, RECORDING, "index NOT BETWEEN 100 AND 199")}`;
  const server = await startTestServer({
    createDatabase: (databaseUrl) => createUpgradedDatabase(databaseUrl, migrationCount, insertSql),
  });
  const getBody = async (rider: Rider, path: string) => (await server.sendRequest(rider, `GET ${path}`)).body;

  test("keep their metrics", async () => {
    expect(await getBody(reader, `/rides/${reader.rideId}`)).toMatchObject({
      ...STORED_METRICS,
      status: "verified",
    });
  });

  test("return every point exactly, also after a second migration", async () => {
    await migrateDatabase(server.dependencies.environment.DATABASE_URL, server.dependencies.logger);

    expect((await getBody(reader, `/rides/${reader.rideId}/points`)).points).toEqual(RECORDING.points);
  });

  test("keep their rank and their cells", async () => {
    expect((await getBody(reader, "/leaderboards?period=season")).ownEntry).toMatchObject({
      rank: 1,
      value: 16_001,
    });
    expect((await getBody(reader, "/territory")).cellIds).toEqual(CELL_IDS);
  });

  test("answer every GET request of their owner", async () => {
    const ids = { ride: reader.rideId, scooter: reader.scooterId };
    const samples = Object.entries(ROUTE_SAMPLES).filter(
      ([route, { isPublic }]) => route.startsWith("GET") && !isPublic,
    );

    for (const [route, { resource, query: { cursor, ...query } = {} }] of samples) {
      const fullRoute = `${route.replace(":id", ids[resource] ?? reader.id)}?${new URLSearchParams(query)}`;
      expect((await server.sendRequest(reader, fullRoute)).status, route).toBe(200);
    }
  });

  test("reject a new ride at the same time", async () => {
    expect((await sendRide(server, reader, RECORDING)).rejectReason).toBe("overlapping_ride");
  });

  test("complete an upload with the points that it lacked", async () => {
    await server.sendRequest(uploader, `POST /rides/${uploader.rideId}/points`, {
      startIndex: 100,
      points: RECORDING.points.slice(100, 200),
    });

    await expect
      .poll(() => getBody(uploader, `/rides/${uploader.rideId}`))
      .toMatchObject({ status: "verified" });
    expect((await getBody(uploader, `/rides/${uploader.rideId}/points`)).points).toEqual(RECORDING.points);
  });

  test("can be edited", async () => {
    const excludedRanges = createCropRanges(await getBody(editor, `/rides/${editor.rideId}`), 300);

    const { body: ride } = await server.sendRequest(editor, `PATCH /rides/${editor.rideId}`, {
      excludedRanges,
    });

    expect(ride.distanceM).toBeLessThan(2500);
    expect((await getBody(editor, "/leaderboards?period=season")).ownEntry.value).toBe(ride.distanceM);
  });

  test("can be deleted", async () => {
    await server.sendRequest(deleter, `DELETE /rides/${deleter.rideId}`);

    expect(await getBody(deleter, "/territory")).toMatchObject({ cellCount: 0, cellIds: [] });
    expect((await getBody(deleter, "/leaderboards?period=season")).ownEntry).toBeNull();
  });
});
