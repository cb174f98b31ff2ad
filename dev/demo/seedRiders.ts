import { createFinishPreview } from "@kickwatt/core/ride/finishPreview";
import type { Dependencies } from "@kickwatt/server/composition/dependencies";
import { queryRows } from "@kickwatt/server/db/database";
import { setPassword } from "@kickwatt/server/services/session.service";
import { SeededRandom } from "../simulator/SeededRandom";
import { createDemoRider, type DemoRider } from "./demoAccounts";
import { DEMO_RIDERS, type DemoRiderOptions } from "./demoRiders";
import { planRecentRides, type LocalDay } from "./planRecentRides";
import { createDemoRecording } from "./routes/createDemoRecording";
import { TEST_LOGIN_HANDLES, TEST_LOGIN_PASSWORD } from "./testLogins";
import { uploadDemoRide } from "./uploadDemoRide";

/** That of the fastest demo scooter. */
const MAX_SPEED_KMH = 35;

export interface SeededRider extends DemoRider {
  options: DemoRiderOptions;
}

function listRideDays(
  { pool }: Dependencies,
  { cityId, rideAgesDays }: DemoRiderOptions,
): Promise<LocalDay[]> {
  return queryRows(
    pool,
    `SELECT extract(epoch FROM midnight AT TIME ZONE time_zone)::float8 * 1000 AS "startMs",
       extract(isodow FROM midnight) > 5 AS "isWeekend"
     FROM cities, unnest($2::integer[]) AS age_days,
       LATERAL (SELECT ((now() AT TIME ZONE time_zone)::date - age_days)::timestamp AS midnight) AS days
     WHERE cities.id = $1 ORDER BY midnight`,
    [cityId, rideAgesDays],
  );
}

export async function seedRider(
  dependencies: Dependencies,
  options: DemoRiderOptions,
  seed: number,
): Promise<SeededRider> {
  const rider = await createDemoRider(dependencies, options);
  const isTestLogin = Object.values(TEST_LOGIN_HANDLES).includes(rider.handle);
  if (isTestLogin) await setPassword(dependencies, rider, { password: TEST_LOGIN_PASSWORD });

  const random = new SeededRandom(seed);
  const days = await listRideDays(dependencies, options);
  for (const { title, legs, startedAtMs } of planRecentRides(random, options, days, Date.now())) {
    const recording = createDemoRecording(random, {
      legs,
      startedAtMs,
      fixIntervalSeconds: isTestLogin ? 1 : 2,
    });
    const savedRecording =
      legs.length > 1 ? createFinishPreview(recording, { maxSpeedKmh: MAX_SPEED_KMH }).recording : recording;
    await uploadDemoRide(dependencies, rider, savedRecording, { title });
  }
  return { ...rider, options };
}

/** Creates the demo riders with their rides of the last three weeks. */
export function seedRiders(dependencies: Dependencies): Promise<SeededRider[]> {
  return Promise.all(DEMO_RIDERS.map((options, riderIndex) => seedRider(dependencies, options, riderIndex)));
}

export function getSeededRider(riders: SeededRider[], handle: string): SeededRider {
  const rider = riders.find((candidate) => candidate.handle === handle);
  if (!rider) throw new Error(`DEMO_RIDERS has no handle ${handle}`);
  return rider;
}
