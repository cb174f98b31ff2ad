import { computeDistanceM, offsetCoordinate, projectCoordinate, type Coordinate } from "../geo/coordinates";
import { KMH_PER_MPS, SECOND_MS } from "../units/conversions";
import { ElevationTracker } from "./ElevationTracker";
import { SplitTracker } from "./SplitTracker";
import { MAX_CORRECTION_M, RESUME_SPEED_KMH } from "./thresholds";
import type { SpeedSample, TrackPoint, TrackSection } from "./types";

/** A larger displacement during a stop exceeds GPS drift and slow traffic, and counts as movement. */
const MAX_STOP_DISPLACEMENT_M = 100;

/** Accumulates the counted route with its distance, moving time, elevation gain and splits. */
export class TrackBuilder {
  readonly sections: TrackSection[] = [];
  readonly elevation = new ElevationTracker();
  readonly splits = { km: new SplitTracker("km"), mi: new SplitTracker("mi") };
  distanceM = 0;
  movingSeconds = 0;
  private openSection: TrackSection | null = null;
  private previous: SpeedSample | null = null;
  /** Where the current stop began, moved by each position jump since. Null without such a jump. */
  private correctedStopPosition: Coordinate | null = null;

  addSample(sample: SpeedSample, isMoving: boolean): void {
    const { previous } = this;
    const { point, interval } = sample;
    this.previous = sample;
    const isJump = sample.source === "positionJump";

    if (!previous || !interval || (isJump && interval.distanceM > MAX_CORRECTION_M)) this.closeSection();
    else if (isMoving) this.connectSection(previous);
    else if (isJump) this.correctStopPosition(previous.point, point);
    if (point.alt !== null) this.elevation.addAltitude(point.t, point.alt);
    if (!interval || !isMoving) return;

    this.distanceM += isJump ? (sample.speedKmh / KMH_PER_MPS) * interval.seconds : interval.distanceM;
    this.movingSeconds += interval.seconds;
    this.appendTrackPoint(sample);
  }

  private closeSection(): void {
    this.openSection = null;
    this.elevation.resetBaseline();
  }

  private correctStopPosition(jumpStart: Coordinate, jumpEnd: Coordinate): void {
    const stopPosition = this.correctedStopPosition ?? this.openSection?.at(-1);
    if (!stopPosition) return;
    this.correctedStopPosition = offsetCoordinate(stopPosition, projectCoordinate(jumpStart, jumpEnd));
  }

  /** Makes the open section end at start. After a stop, this counts the straight line from where it began. */
  private connectSection(start: SpeedSample): void {
    const lastPoint = this.openSection?.at(-1);
    if (lastPoint?.t === start.point.t) return;
    if (lastPoint) this.addStopDisplacement(lastPoint, start);
    this.appendTrackPoint(start);
  }

  /** Distance without time would inflate the average, so a long line counts the least time that it can have taken. */
  private addStopDisplacement(stopPoint: TrackPoint, { point }: SpeedSample): void {
    // The smaller displacement is correct both for a permanent jump and for one that drifts back.
    const displacementM = Math.min(
      computeDistanceM(stopPoint, point),
      computeDistanceM(this.correctedStopPosition ?? stopPoint, point),
    );
    this.distanceM += displacementM;
    if (displacementM <= MAX_STOP_DISPLACEMENT_M) return;
    const stopSeconds = (point.t - stopPoint.t) / SECOND_MS;
    this.movingSeconds += Math.min(stopSeconds, displacementM / (RESUME_SPEED_KMH / KMH_PER_MPS));
  }

  private appendTrackPoint({ point, speedKmh }: SpeedSample): void {
    if (!this.openSection) {
      this.openSection = [];
      this.sections.push(this.openSection);
    }
    this.correctedStopPosition = null;
    const { t, lat, lon, alt } = point;
    const { distanceM, movingSeconds } = this;
    const altitudeM = alt === null ? null : this.elevation.updateGain();
    this.openSection.push({ t, lat, lon, distanceM, movingSeconds, speedKmh, altitudeM });
    this.splits.km.updateTotals(distanceM, movingSeconds);
    this.splits.mi.updateTotals(distanceM, movingSeconds);
  }
}
