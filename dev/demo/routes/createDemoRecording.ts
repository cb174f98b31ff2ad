import { computePathLengthM, type Coordinate } from "@kickwatt/core/geo/coordinates";
import type { RideRecording } from "@kickwatt/core/ride/verifyRide";
import type { RidePoint } from "@kickwatt/core/schemas/ride";
import { createRecording } from "@kickwatt/core/testing/syntheticTrack";
import { SECOND_MS } from "@kickwatt/core/units/conversions";
import { createCityScenario } from "../../simulator/scenarios";
import type { SeededRandom } from "../../simulator/SeededRandom";
import { SimulatedScooter } from "../../simulator/SimulatedScooter";
import { PathRoute } from "./PathRoute";

const TRANSFER_SECONDS = 150;
const FINAL_STOP_SECONDS = 6;

export interface TripLeg {
  path: Coordinate[];
  cruiseSpeedKmh: number;
}

interface DemoTrip {
  /** Each starts where the one before ends, after a wait. */
  legs: TripLeg[];
  startedAtMs: number;
  /** Half the fixes take half the time to seed. */
  fixIntervalSeconds: 1 | 2;
}

/** Rides along legs through city traffic. */
export function createDemoRecording(
  random: SeededRandom,
  { legs, startedAtMs, fixIntervalSeconds }: DemoTrip,
): RideRecording {
  const [origin, ...path] = legs.flatMap((leg) => leg.path);
  if (!origin) throw new Error("legs holds no coordinate");
  const route = new PathRoute(origin, path);
  const scooter = new SimulatedScooter(origin, random, route);
  const points: RidePoint[] = [];

  function recordSeconds(seconds: number, speedKmh: number, maxTravelledM = Infinity): void {
    for (let second = 0; second < seconds && route.travelledM < maxTravelledM; second++) {
      points.push(scooter.advanceSecond(Math.ceil(startedAtMs) + points.length * SECOND_MS, speedKmh));
    }
  }

  let legEndM = 0;
  for (const leg of legs) {
    const lengthM = computePathLengthM(leg.path);
    legEndM += lengthM;
    // About a metre for each km/h is enough to brake in.
    const brakingStartM = legEndM - leg.cruiseSpeedKmh;
    // Accelerating takes time, so a scenario covers less than the distance that it is made for.
    for (const { seconds, speedKmh } of createCityScenario(random, 2 * lengthM, leg.cruiseSpeedKmh)) {
      recordSeconds(seconds, speedKmh, brakingStartM);
    }
    recordSeconds(leg === legs.at(-1) ? FINAL_STOP_SECONDS : TRANSFER_SECONDS, 0);
  }
  return createRecording(points.filter((_point, index) => index % fixIntervalSeconds === 0));
}
