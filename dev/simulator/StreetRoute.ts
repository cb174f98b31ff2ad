import type { LocalOffset } from "@kickwatt/core/geo/coordinates";
import type { SeededRandom } from "./SeededRandom";

const STREET_LENGTH_M = { min: 150, max: 1100 };
const MAX_CURVATURE_RADIANS_PER_M = 0.0012;

/** An endless route that turns at junctions and keeps a general direction, as a ride across a city does. */
export class StreetRoute {
  readonly position: LocalOffset = { x: 0, y: 0 };
  private generalHeading: number;
  /** The mean change of generalHeading at a junction, which bends the route into an arc. */
  private readonly headingDrift: number;
  private heading = 0;
  private curvature = 0;
  private turnDirection = 1;
  private remainingStreetM = 0;

  constructor(private readonly random: SeededRandom) {
    this.generalHeading = random.drawBetween(0, 2 * Math.PI);
    this.headingDrift = random.drawBetween(-0.3, 0.3);
  }

  advanceBy(distanceM: number): void {
    if (this.remainingStreetM <= 0) this.turnAtJunction();
    this.remainingStreetM -= distanceM;
    this.heading += this.curvature * distanceM;
    this.position.x += Math.cos(this.heading) * distanceM;
    this.position.y += Math.sin(this.heading) * distanceM;
  }

  getAltitudeM(): number {
    const { x, y } = this.position;
    return 55 + 18 * Math.sin(x / 700) + 14 * Math.sin(y / 520) + 4 * Math.sin((x + y) / 170);
  }

  private turnAtJunction(): void {
    const { random } = this;
    this.turnDirection *= -1;
    this.generalHeading += this.headingDrift * random.drawBetween(0, 2);
    this.heading = this.generalHeading + (this.turnDirection * Math.PI) / 4;
    this.curvature = random.drawChance(0.3) ? random.drawBetween(-1, 1) * MAX_CURVATURE_RADIANS_PER_M : 0;
    this.remainingStreetM = random.drawBetween(STREET_LENGTH_M.min, STREET_LENGTH_M.max);
  }
}
