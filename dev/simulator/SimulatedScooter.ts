import { offsetCoordinate, type Coordinate, type LocalOffset } from "@kickwatt/core/geo/coordinates";
import type { RidePoint } from "@kickwatt/core/schemas/ride";
import { KMH_PER_MPS } from "@kickwatt/core/units/conversions";
import type { SeededRandom } from "./SeededRandom";
import { StreetRoute } from "./StreetRoute";

const ACCELERATION_MPS2 = 1.3;
const BRAKING_MPS2 = 2.4;
const GRAVITY_MPS2 = 9.81;
/** GPS error drifts: each fix keeps most of the error of the one before. */
const ERROR_PERSISTENCE = 0.95;
const ERROR_STEP_M = 0.5;

export const BERLIN_CENTRE: Coordinate = { lat: 52.52, lon: 13.405 };

export interface Route {
  /** Relative to the route's origin. */
  readonly position: LocalOffset;
  advanceBy(distanceM: number): void;
  getAltitudeM(): number;
}

/** A scooter on a street route, observed by a noisy GPS receiver and an accelerometer. */
export class SimulatedScooter {
  private readonly error = { x: 0, y: 0 };
  private speedMs = 0;

  constructor(
    private readonly origin: Coordinate,
    private readonly random: SeededRandom,
    private readonly route: Route = new StreetRoute(random),
  ) {}

  /** Rides for one second towards targetSpeedKmh and returns the fix, stamped t. */
  advanceSecond(t: number, targetSpeedKmh: number): RidePoint {
    const { route, error, random } = this;
    const previousSpeedMs = this.speedMs;
    this.speedMs = Math.min(
      previousSpeedMs + ACCELERATION_MPS2,
      Math.max(previousSpeedMs - BRAKING_MPS2, targetSpeedKmh / KMH_PER_MPS),
    );
    route.advanceBy((previousSpeedMs + this.speedMs) / 2);

    error.x = error.x * ERROR_PERSISTENCE + random.drawBetween(-ERROR_STEP_M, ERROR_STEP_M);
    error.y = error.y * ERROR_PERSISTENCE + random.drawBetween(-ERROR_STEP_M, ERROR_STEP_M);
    const vibrationMps2 = this.speedMs > 0 ? 1.5 : 0.04;
    return {
      t,
      ...offsetCoordinate(this.origin, { x: route.position.x + error.x, y: route.position.y + error.y }),
      alt: route.getAltitudeM() + random.drawBetween(-1.5, 1.5),
      accuracyM: random.drawBetween(4, 8),
      speedMs: this.speedMs * random.drawBetween(0.985, 1.015),
      accelMag: GRAVITY_MPS2 + random.drawBetween(-vibrationMps2, vibrationMps2),
    };
  }
}
