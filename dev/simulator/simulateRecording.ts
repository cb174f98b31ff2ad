import type { Coordinate } from "@kickwatt/core/geo/coordinates";
import type { RideRecording } from "@kickwatt/core/ride/verifyRide";
import { SECOND_MS } from "@kickwatt/core/units/conversions";
import { createCityScenario } from "./scenarios";
import { SeededRandom } from "./SeededRandom";
import { BERLIN_CENTRE, SimulatedScooter } from "./SimulatedScooter";

export interface SimulatedRide {
  seed: number;
  distanceM: number;
  endedAtMs: number;
  cruiseSpeedKmh?: number;
  origin?: Coordinate;
}

/** A whole city ride at 1 Hz. The same options give the same points. */
export function simulateRecording({
  seed,
  distanceM,
  endedAtMs,
  cruiseSpeedKmh = 25,
  origin = BERLIN_CENTRE,
}: SimulatedRide): RideRecording {
  const random = new SeededRandom(seed);
  const scooter = new SimulatedScooter(origin, random);
  const targetSpeedsKmh = createCityScenario(random, distanceM, cruiseSpeedKmh).flatMap(
    ({ seconds, speedKmh }) => Array<number>(seconds).fill(speedKmh),
  );
  const startedAtMs = endedAtMs - targetSpeedsKmh.length * SECOND_MS;
  const points = targetSpeedsKmh.map((speedKmh, index) =>
    scooter.advanceSecond(startedAtMs + (index + 1) * SECOND_MS, speedKmh),
  );
  return { startedAtMs, endedAtMs, manualPauses: [], points };
}
