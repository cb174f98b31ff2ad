import type { RejectReason, RideMetrics, RidePoint, Split } from "../schemas/ride";
import { computeSpeedKmh, roundToDecimals, type Units } from "../units/conversions";
import { AutoPauseDetector } from "./AutoPauseDetector";
import { FixSequencer } from "./FixSequencer";
import { OutlierFilter } from "./OutlierFilter";
import { SpeedEstimator } from "./SpeedEstimator";
import { TopSpeedTracker } from "./TopSpeedTracker";
import { TrackBuilder } from "./TrackBuilder";
import type { ManualPause, TrackSection } from "./types";
import { RideVerifier } from "./verification/RideVerifier";

export interface RideResult {
  /** Null when the ride passes verification. */
  rejectReason: RejectReason | null;
  metrics: RideMetrics;
  /** Kilometre splits, then mile splits. */
  splits: Split[];
  sections: TrackSection[];
}

/** Reduces a ride's stored points to its metrics, with constant work per point. Phone and server both run it. */
export class RideEngine {
  pointCount = 0;
  private readonly sequencer: FixSequencer;
  private readonly track = new TrackBuilder();
  private readonly topSpeed = new TopSpeedTracker();
  private readonly verifier = new RideVerifier();
  private pipeline = this.createPipeline();

  constructor(manualPauses: readonly ManualPause[] = []) {
    this.sequencer = new FixSequencer(manualPauses);
  }

  /** Pauses are added in time order, each before the first point that follows it. */
  addManualPause(startedAtMs: number): void {
    this.sequencer.addManualPause(startedAtMs);
  }

  /** point has passed filterPoints and is later than every point before it. */
  addPoint(point: RidePoint): void {
    this.pointCount += 1;
    const continuity = this.sequencer.classifyFix(point.t);
    if (continuity === "skip") return;
    if (continuity === "restart") {
      this.flushPipeline();
      this.pipeline = this.createPipeline();
    }
    this.pipeline.outlierFilter.addPoint(point);
  }

  getMetrics(): RideMetrics {
    const { distanceM, movingSeconds, elevation } = this.track;
    return {
      distanceM: roundToDecimals(distanceM, 1),
      movingSeconds: Math.round(movingSeconds),
      avgSpeedKmh: roundToDecimals(computeSpeedKmh(distanceM, movingSeconds), 2),
      topSpeedKmh: roundToDecimals(this.topSpeed.topSpeedKmh, 1),
      elevGainM: roundToDecimals(elevation.gainM, 1),
    };
  }

  findRecentSplit(units: Units, maxAgeSeconds: number): Split | null {
    return this.track.splits[units].findRecentSplit(maxAgeSeconds);
  }

  /** Sections and their points are only ever appended. */
  getSections(): readonly TrackSection[] {
    return this.track.sections;
  }

  /** Counts the buffered points. If points are added afterwards, the metrics can differ from those of a replay. */
  finishRide(): RideResult {
    this.flushPipeline();
    const metrics = this.getMetrics();
    // With fixes too sparse for any 3-second mean, the average is the best lower bound of the top speed.
    const topSpeedKmh = metrics.topSpeedKmh || roundToDecimals(metrics.avgSpeedKmh, 1);
    return {
      rejectReason: this.verifier.getRejectReason(this.pointCount, topSpeedKmh),
      metrics: { ...metrics, topSpeedKmh },
      splits: [...this.track.splits.km.listSplits(), ...this.track.splits.mi.listSplits()],
      sections: this.track.sections,
    };
  }

  /** The stages whose state must not span a manual pause or a long gap. */
  private createPipeline() {
    const speedEstimator = new SpeedEstimator();
    const autoPause = new AutoPauseDetector((sample, isMoving) => {
      this.track.addSample(sample, isMoving);
      this.topSpeed.addSample(sample, isMoving);
    });
    const outlierFilter = new OutlierFilter((point) => {
      const sample = speedEstimator.estimateSpeed(point);
      this.verifier.addSample(sample);
      autoPause.addSample(sample);
    });
    return { outlierFilter, autoPause };
  }

  private flushPipeline(): void {
    this.pipeline.outlierFilter.flushCandidate();
    this.pipeline.autoPause.flushSamples();
  }
}
