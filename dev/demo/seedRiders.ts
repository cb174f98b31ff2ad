import { offsetCoordinate, type Coordinate } from "@kickwatt/core/geo/coordinates";
import type { Ride } from "@kickwatt/core/schemas/ride";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@kickwatt/core/units/conversions";
import type { Dependencies } from "@kickwatt/server/composition/dependencies";
import { setPassword } from "@kickwatt/server/services/session.service";
import { SeededRandom } from "../simulator/SeededRandom";
import { simulateRecording } from "../simulator/simulateRecording";
import { createDemoRider, type DemoRider } from "./demoAccounts";
import { DEMO_RIDERS, type DemoRiderOptions } from "./demoRiders";
import { TEST_LOGIN_HANDLES, TEST_LOGIN_PASSWORD } from "./testLogins";
import { uploadDemoRide } from "./uploadDemoRide";

const RIDE_AGES_DAYS = [9, 4, 1, 0];
/** Includes a ride outside the free history window. */
const TEST_LOGIN_RIDE_AGES_DAYS = [20, 12, 8, 6, 3, 2, 1, 0];
const MAX_HOME_OFFSET_M = 900;

export interface SeededRider extends DemoRider {
  home: Coordinate;
  /** Oldest first. */
  rides: Ride[];
}

async function seedRider(
  dependencies: Dependencies,
  options: DemoRiderOptions,
  riderIndex: number,
): Promise<SeededRider> {
  const rider = await createDemoRider(dependencies, options);
  const isTestLogin = Object.values(TEST_LOGIN_HANDLES).includes(rider.handle);
  if (isTestLogin) await setPassword(dependencies, rider, { password: TEST_LOGIN_PASSWORD });

  const random = new SeededRandom(riderIndex);
  const drawOffsetM = () => random.drawBetween(-MAX_HOME_OFFSET_M, MAX_HOME_OFFSET_M);
  const home = offsetCoordinate(options.cityCentre, { x: drawOffsetM(), y: drawOffsetM() });

  const rides: Ride[] = [];
  for (const ageDays of isTestLogin ? TEST_LOGIN_RIDE_AGES_DAYS : RIDE_AGES_DAYS) {
    const recording = simulateRecording({
      seed: riderIndex * 100 + ageDays,
      origin: home,
      distanceM: random.drawBetween(2500, 9500),
      cruiseSpeedKmh: random.drawBetween(22, 32),
      endedAtMs: Math.round(
        Date.now() -
          ageDays * DAY_MS -
          random.drawBetween(5 * MINUTE_MS, ageDays === 0 ? HOUR_MS : 9 * HOUR_MS),
      ),
    });
    rides.push(await uploadDemoRide(dependencies, rider, recording));
  }
  return { ...rider, home, rides };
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
