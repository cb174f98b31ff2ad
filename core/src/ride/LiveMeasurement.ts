import type { RidePoint } from "../schemas/ride";
import { CellTracker } from "../territory/cells";
import { RideEngine } from "./RideEngine";
import { findFirstMatchIndex } from "./sortedArrays";
import { findLastMovedAtMs } from "./steps";
import { overlapsAnyRange } from "./timeRanges";
import { TrackBuilder } from "./TrackBuilder";
import { TransitDetector, type TransitRange, type TransitSettings } from "./transit/TransitDetector";
import type { ManualPause } from "./types";

const RECENT_SPLIT_SECONDS = 8;

/** The earliest time that only one of two sorted lists holds, or Infinity for equal lists. */
function findFirstDifferenceMs(firstTimesMs: readonly number[], secondTimesMs: readonly number[]): number {
  for (let index = 0; index < Math.max(firstTimesMs.length, secondTimesMs.length); index++) {
    const firstMs = firstTimesMs[index] ?? Infinity;
    const secondMs = secondTimesMs[index] ?? Infinity;
    if (firstMs !== secondMs) return Math.min(firstMs, secondMs);
  }
  return Infinity;
}

/**
 * The figures of a running ride without its transit. A transit range is found after it began and after it ended, so
 * when a boundary appears or moves, the steps since that boundary are taken back and counted again.
 */
export class LiveMeasurement {
  private readonly engine: RideEngine;
  private readonly transit: TransitDetector;
  private readonly track = new TrackBuilder();
  private readonly cells = new CellTracker();
  private boundariesMs: number[] = [];
  private countedStepCount = 0;

  constructor(settings: TransitSettings, manualPauses: readonly ManualPause[] = []) {
    this.engine = new RideEngine(manualPauses);
    this.transit = new TransitDetector(this.engine.steps, settings);
  }

  /** Pauses are added in time order, each before the first point that follows it. */
  addManualPause(startedAtMs: number): void {
    this.engine.addManualPause(startedAtMs);
  }

  /** points have passed filterPoints and are later than every point before them. */
  addPoints(points: readonly RidePoint[]): void {
    for (const point of points) this.engine.addPoint(point);
    this.transit.readNewSteps();

    const ranges = this.transit.listRanges();
    const boundariesMs = ranges.flatMap((range) => [range.startedAtMs, range.endedAtMs]);
    this.removeAfter(findFirstDifferenceMs(this.boundariesMs, boundariesMs));
    this.boundariesMs = boundariesMs;

    const { steps } = this.engine;
    for (const step of steps.slice(this.countedStepCount)) {
      this.track.addStep(step, overlapsAnyRange(step, ranges));
    }
    this.countedStepCount = steps.length;
    this.cells.updateCells(this.track.sections);
  }

  getFigures() {
    const { splits, sections } = this.track;
    return {
      ...this.track.getMetrics(),
      recentSplits: {
        km: splits.km.findRecentSplit(RECENT_SPLIT_SECONDS),
        mi: splits.mi.findRecentSplit(RECENT_SPLIT_SECONDS),
      },
      crossedCellIds: this.cells.cellIds,
      sections,
    };
  }

  findLastMovedAtMs(): number | null {
    return findLastMovedAtMs(this.engine.steps);
  }

  findCurrentTransit(nowMs: number): TransitRange | null {
    return this.transit.findCurrentRange(nowMs);
  }

  private removeAfter(timeMs: number): void {
    const { steps } = this.engine;
    if (timeMs >= (steps[this.countedStepCount - 1]?.endedAtMs ?? -Infinity)) return;
    this.countedStepCount = findFirstMatchIndex(steps, (step) => step.endedAtMs > timeMs);
    this.track.removeAfter(timeMs);
    this.cells.truncateCells(this.track.sections);
  }
}
