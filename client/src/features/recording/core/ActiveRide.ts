import { filterPoints, hasUsableAccuracy } from "@kickwatt/core/ride/pointFilter";
import { RideEngine, type RideResult } from "@kickwatt/core/ride/RideEngine";
import { Speedometer } from "@kickwatt/core/ride/Speedometer";
import { MAX_RIDE_DURATION_MS, MAX_RIDE_POINT_COUNT, PAUSE_SPEED_KMH } from "@kickwatt/core/ride/thresholds";
import type { ManualPause } from "@kickwatt/core/ride/types";
import type { RidePoint } from "@kickwatt/core/schemas/ride";
import { CellTracker } from "@kickwatt/core/territory/cells";
import { HOUR_MS, SECOND_MS } from "@kickwatt/core/units/conversions";
import type { RunningRide } from "../../../services/localRides/localRide";
import type { AutoFinishReason, LiveRide, RideState } from "./liveRide";
import { PausedMovementDetector } from "./PausedMovementDetector";
import { RideClock } from "./RideClock";
import { SignalMonitor } from "./SignalMonitor";

const MAX_IDLE_MS = HOUR_MS;
const RECENT_SPLIT_SECONDS = 8;

/** The running ride in memory. Replaying the stored points restores all of its metrics. */
export class ActiveRide {
  private readonly clock: RideClock;
  private readonly engine = new RideEngine();
  private readonly speedometer = new Speedometer();
  private readonly signal = new SignalMonitor();
  private readonly cells = new CellTracker();
  private manualPauses: ManualPause[] = [];
  /** Null outside a manual pause, and once the rider has answered the suggestion to resume. */
  private pausedMovement: PausedMovementDetector | null = null;
  private lastPointTimeMs: number;

  constructor(
    private readonly ride: RunningRide,
    storedPoints: RidePoint[] = [],
  ) {
    this.clock = new RideClock(ride.startedAtMs, ride);
    this.lastPointTimeMs = ride.startedAtMs - 1;
    for (const { startedAtMs, endedAtMs } of ride.manualPauses) {
      this.startManualPause(startedAtMs);
      if (endedAtMs !== null) this.endManualPause(endedAtMs);
    }
    for (const point of storedPoints) {
      this.measurePoint(point);
      this.displayFix(point);
    }
  }

  /** The row from which the constructor restores this ride. */
  getRow(): RunningRide {
    return { ...this.ride, ...this.clock.getOffsets(), manualPauses: this.manualPauses };
  }

  /** Measures one batch and returns the points to store. It stops at the first fix before which the ride was over. */
  addFixes(
    fixes: RidePoint[],
    deviceNowMs: number,
  ): { points: RidePoint[]; finishReason: AutoFinishReason | null } {
    const points: RidePoint[] = [];
    for (const fix of this.clock.alignFixes(fixes, deviceNowMs)) {
      if (fix.t <= this.lastPointTimeMs) continue;
      const finishReason = this.getFinishReasonAt(fix.t);
      if (finishReason) return { points, finishReason };

      this.displayFix(fix);
      const [point] = filterPoints([fix], {
        minTimeMs: this.ride.startedAtMs,
        maxTimeMs: Infinity,
        manualPauses: this.manualPauses,
      });
      if (!point) continue;
      this.measurePoint(point);
      points.push(point);
    }
    return { points, finishReason: null };
  }

  /** Updates the readout and the chip, but no metric. addFixes receives the same fix later. */
  addDisplayFix(fix: RidePoint, deviceNowMs: number): void {
    const alignedFix = this.clock.alignImmediateFix(fix, deviceNowMs);
    if (alignedFix) this.displayFix(alignedFix);
  }

  setManuallyPaused(isPaused: boolean, deviceNowMs: number): void {
    const nowMs = this.clock.advanceNowMs(deviceNowMs);
    if (isPaused && !this.findOpenPause()) this.startManualPause(nowMs);
    if (!isPaused && this.findOpenPause()) this.endManualPause(nowMs);
  }

  dismissResumeSuggestion(): void {
    this.pausedMovement = null;
  }

  /** Why the ride must finish itself, or null while it may go on. */
  getFinishReason(deviceNowMs: number): AutoFinishReason | null {
    return this.getFinishReasonAt(this.clock.advanceNowMs(deviceNowMs));
  }

  /** Counts the buffered fixes. The ride must not be used afterwards. */
  finishRide(deviceNowMs: number): { result: RideResult; finishedAtMs: number; lastMovedAtMs: number } {
    const { startedAtMs } = this.ride;
    const result = this.engine.finishRide();
    return {
      result,
      finishedAtMs: Math.min(this.clock.advanceNowMs(deviceNowMs), startedAtMs + MAX_RIDE_DURATION_MS),
      lastMovedAtMs: result.sections.at(-1)?.at(-1)?.t ?? startedAtMs,
    };
  }

  createSnapshot(deviceNowMs: number, isAccelerometerAtRest: boolean): LiveRide {
    const { id, profileId, scooterId, startedAtMs } = this.ride;
    const nowMs = this.clock.advanceNowMs(deviceNowMs);
    const { state, idleSinceMs } = this.getActivity(nowMs, isAccelerometerAtRest);
    const gpsState = this.signal.getState(nowMs);
    return {
      ...this.engine.getMetrics(),
      id,
      profileId,
      scooterId,
      state,
      gpsState,
      elapsedSeconds: Math.floor((nowMs - startedAtMs) / SECOND_MS),
      idleSeconds: Math.floor((nowMs - idleSinceMs) / SECOND_MS),
      speedKmh: gpsState === "good" ? this.getReadoutKmh(state) : null,
      pointCount: this.engine.pointCount,
      isResumeSuggested: this.pausedMovement?.hasDetected ?? false,
      recentSplits: {
        km: this.engine.findRecentSplit("km", RECENT_SPLIT_SECONDS),
        mi: this.engine.findRecentSplit("mi", RECENT_SPLIT_SECONDS),
      },
      crossedCellIds: this.cells.cellIds,
    };
  }

  private measurePoint(point: RidePoint): void {
    this.engine.addPoint(point);
    this.cells.updateCells(this.engine.getSections());
    this.clock.advanceTo(point.t);
    this.lastPointTimeMs = point.t;
  }

  private displayFix(fix: RidePoint): void {
    this.signal.addFix(fix);
    if (!hasUsableAccuracy(fix)) return;
    this.speedometer.addPoint(fix);
    const isInPause = fix.t > (this.findOpenPause()?.startedAtMs ?? Infinity);
    if (isInPause) this.pausedMovement?.addSpeed(fix.t, this.speedometer.getSpeedKmh() ?? 0);
  }

  private startManualPause(startedAtMs: number): void {
    this.manualPauses = [...this.manualPauses, { startedAtMs, endedAtMs: null }];
    this.pausedMovement = new PausedMovementDetector(startedAtMs, this.speedometer.getSpeedKmh() ?? 0);
    this.engine.addManualPause(startedAtMs);
    this.clock.advanceTo(startedAtMs);
  }

  private endManualPause(endedAtMs: number): void {
    this.manualPauses = this.manualPauses.map((pause) => ({
      ...pause,
      endedAtMs: pause.endedAtMs ?? endedAtMs,
    }));
    this.pausedMovement = null;
    this.speedometer.resetAutoPause(endedAtMs);
    this.clock.advanceTo(endedAtMs);
  }

  private findOpenPause(): ManualPause | null {
    const lastPause = this.manualPauses.at(-1);
    return lastPause?.endedAtMs === null ? lastPause : null;
  }

  private getActivity(
    nowMs: number,
    isAccelerometerAtRest: boolean,
  ): { state: RideState; idleSinceMs: number } {
    const openPause = this.findOpenPause();
    if (openPause) return { state: "manualPause", idleSinceMs: openPause.startedAtMs };
    const stoppedAtMs = this.speedometer.getStoppedAtMs(nowMs, isAccelerometerAtRest);
    if (stoppedAtMs !== null) return { state: "autoPaused", idleSinceMs: stoppedAtMs };
    const resumedAtMs = this.manualPauses.at(-1)?.endedAtMs ?? this.ride.startedAtMs;
    return { state: "recording", idleSinceMs: Math.max(this.lastPointTimeMs, resumedAtMs) };
  }

  /** A receiver at a standstill reports noise of 1 or 2 km/h. */
  private getReadoutKmh(state: RideState): number {
    const speedKmh = this.speedometer.getSpeedKmh() ?? 0;
    return state !== "recording" && speedKmh < PAUSE_SPEED_KMH ? 0 : speedKmh;
  }

  private getFinishReasonAt(timeMs: number): AutoFinishReason | null {
    const { state, idleSinceMs } = this.getActivity(timeMs, false);
    if (timeMs - idleSinceMs >= MAX_IDLE_MS) return state === "recording" ? "noFixes" : "paused";
    const isAtLimit =
      timeMs - this.ride.startedAtMs > MAX_RIDE_DURATION_MS || this.engine.pointCount >= MAX_RIDE_POINT_COUNT;
    return isAtLimit ? "limit" : null;
  }
}
