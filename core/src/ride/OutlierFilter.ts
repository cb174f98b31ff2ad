import { computeDistanceM, isWithinRadius } from "../geo/coordinates";
import type { RidePoint } from "../schemas/ride";
import { measureInterval } from "./interval";
import { MAX_SPEED_KMH } from "./thresholds";

const MIN_OUTLIER_LEG_M = 30;

/**
 * Drops a stale first fix and isolated fixes. Only the next fix can identify either, so the first fix and any
 * fix over MIN_OUTLIER_LEG_M from its predecessor are emitted one fix late. All others are emitted at once.
 */
export class OutlierFilter {
  private lastEmitted: RidePoint | null = null;
  private candidate: RidePoint | null = null;

  constructor(private readonly onPoint: (point: RidePoint) => void) {}

  addPoint(point: RidePoint): void {
    const isFirstPoint = !this.lastEmitted && !this.candidate;
    if (this.candidate && this.isOutlier(this.candidate, point)) this.candidate = null;
    this.flushCandidate();

    const isDistant = this.lastEmitted && !isWithinRadius(this.lastEmitted, point, MIN_OUTLIER_LEG_M);
    if (isFirstPoint || isDistant) this.candidate = point;
    else this.emitPoint(point);
  }

  flushCandidate(): void {
    if (this.candidate) this.emitPoint(this.candidate);
    this.candidate = null;
  }

  private isOutlier(candidate: RidePoint, next: RidePoint): boolean {
    const outboundLeg = measureInterval(candidate, next);
    if (!this.lastEmitted) return outboundLeg.speedKmh > MAX_SPEED_KMH;
    const detourM = computeDistanceM(this.lastEmitted, candidate) + outboundLeg.distanceM;
    return (
      outboundLeg.distanceM > MIN_OUTLIER_LEG_M && computeDistanceM(this.lastEmitted, next) < detourM / 2
    );
  }

  private emitPoint(point: RidePoint): void {
    this.lastEmitted = point;
    this.onPoint(point);
  }
}
