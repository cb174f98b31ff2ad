import { randomUUID } from "node:crypto";
import { offsetCoordinate } from "@kickwatt/core/geo/coordinates";
import { decodePolyline } from "@kickwatt/core/geo/paths";
import { createPointBatches, createRideRequest, parseExcludedRanges } from "@kickwatt/core/ride/rideTransfer";
import { createTrimmedPolyline } from "@kickwatt/core/ride/trimRoute";
import { verifyRide } from "@kickwatt/core/ride/verifyRide";
import { listCrossedCells } from "@kickwatt/core/territory/cells";
import { createRecording, createStraightTrack, TRACK_ORIGIN } from "@kickwatt/core/testing/syntheticTrack";
import { HOUR_MS } from "@kickwatt/core/units/conversions";
import { CITY_IDS, getModelId } from "@kickwatt/dev/demo/demoAccounts";
import fc from "fast-check";
import { expect, test } from "vitest";
import { BADGE_THRESHOLDS, rebuildRankings, type CountedRide } from "./support/rebuildRankings";
import { createCropRanges } from "./support/sendRide";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer();

const RIDERS = [
  { cityId: CITY_IDS.berlin, countryCode: "DE", timeZone: "Europe/Berlin" },
  { cityId: CITY_IDS.newYork, countryCode: "US", timeZone: "America/New_York" },
];
const MODELS = [
  { modelId: await getModelId(server.dependencies, "NIU KQi3 Pro"), maxRankedSpeedKmh: 64 },
  { modelId: await getModelId(server.dependencies, "Other Up to 25 km/h"), maxRankedSpeedKmh: 50 },
];
const RIDE_COUNT = 8;
const SEASON_ID = randomUUID();
/** Rejects a ride unless an edit leaves it out. */
const TRAIN_LEGS = [
  { seconds: 60, speedKmh: 0 },
  { seconds: 60, speedKmh: 140 },
];
const FIRST_START_MS = Date.now() - 100 * HOUR_MS;

await server.queryRows("DELETE FROM badges");
await server.queryRows(
  "INSERT INTO badges (code, tier, threshold) SELECT key, 'bronze', value::integer FROM json_each_text($1)",
  [BADGE_THRESHOLDS],
);

/** Four hours apart, from days whose boards have expired until tomorrow. */
const timeMsArbitrary = fc.nat(30).map((index) => FIRST_START_MS + index * 4 * HOUR_MS);
const ridePlansArbitrary = fc.uniqueArray(
  fc.record({
    riderIndex: fc.nat(RIDERS.length - 1),
    startedAtMs: timeMsArbitrary,
    origin: fc.nat(1500).map((y) => offsetCoordinate(TRACK_ORIGIN, { x: 0, y })),
    seconds: fc.integer({ min: 100, max: 160 }),
    speedKmh: fc.constantFrom(23, 29, 31, 37, 58, 80),
    endsOnTrain: fc.constantFrom(false, false, true),
  }),
  { minLength: RIDE_COUNT, maxLength: RIDE_COUNT, selector: (plan) => plan.startedAtMs },
);
const operationArbitrary = fc.record({
  type: fc.oneof(
    { weight: 7, arbitrary: fc.constant("upload") },
    { weight: 9, arbitrary: fc.constant("edit") },
    { weight: 3, arbitrary: fc.constantFrom("delete", "setVisibility", "moveSeason") },
  ),
  rideIndex: fc.nat(RIDE_COUNT - 1),
  visibility: fc.constantFrom("private", "followers", "public"),
  // A keptSeconds of null removes the ranges, and 1 leaves too little for a verified ride.
  edit: fc.record(
    {
      keptSeconds: fc.constantFrom(null, 1, 30, 60, 90),
      scooterIndex: fc.nat(1),
      isHiddenFromOthers: fc.boolean(),
    },
    { requiredKeys: [] },
  ),
});
/** The operations of one batch run concurrently. */
const batchesArbitrary = fc.array(fc.array(operationArbitrary, { minLength: 2, maxLength: 4 }), {
  minLength: 14,
  maxLength: 16,
});

type ValueOf<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;
type PlannedRide = Awaited<ReturnType<typeof createPlannedRides>>[number];

async function createRider(options: (typeof RIDERS)[number]) {
  const rider = await server.createRider({ ...options, visibility: "public", isPro: true });
  const scooters = MODELS.map((model) => ({ ...model, id: randomUUID(), nickname: "", odometerStartKm: 0 }));
  for (const scooter of scooters) await server.sendRequest(rider, "POST /scooters", scooter);
  return { ...options, ...rider, scooters };
}

async function createPlannedRides(plans: ValueOf<typeof ridePlansArbitrary>) {
  const riders = await Promise.all(RIDERS.map(createRider));
  return plans.map((plan) => {
    const rider = riders[plan.riderIndex];
    const recording = createRecording(
      createStraightTrack(plan.endsOnTrain ? [plan, ...TRAIN_LEGS] : [plan], plan),
    );
    return {
      ...plan,
      rider,
      recording,
      request: createRideRequest(randomUUID(), rider.scooters[0].id, recording),
    };
  });
}

async function runOperation(
  { type, visibility, edit }: ValueOf<typeof operationArbitrary>,
  ride: PlannedRide,
) {
  const { request, rider, recording } = ride;
  // Some operations are refused, such as an upload of a deleted ride. A deadlock would answer 500.
  const sendRequest = async (route: string, body?: unknown) =>
    expect([200, 201, 204, 404, 409]).toContain((await server.sendRequest(rider, route, body)).status);

  if (type === "upload") {
    await sendRequest("POST /rides", request);
    for (const batch of createPointBatches(recording.points)) {
      await sendRequest(`POST /rides/${request.id}/points`, batch);
    }
  } else if (type === "edit") {
    const excludedRanges = edit.keptSeconds ? createCropRanges(request, edit.keptSeconds) : [];
    await sendRequest(`PATCH /rides/${request.id}`, {
      ...("keptSeconds" in edit && { excludedRanges }),
      scooterId: rider.scooters[edit.scooterIndex]?.id,
      isHiddenFromOthers: edit.isHiddenFromOthers,
    });
  } else if (type === "delete") {
    await sendRequest(`DELETE /rides/${request.id}`);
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

/** Concurrent edits have no fixed order, so the server says which fields won. All else is computed here. */
async function describeRide({
  request: { id },
  rider,
  recording,
  startedAtMs,
  speedKmh,
}: PlannedRide): Promise<CountedRide | null> {
  const { status, body: ride } = await server.sendRequest(rider, `GET /rides/${id}`);
  if (status === 404) return null;
  const result = verifyRide({ ...recording, excludedRanges: parseExcludedRanges(ride.excludedRanges) });
  if (result.rejectReason) return null;

  const { modelId, maxRankedSpeedKmh } = rider.scooters.find((scooter) => scooter.id === ride.scooterId);
  const scopes = ["world/", `city/${rider.cityId}`, `country/${rider.countryCode}`, `model/${modelId}`];
  const sharedPath = decodePolyline(createTrimmedPolyline(result) ?? "");
  return {
    id,
    ownerId: rider.id,
    scooterId: ride.scooterId,
    isOwnerPrivate: (await server.sendRequest(rider, "GET /profile")).body.visibility === "private",
    startedAtMs,
    timeZone: rider.timeZone,
    scopes: speedKmh > maxRankedSpeedKmh ? [] : scopes,
    distanceM: result.metrics.distanceM,
    topSpeedKmh: result.metrics.topSpeedKmh,
    cellIds: listCrossedCells(result.sections),
    sharedCellIds: ride.isHiddenFromOthers ? [] : listCrossedCells([sharedPath]),
  };
}

async function readStoredRankings() {
  const queryRecord = async (sql: string) =>
    Object.fromEntries((await server.queryRows(sql)).map((row) => Object.values(row)));
  const queryKeys = async (sql: string) => (await server.queryRows(sql)).map(({ key }) => key).sort();
  return {
    firstRideIds: await queryRecord("SELECT owner_id || '/' || cell_id, first_ride_id FROM hex_cells"),
    newCellCounts: await queryRecord("SELECT id, new_cell_count FROM rides WHERE status = 'verified'"),
    cellCounts: await queryRecord("SELECT id, cell_count FROM profiles WHERE cell_count > 0"),
    territoryKeys: await queryKeys(
      "SELECT owner_id || '/' || json_array_elements_text(cell_ids) AS key FROM territories",
    ),
    badgeKeys: await queryKeys(
      "SELECT profile_id || '/' || code AS key FROM profile_badges JOIN badges ON id = badge_id",
    ),
    odometersDm: await queryRecord(
      "SELECT scooter_id, sum(distance_m) * 10 FROM rides WHERE status = 'verified' GROUP BY 1",
    ),
    heatRiderCounts: await queryRecord("SELECT cell_id, rider_count FROM heat_cells"),
    entries: await queryRecord(
      `SELECT concat_ws('/', profile_id, period, period_key, scope, scope_key), json_build_object(
         'distanceDm', round(distance_m * 10), 'topSpeedKmh', top_speed_kmh, 'cellCount', new_cell_count, 'rideCount', ride_count
       ) FROM leaderboard_entries JOIN leaderboards ON leaderboards.id = leaderboard_id`,
    ),
  };
}

const STORED_BUCKETS = `
  SELECT leaderboard_id, upper_bound, entry_count, ride_count, value_sum FROM leaderboard_bucket_totals
  WHERE metric = 'distance' AND (entry_count, ride_count, value_sum) <> (0, 0, 0) ORDER BY 1, 2`;

const REBUILT_BUCKETS = `
  SELECT leaderboard_id, ceil(distance_m / 1000) * 1000 AS upper_bound, count(*) AS entry_count,
    sum(ride_count) AS ride_count, sum(distance_m::numeric) AS value_sum
  FROM leaderboard_entries GROUP BY 1, 2 ORDER BY 1, 2`;

async function waitForVerdicts() {
  const sql = "SELECT FROM rides WHERE status = 'uploading'";
  await expect.poll(() => server.queryRows(sql), { interval: 10 }).toEqual([]);
}

test("every total equals a rebuild after any order of uploads, edits and deletions", async () => {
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
    await server.waitForDerivedData();

    const countedRides = (await Promise.all(rides.map(describeRide))).filter((ride) => ride !== null);
    const seasons = await server.queryRows(
      `SELECT id, extract(epoch FROM starts_at) * 1000 AS "startsAtMs", extract(epoch FROM ends_at) * 1000 AS "endsAtMs" FROM seasons`,
    );
    expect(await readStoredRankings()).toEqual(rebuildRankings(countedRides, seasons));
    expect(await server.queryRows(STORED_BUCKETS)).toEqual(await server.queryRows(REBUILT_BUCKETS));
  });

  // A failure that depends on timing does not shrink reliably.
  await fc.assert(property, { seed: 7, numRuns: 12, unbiased: true, endOnFailure: true });
}, 180_000);
