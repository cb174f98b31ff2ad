import { computeDistanceM } from "../geo/coordinates";
import { KMH_PER_MS } from "../units/conversions";
import { ElevationTracker } from "./ElevationTracker";
import { SplitTracker } from "./SplitTracker";
import { MAX_CORRECTION_M } from "./thresholds";
import type { SpeedSample, TrackSection } from "./types";

/** Accumulates the counted route with its distance, moving time, elevation gain and splits. */
export class TrackBuilder {
  readonly sections: TrackSection[] = [];
  readonly elevation = new ElevationTracker();
  readonly splits = { km: new SplitTracker("km"), mi: new SplitTracker("mi") };
  distanceM = 0;
  movingSeconds = 0;
  private openSection: TrackSection | null = null;
  private previous: SpeedSample | null = null;

  addSample(sample: SpeedSample, isMoving: boolean): void {
    const { previous } = this;
    const { interval } = sample;
    this.previous = sample;
    if (!previous || !interval) {
      this.openSection = null;
      return;
    }

    const isJump = sample.source === "previous";
    if (isJump && interval.distanceM > MAX_CORRECTION_M) this.openSection = null;
    else if (isMoving) this.connectSection(previous);
    if (!isMoving) return;

    this.distanceM += isJump ? (sample.speedKmh / KMH_PER_MS) * interval.seconds : interval.distanceM;
    this.movingSeconds += interval.seconds;
    this.appendTrackPoint(sample);
  }

  /** Makes the open section end at start. After a stop, this counts the straight line from where it began. */
  private connectSection(start: SpeedSample): void {
    const lastPoint = this.openSection?.at(-1);
    if (lastPoint?.t === start.point.t) return;
    if (lastPoint) this.distanceM += computeDistanceM(lastPoint, start.point);
    this.appendTrackPoint(start);
  }

  private appendTrackPoint({ point, speedKmh }: SpeedSample): void {
    if (!this.openSection) {
      this.openSection = [];
      this.sections.push(this.openSection);
      this.elevation.resetBaseline();
    }
    const { t, lat, lon, alt } = point;
    const { distanceM, movingSeconds } = this;
    const altitudeM = alt === null ? null : this.elevation.addAltitude(t, alt);
    this.openSection.push({ t, lat, lon, distanceM, movingSeconds, speedKmh, altitudeM });
    this.splits.km.updateTotals(distanceM, movingSeconds);
    this.splits.mi.updateTotals(distanceM, movingSeconds);
  }
}
