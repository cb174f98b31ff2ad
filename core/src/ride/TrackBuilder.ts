import { computeDistanceM, offsetCoordinate, projectCoordinate, type Coordinate } from "../geo/coordinates";
import type { RideMetrics } from "../schemas/ride";
import { computeSpeedKmh, KMH_PER_MPS, roundToDecimals } from "../units/conversions";
import { isStopEnd } from "./analytics/trackSegments";
import { ClimbTracker } from "./ClimbTracker";
import { exceedsMaxSpeed } from "./interval";
import { removeTrailingItems } from "./sortedArrays";
import { SplitTracker } from "./SplitTracker";
import { MAX_STOP_DISPLACEMENT_M, MIN_RIDING_SPEED_KMH } from "./thresholds";
import type { MeasuredFix, RideStep, TrackSection } from "./types";

/** A step's top speed draws on the fixes of this long before it, which must not be excluded ones. */
const TOP_SPEED_HOLDOFF_MS = 8000;

/** Sums steps into the counted route with its metrics and splits. */
export class TrackBuilder {
  readonly sections: TrackSection[] = [];
  readonly splits = { km: new SplitTracker("km"), mi: new SplitTracker("mi") };
  private readonly climb = new ClimbTracker();
  private distanceM = 0;
  private movingSeconds = 0;
  /** Each step that raised the top speed. */
  private readonly topSpeedSteps: RideStep[] = [];
  private excludedUntilMs = -Infinity;
  private openSection: TrackSection | null = null;
  /** Where the current stop began, moved by each position jump since. Null without such a jump. */
  private correctedStopPosition: Coordinate | null = null;

  addStep(step: RideStep, isExcluded: boolean): void {
    if (isExcluded) this.excludedUntilMs = step.endedAtMs;
    if (isExcluded || step.kind === "unmeasured" || step.kind === "manualPause") this.closeSection();
    else if (step.kind !== "stopped") this.countStep(step);
    else if (exceedsMaxSpeed(step)) this.correctStopPosition(step);
  }

  /** Takes back the steps after timeMs, which is the start or the end of an excluded range. */
  removeAfter(timeMs: number): void {
    removeTrailingItems(this.sections, (section) => (section[1]?.t ?? Infinity) > timeMs);
    const lastSection = this.sections.at(-1) ?? [];
    removeTrailingItems(lastSection, (point) => point.t > timeMs);
    // The line across a stop counts only with the step that follows it.
    if (isStopEnd(lastSection, lastSection.length - 1)) lastSection.pop();
    removeTrailingItems(this.topSpeedSteps, (step) => step.endedAtMs > timeMs);

    const { t = -Infinity, distanceM = 0, movingSeconds = 0 } = lastSection.at(-1) ?? {};
    this.distanceM = distanceM;
    this.movingSeconds = movingSeconds;
    this.updateSplits();
    this.climb.removeAfter(t);
    this.excludedUntilMs = timeMs;
    this.closeSection();
  }

  getMetrics(): RideMetrics {
    const avgSpeedKmh = roundToDecimals(computeSpeedKmh(this.distanceM, this.movingSeconds), 2);
    const topSpeedKmh = roundToDecimals(this.topSpeedSteps.at(-1)?.topSpeedKmh ?? 0, 1);
    return {
      distanceM: roundToDecimals(this.distanceM, 1),
      movingSeconds: Math.round(this.movingSeconds),
      avgSpeedKmh,
      // A gap counts towards the average and has no 3-second mean.
      topSpeedKmh: Math.max(topSpeedKmh, avgSpeedKmh),
      elevGainM: roundToDecimals(this.climb.getGainM(), 1),
    };
  }

  private countStep(step: RideStep): void {
    this.connectSection(step.from);
    const seconds = step.kind === "slowGap" ? this.estimateRidingSeconds(step.distanceM) : step.seconds;
    this.distanceM += exceedsMaxSpeed(step) ? (step.to.speedKmh / KMH_PER_MPS) * seconds : step.distanceM;
    this.movingSeconds += seconds;
    this.appendTrackPoint(step.to);
    if (step.to.altitudeM !== null) this.climb.addAltitude(step.to.t, step.to.altitudeM, step.altitudeNoiseM);

    const isTopSpeed = step.topSpeedKmh > (this.topSpeedSteps.at(-1)?.topSpeedKmh ?? 0);
    if (isTopSpeed && step.startedAtMs - this.excludedUntilMs >= TOP_SPEED_HOLDOFF_MS) {
      this.topSpeedSteps.push(step);
    }
  }

  private estimateRidingSeconds(distanceM: number): number {
    const speedKmh = Math.max(computeSpeedKmh(this.distanceM, this.movingSeconds), MIN_RIDING_SPEED_KMH);
    return distanceM / (speedKmh / KMH_PER_MPS);
  }

  private closeSection(): void {
    this.openSection = null;
    this.climb.skipNextChange();
  }

  private correctStopPosition({ from, to }: RideStep): void {
    const stopPosition = this.correctedStopPosition ?? this.openSection?.at(-1);
    if (stopPosition) {
      this.correctedStopPosition = offsetCoordinate(stopPosition, projectCoordinate(from, to));
    }
  }

  /** Makes the route end at start. After a stop, this counts a short straight line from where the stop began. */
  private connectSection(start: MeasuredFix): void {
    const stopPoint = this.openSection?.at(-1);
    if (stopPoint?.t === start.t) return;
    if (stopPoint) {
      // The smaller displacement is correct both for a permanent jump and for one that drifts back.
      const displacementM = Math.min(
        computeDistanceM(stopPoint, start),
        computeDistanceM(this.correctedStopPosition ?? stopPoint, start),
      );
      if (displacementM > MAX_STOP_DISPLACEMENT_M) this.closeSection();
      else this.distanceM += displacementM;
    }
    this.appendTrackPoint(start);
  }

  private appendTrackPoint({ t, lat, lon, speedKmh, altitudeM }: MeasuredFix): void {
    if (!this.openSection) {
      this.openSection = [];
      this.sections.push(this.openSection);
    }
    this.correctedStopPosition = null;
    const { distanceM, movingSeconds } = this;
    this.openSection.push({ t, lat, lon, distanceM, movingSeconds, speedKmh, altitudeM });
    this.updateSplits();
  }

  private updateSplits(): void {
    this.splits.km.updateTotals(this.distanceM, this.movingSeconds);
    this.splits.mi.updateTotals(this.distanceM, this.movingSeconds);
  }
}
