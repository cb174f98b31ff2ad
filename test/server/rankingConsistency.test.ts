import { randomUUID } from "node:crypto";
import { offsetCoordinate } from "@kickwatt/core/geo/coordinates";
import { decodePolyline } from "@kickwatt/core/geo/paths";
import { createPointBatches, createRideRequest } from "@kickwatt/core/ride/rideTransfer";
import { createTrimmedPolyline } from "@kickwatt/core/ride/trimRoute";
import { verifyRide } from "@kickwatt/core/ride/verifyRide";
import { listCrossedCells } from "@kickwatt/core/territory/cells";
import { TRACK_ORIGIN } from "@kickwatt/core/testing/syntheticTrack";
import { HOUR_MS } from "@kickwatt/core/units/conversions";
import { CITY_IDS, getModelId } from "@kickwatt/dev/demo/demoAccounts";
import fc from "fast-check";
import { expect, test } from "vitest";
import { createSteadyRecording } from "../support/createSteadyRecording";
import { rebuildRankings, type CountedRide } from "./support/rebuildRankings";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer();

const RIDERS = [
  { cityId: CITY_IDS.berlin, countryCode: "DE", timeZone: "Europe/Berlin", modelName: "NIU KQi3 Pro" },
  { cityId: CITY_IDS.newYork, countryCode: "US", timeZone: "America/New_York", modelName: "NIU KQi3 Pro" },
];
const RIDE_COUNT = 12;
const UNRANKED_SPEED_KMH = 80;
const REJECTED_SPEED_KMH = 140;
const SEASON_ID = randomUUID();

/** Five hours apart, across the end of a week, a month and a year. */
const timeMsArbitrary = fc
  .integer({ min: 0, max: 30 })
  .map((index) => Date.UTC(2024, 11, 28) + index * 5 * HOUR_MS);
const ridePlansArbitrary = fc.uniqueArray(
  fc.record({
    riderIndex: fc.nat(RIDERS.length - 1),
    startedAtMs: timeMsArbitrary,
    origin: fc.nat(1500).map((y) => offsetCoordinate(TRACK_ORIGIN, { x: 0, y })),
    distanceM: fc.integer({ min: 800, max: 1600 }),
    speedKmh: fc.constantFrom(23, 29, 31, 37, UNRANKED_SPEED_KMH, REJECTED_SPEED_KMH),
  }),
  { minLength: RIDE_COUNT, maxLength: RIDE_COUNT, selector: (plan) => plan.startedAtMs },
);
const operationArbitrary = fc.record({
  type: fc.oneof(
    { weight: 7, arbitrary: fc.constant("upload") },
    { weight: 2, arbitrary: fc.constant("delete") },
    { weight: 2, arbitrary: fc.constantFrom("setVisibility", "moveSeason") },
  ),
  rideIndex: fc.nat(RIDE_COUNT - 1),
  visibility: fc.constantFrom("private", "followers", "public"),
});
/** The operations of one batch run concurrently. */
const batchesArbitrary = fc.array(fc.array(operationArbitrary, { minLength: 1, maxLength: 4 }), {
  minLength: 10,
  maxLength: 12,
});

type ValueOf<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;
type PlannedRide = Awaited<ReturnType<typeof createPlannedRides>>[number];

async function createPlannedRides(plans: ValueOf<typeof ridePlansArbitrary>) {
  const riders = await Promise.all(
    RIDERS.map(async (options) => ({
      ...options,
      ...(await server.createRider({ ...options, visibility: "public" })),
    })),
  );
  return plans.map((plan) => ({
    ...plan,
    id: randomUUID(),
    rider: riders[plan.riderIndex],
    recording: createSteadyRecording(plan),
    isUploaded: false,
    isDeleted: false,
  }));
}

async function runOperation({ type, visibility }: ValueOf<typeof operationArbitrary>, ride: PlannedRide) {
  const { id, rider, recording } = ride;
  // An upload of a deleted ride is refused. A deadlock would answer 500.
  const sendRequest = async (route: string, body?: unknown) =>
    expect((await server.sendRequest(rider, route, body)).status).toBeLessThan(500);

  if (type === "upload") {
    ride.isUploaded = true;
    await sendRequest("POST /rides", createRideRequest(id, rider.scooterId, recording));
    for (const batch of createPointBatches(recording.points)) {
      await sendRequest(`POST /rides/${id}/points`, batch);
    }
  } else if (type === "delete") {
    ride.isDeleted = true;
    await sendRequest(`DELETE /rides/${id}`);
  } else if (type === "setVisibility") {
    await sendRequest("PATCH /profile", { visibility });
  } else {
    await server.queryRows(
      `INSERT INTO seasons (id, name, starts_at, ends_at) VALUES ($1, 'Test', $2, $2::timestamptz + interval '60 hours')
       ON CONFLICT (id) DO UPDATE SET starts_at = excluded.starts_at, ends_at = excluded.ends_at`,
      [SEASON_ID, new Date(ride.startedAtMs)],
    );
  }
}

async function describeRide({
  id,
  rider,
  recording,
  startedAtMs,
  speedKmh,
}: PlannedRide): Promise<CountedRide> {
  const result = verifyRide(recording);
  const { metrics, sections } = result;
  const modelId = await getModelId(server.dependencies, rider.modelName);
  return {
    id,
    ownerId: rider.id,
    isOwnerPrivate: (await server.sendRequest(rider, "GET /profile")).body.visibility === "private",
    startedAtMs,
    timeZone: rider.timeZone,
    scopes: ["world/", `city/${rider.cityId}`, `country/${rider.countryCode}`, `model/${modelId}`],
    distanceM: metrics.distanceM,
    topSpeedKmh: speedKmh === UNRANKED_SPEED_KMH ? 0 : speedKmh,
    cellIds: listCrossedCells(sections),
    sharedCellIds: listCrossedCells([decodePolyline(createTrimmedPolyline(result) ?? "")]),
  };
}

async function readStoredRankings() {
  const queryRecord = async (sql: string) =>
    Object.fromEntries((await server.queryRows(sql)).map((row) => Object.values(row)));
  return {
    firstRideIds: await queryRecord("SELECT owner_id || '/' || cell_id, first_ride_id FROM hex_cells"),
    newCellCounts: await queryRecord("SELECT id, new_cell_count FROM rides WHERE status = 'verified'"),
    cellCounts: await queryRecord("SELECT id, cell_count FROM profiles WHERE cell_count > 0"),
    territoryKeys: (
      await server.queryRows(
        "SELECT owner_id || '/' || json_array_elements_text(cell_ids) AS key FROM territories",
      )
    )
      .map(({ key }) => key)
      .sort(),
    heatRiderCounts: await queryRecord("SELECT cell_id, rider_count FROM heat_cells"),
    entries: await queryRecord(
      `SELECT concat_ws('/', profile_id, period, period_key, scope, scope_key), json_build_object(
         'distanceDm', round(distance_m * 10), 'topSpeedKmh', top_speed_kmh, 'cellCount', new_cell_count, 'rideCount', ride_count
       ) FROM leaderboard_entries JOIN leaderboards ON leaderboards.id = leaderboard_id`,
    ),
  };
}

const STORED_BUCKETS = `
  SELECT leaderboard_id, upper_bound, entry_count, ride_count, value_sum FROM leaderboard_buckets
  WHERE metric = 'distance' AND (entry_count, ride_count, value_sum) <> (0, 0, 0) ORDER BY 1, 2`;

const REBUILT_BUCKETS = `
  SELECT leaderboard_id, ceil(distance_m / 1000) * 1000 AS upper_bound, count(*) AS entry_count,
    sum(ride_count) AS ride_count, sum(distance_m::numeric) AS value_sum
  FROM leaderboard_entries GROUP BY 1, 2 ORDER BY 1, 2`;

async function waitForVerdicts() {
  const sql = "SELECT FROM rides WHERE status = 'uploading'";
  await expect.poll(() => server.queryRows(sql), { interval: 10 }).toEqual([]);
}

test("cells, leaderboard entries and the heat map equal a rebuild after any order of operations", async () => {
  const property = fc.asyncProperty(ridePlansArbitrary, batchesArbitrary, async (plans, batches) => {
    await server.queryRows("DELETE FROM accounts");
    await server.queryRows("DELETE FROM seasons");
    const rides = await createPlannedRides(plans);

    for (const [batchIndex, batch] of batches.entries()) {
      await Promise.all(batch.map((operation) => runOperation(operation, rides[operation.rideIndex])));
      // Every other batch overlaps with the worker's verification of the one before.
      if (batchIndex % 2 === 0) await waitForVerdicts();
    }
    await waitForVerdicts();

    const countedRides = rides.filter(
      (ride) => ride.isUploaded && !ride.isDeleted && ride.speedKmh !== REJECTED_SPEED_KMH,
    );
    const seasons = await server.queryRows(
      `SELECT id, extract(epoch FROM starts_at) * 1000 AS "startsAtMs", extract(epoch FROM ends_at) * 1000 AS "endsAtMs" FROM seasons`,
    );
    expect(await readStoredRankings()).toEqual(
      rebuildRankings(await Promise.all(countedRides.map(describeRide)), seasons),
    );
    expect(await server.queryRows(STORED_BUCKETS)).toEqual(await server.queryRows(REBUILT_BUCKETS));
  });

  // A failure that depends on timing does not shrink reliably.
  await fc.assert(property, { seed: 7, numRuns: 15, unbiased: true, endOnFailure: true });
}, 180_000);
