import { densifyPath, type Coordinate } from "@kickwatt/core/geo/coordinates";
import type { Season } from "@kickwatt/core/schemas/season";
import { DAY_MS, HOUR_MS } from "@kickwatt/core/units/conversions";
import type { Dependencies } from "@kickwatt/server/composition/dependencies";
import { queryRow } from "@kickwatt/server/db/database";
import { findPreviousSeason } from "@kickwatt/server/repositories/season.repository";
import { SeededRandom } from "../simulator/SeededRandom";
import { createDemoRider } from "./demoAccounts";
import { COMMUNITY_RIDERS, type DemoRiderOptions } from "./demoRiders";
import { getCyclicItem } from "./getCyclicItem";
import { drawErrandPath } from "./planRecentRides";
import { createDemoRecording } from "./routes/createDemoRecording";
import { createStreetPath } from "./routes/createStreetPath";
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

interface SeedContext {
  dependencies: Dependencies;
  previousSeason: Season;
  random: SeededRandom;
}

/** One ride every three days from the season's start, which ends well before the rides of seedRiders begin. */
function drawSeasonStartMs({ previousSeason, random }: SeedContext, rideIndex: number): number {
  return Date.parse(previousSeason.startsAt) + 3 * rideIndex * DAY_MS + random.drawBetween(7, 17) * HOUR_MS;
}

/**
 * A start in the morning of the rider's current day and season, or earlier while that lies ahead. Just after midnight,
 * such a ride ends in the future.
 */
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
  const morningMs = earliestStartMs + random.drawBetween(7, 9) * HOUR_MS;
  return Math.max(earliestStartMs, Math.min(morningMs, Date.now() - HOUR_MS));
}

function recordPath({ random }: SeedContext, path: Coordinate[], startedAtMs: number) {
  const legs = [{ path, cruiseSpeedKmh: random.drawBetween(20, 30) }];
  return createDemoRecording(random, { legs, startedAtMs, fixIntervalSeconds: 2 });
}

async function seedSeasonRides(context: SeedContext, rider: SeededRider): Promise<void> {
  const { dependencies, random } = context;
  for (let rideIndex = 0; rideIndex < (SEASON_RIDE_COUNTS[rider.handle] ?? 0); rideIndex++) {
    const recording = recordPath(
      context,
      drawErrandPath(random, rider.options),
      drawSeasonStartMs(context, rideIndex),
    );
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
    const path = densifyPath(
      createStreetPath(getCyclicItem(options.city.commutes, riderIndex + rideIndex)),
      100,
    );
    const partialPath = path.slice(0, Math.round(path.length * random.drawBetween(0.5, 1)));
    await uploadDemoRide(dependencies, rider, recordPath(context, partialPath, startedAtMs));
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
  await dependencies.pool.query("UPDATE profiles SET created_at = $1", [previousSeason.startsAt]);
}
