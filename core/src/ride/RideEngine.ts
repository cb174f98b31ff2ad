import type { RidePoint } from "../schemas/ride";
import { AltitudeFilter } from "./AltitudeFilter";
import { AltitudeNoiseEstimator } from "./AltitudeNoiseEstimator";
import { AutoPauseDetector } from "./AutoPauseDetector";
import { FalsePositionFilter } from "./FalsePositionFilter";
import { FixSequencer } from "./FixSequencer";
import { FrozenPositionFilter } from "./FrozenPositionFilter";
import { isLongJump, measureInterval } from "./interval";
import { MeanSpeedFilter } from "./MeanSpeedFilter";
import { OutlierFilter } from "./OutlierFilter";
import { SpeedEstimator } from "./SpeedEstimator";
import type { ManualPause, MeasuredFix, RideStep, SpeedSample, StepKind } from "./types";

/** The kind of the step that leads to a pipeline's first fix. */
type RestartKind = Extract<StepKind, "manualPause" | "unmeasured">;

/** Filters a ride's stored points and turns them into steps, with constant work per point. */
export class RideEngine {
  /** Only ever appended. The filters can delay a step until later points have arrived. */
  readonly steps: RideStep[] = [];
  private readonly sequencer: FixSequencer;
  private readonly altitudeFilter = new AltitudeFilter();
  private readonly altitudeNoise = new AltitudeNoiseEstimator();
  private readonly meanSpeedFilter = new MeanSpeedFilter();
  private pipeline = this.createPipeline("unmeasured");
  private lastFix: MeasuredFix | null = null;
  private lastReceiverAltitudeM: number | null = null;

  /** onSample receives each fix that passes the position filters. */
  constructor(
    manualPauses: readonly ManualPause[] = [],
    private readonly onSample?: (sample: SpeedSample) => void,
  ) {
    this.sequencer = new FixSequencer(manualPauses);
  }

  /** Pauses are added in time order, each before the first point that follows it. */
  addManualPause(startedAtMs: number): void {
    this.sequencer.addManualPause(startedAtMs);
  }

  /** point has passed filterPoints and is later than every point before it. */
  addPoint(point: RidePoint): void {
    const continuity = this.sequencer.classifyFix(point.t);
    if (continuity === "skip") return;
    if (continuity !== "continue") {
      this.flushPoints();
      this.pipeline = this.createPipeline(continuity === "afterPause" ? "manualPause" : "unmeasured");
    }
    this.pipeline.falsePositionFilter.addPoint(point);
  }

  /** Turns the buffered points into steps, at the end of the recording. */
  flushPoints(): void {
    this.pipeline.falsePositionFilter.flushRun();
    this.pipeline.frozenPositionFilter.flushRepetitions();
    this.pipeline.outlierFilter.flushCandidate();
    this.pipeline.autoPause.flushSamples();
  }

  /** The stages whose state must not span a manual pause or a long gap, from the last to the first. */
  private createPipeline(restartKind: RestartKind) {
    const speedEstimator = new SpeedEstimator();
    const autoPause = new AutoPauseDetector((sample, kind) =>
      this.appendStep(sample, sample.interval ? kind : restartKind),
    );
    const outlierFilter = new OutlierFilter((point) => {
      const sample = speedEstimator.estimateSpeed(point);
      this.onSample?.(sample);
      autoPause.addSample(sample);
    });
    const frozenPositionFilter = new FrozenPositionFilter((point) => outlierFilter.addPoint(point));
    const falsePositionFilter = new FalsePositionFilter((point) => frozenPositionFilter.addPoint(point));
    return { falsePositionFilter, frozenPositionFilter, outlierFilter, autoPause };
  }

  private appendStep(sample: SpeedSample, kind: StepKind): void {
    const { t, lat, lon, alt } = sample.point;
    const altitudeM = alt === null ? null : this.altitudeFilter.filterAltitude(t, alt);
    if (alt !== null && kind === "moving") this.altitudeNoise.addAltitude(t, alt);
    const topSpeedKmh = this.meanSpeedFilter.filterSample(sample, kind === "moving");
    const from = this.lastFix;
    const to = { t, lat, lon, speedKmh: sample.speedKmh, altitudeM };
    const riseM = alt === null ? 0 : alt - (this.lastReceiverAltitudeM ?? alt);
    this.lastFix = to;
    this.lastReceiverAltitudeM = alt;
    if (!from) return;

    const interval = sample.interval ?? measureInterval(from, to);
    this.steps.push({
      kind: kind !== "manualPause" && isLongJump(interval) ? "unmeasured" : kind,
      from,
      to,
      startedAtMs: from.t,
      endedAtMs: to.t,
      distanceM: interval.distanceM,
      seconds: interval.seconds,
      speedKmh: interval.speedKmh,
      topSpeedKmh,
      riseM,
      altitudeNoiseM: this.altitudeNoise.noiseM,
    });
  }
}
