import type { Season } from "@kickwatt/core/schemas/season";
import { DAY_MS, HOUR_MS } from "@kickwatt/core/units/conversions";
import type { Dependencies } from "@kickwatt/server/composition/dependencies";
import { queryRow } from "@kickwatt/server/db/database";
import { findPreviousSeason } from "@kickwatt/server/repositories/season.repository";
import { SeededRandom } from "../simulator/SeededRandom";
import { createCommuteRecording } from "./createCommuteRecording";
import { createDemoRider } from "./demoAccounts";
import { COMMUNITY_RIDERS, type DemoRiderOptions } from "./demoRiders";
import type { SeededRider } from "./seedRiders";
import { TEST_LOGIN_HANDLES } from "./testLogins";
import { uploadDemoRide } from "./uploadDemoRide";

/** Rides in the finished season, by handle. The other demo riders did not take part. */
const SEASON_RIDE_COUNTS: Record<string, number> = {
  mara: 14,
  [TEST_LOGIN_HANDLES.pro]: 12,
  kai: 9,
  [TEST_LOGIN_HANDLES.free]: 6,
  ines: 4,
  jonas: 3,
};
/** Few enough that each route has more than the 5 riders that the heat map needs. */
const SHARED_ROUTE_COUNT = 6;

interface SeedContext {
  dependencies: Dependencies;
  previousSeason: Season;
  random: SeededRandom;
}

/** One ride every three days from the season's start, which ends well before the rides of seedRiders begin. */
function drawSeasonStartMs({ previousSeason, random }: SeedContext, rideIndex: number): number {
  return Date.parse(previousSeason.startsAt) + 3 * rideIndex * DAY_MS + random.drawBetween(7, 17) * HOUR_MS;
}

/** A start inside the rider's current day and season. Just after midnight, such a ride ends in the future. */
async function drawTodayStartMs({ dependencies, random }: SeedContext, profileId: string): Promise<number> {
  const { earliestStart } = await queryRow<{ earliestStart: string }>(
    dependencies.pool,
    `SELECT greatest(
       date_trunc('day', now(), time_zone), (SELECT max(starts_at) FROM seasons WHERE starts_at <= now())
     ) AS "earliestStart"
     FROM profiles JOIN cities ON cities.id = city_id WHERE profiles.id = $1`,
    [profileId],
  );
  const earliestStartMs = Date.parse(earliestStart);
  return random.drawBetween(earliestStartMs, Math.max(earliestStartMs, Date.now() - HOUR_MS));
}

async function seedSeasonRides(context: SeedContext, rider: SeededRider): Promise<void> {
  const { dependencies, random } = context;
  for (let rideIndex = 0; rideIndex < (SEASON_RIDE_COUNTS[rider.handle] ?? 0); rideIndex++) {
    const recording = createCommuteRecording(random, {
      routeSeed: Math.round(random.drawBetween(0, 1e6)),
      origin: rider.home,
      startedAtMs: drawSeasonStartMs(context, rideIndex),
    });
    await uploadDemoRide(dependencies, rider, recording);
  }
}

async function seedCommunityRider(
  context: SeedContext,
  options: DemoRiderOptions,
  riderIndex: number,
): Promise<void> {
  const { dependencies, random } = context;
  const rider = await createDemoRider(dependencies, options);
  const startTimesMs = [drawSeasonStartMs(context, 0), await drawTodayStartMs(context, rider.id)];
  for (const [rideIndex, startedAtMs] of startTimesMs.entries()) {
    const routeSeed = (riderIndex + rideIndex) % SHARED_ROUTE_COUNT;
    const recording = createCommuteRecording(random, { routeSeed, origin: options.cityCentre, startedAtMs });
    await uploadDemoRide(dependencies, rider, recording);
  }
}

/** Fills the finished season, every current leaderboard and the heat map. */
export async function seedRankings(dependencies: Dependencies, riders: SeededRider[]): Promise<void> {
  const previousSeason = await findPreviousSeason(dependencies.pool);
  if (!previousSeason) throw new Error("The seasons table has no finished season");
  const createContext = (seed: number) => ({ dependencies, previousSeason, random: new SeededRandom(seed) });

  await Promise.all([
    ...riders.map((rider, index) => seedSeasonRides(createContext(index), rider)),
    ...COMMUNITY_RIDERS.map((options, index) =>
      seedCommunityRider(createContext(riders.length + index), options, index),
    ),
  ]);
}
