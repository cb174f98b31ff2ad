import { createFinishPreview, type FinishPreview, type RideEnd } from "@kickwatt/core/ride/finishPreview";
import { LiveMeasurement } from "@kickwatt/core/ride/LiveMeasurement";
import { filterPoints, hasUsableAccuracy } from "@kickwatt/core/ride/pointFilter";
import { Speedometer } from "@kickwatt/core/ride/Speedometer";
import { MAX_RIDE_DURATION_MS, MAX_RIDE_POINT_COUNT, PAUSE_SPEED_KMH } from "@kickwatt/core/ride/thresholds";
import type { TransitSettings } from "@kickwatt/core/ride/transit/TransitDetector";
import type { ManualPause } from "@kickwatt/core/ride/types";
import type { RidePoint } from "@kickwatt/core/schemas/ride";
import { HOUR_MS, SECOND_MS } from "@kickwatt/core/units/conversions";
import type { RunningRide } from "../../../services/localRides/localRide";
import { FixAligner } from "./FixAligner";
import type { AutoFinishReason, LiveRide, LiveTransit, RideState } from "./liveRide";
import { PausedMovementDetector } from "./PausedMovementDetector";
import { RideClock } from "./RideClock";
import { SignalMonitor } from "./SignalMonitor";

const MAX_IDLE_MS = HOUR_MS;
/** Points from longer before the last movement affect neither the readout nor the state. */
const DISPLAY_HISTORY_MS = 30_000;

/** The running ride in memory. Replaying the stored points restores all of its metrics. */
export class ActiveRide {
  private readonly clock: RideClock;
  private readonly fixAligner: FixAligner;
  private readonly points: RidePoint[];
  private measurement: LiveMeasurement;
  private readonly speedometer = new Speedometer();
  private readonly signal = new SignalMonitor();
  private manualPauses: ManualPause[] = [];
  /** Null outside a manual pause. */
  private pausedMovement: PausedMovementDetector | null = null;
  private lastPointTimeMs: number;

  constructor(
    private ride: RunningRide,
    storedPoints: readonly RidePoint[] = [],
  ) {
    this.measurement = new LiveMeasurement(this.getTransitSettings());
    this.points = [...storedPoints];
    this.lastPointTimeMs = storedPoints.at(-1)?.t ?? ride.startedAtMs - 1;
    for (const { startedAtMs, endedAtMs } of ride.manualPauses) {
      this.startManualPause(startedAtMs);
      if (endedAtMs !== null) this.endManualPause(endedAtMs);
    }
    this.measurement.addPoints(storedPoints);
    this.clock = new RideClock(ride.clockOffsetMs, Math.max(this.lastPointTimeMs, this.getLastActionMs()));
    this.fixAligner = new FixAligner(this.clock, ride.fixOffsetMs, storedPoints.at(-1) ?? null);

    const displayStartMs = (this.measurement.findLastMovedAtMs() ?? -Infinity) - DISPLAY_HISTORY_MS;
    for (const point of storedPoints.filter(({ t }) => t >= displayStartMs)) this.displayFix(point);
  }

  /** The row from which the constructor restores this ride. */
  getRow(): RunningRide {
    return {
      ...this.ride,
      fixOffsetMs: this.fixAligner.getOffsetMs(),
      clockOffsetMs: this.clock.getOffsetMs(),
      manualPauses: this.manualPauses,
    };
  }

  /** Measures one batch and returns the points to store. It stops at the first fix before which the ride was over. */
  addFixes(
    fixes: RidePoint[],
    deviceNowMs: number,
  ): { points: RidePoint[]; finishReason: AutoFinishReason | null } {
    const points: RidePoint[] = [];
    this.advanceClock(deviceNowMs);
    for (const fix of this.fixAligner.alignFixes(fixes, deviceNowMs, this.getLastActionMs())) {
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
      this.appendPoint(point);
      this.measurement.addPoints([point]);
      points.push(point);
    }
    return { points, finishReason: null };
  }

  /** Updates the readout and the chip, but no metric. addFixes receives the same fix later. */
  addDisplayFix(fix: RidePoint, deviceNowMs: number): void {
    const alignedFix = this.fixAligner.alignImmediateFix(fix, deviceNowMs);
    if (alignedFix) this.displayFix(alignedFix);
  }

  /** Keeps the elapsed time running while no fix arrives, also if the phone's clock is set back. */
  advanceClock(deviceNowMs: number): void {
    this.clock.advanceClock(deviceNowMs);
  }

  setManuallyPaused(isPaused: boolean, deviceNowMs: number): void {
    this.advanceClock(deviceNowMs);
    const nowMs = this.clock.getNowMs(deviceNowMs);
    if (isPaused && !this.findOpenPause()) this.startManualPause(nowMs);
    if (!isPaused && this.findOpenPause()) this.endManualPause(nowMs);
  }

  dismissResumeSuggestion(): void {
    this.pausedMovement?.dismissSuggestion();
  }

  /** Why the ride must finish itself, or null while it may go on. */
  getFinishReason(deviceNowMs: number): AutoFinishReason | null {
    return this.getFinishReasonAt(this.clock.getNowMs(deviceNowMs));
  }

  /** Answers "I'm riding": the current transit range counts, for as long as it goes on. */
  confirmRiding(): void {
    const range = this.measurement.findCurrentTransit(this.lastPointTimeMs);
    if (!range) return;
    this.ride = {
      ...this.ride,
      ridingConfirmedAtMs: [...this.ride.ridingConfirmedAtMs, range.peakAtMs],
    };
    this.measurement = new LiveMeasurement(this.getTransitSettings(), this.manualPauses);
    this.measurement.addPoints(this.points);
  }

  /** The ride as it would be saved. This reads every point once and changes nothing. */
  previewFinish(deviceNowMs: number, end: RideEnd): FinishPreview {
    const { startedAtMs } = this.ride;
    const endedAtMs = Math.min(this.clock.getNowMs(deviceNowMs), startedAtMs + MAX_RIDE_DURATION_MS);
    const recording = { startedAtMs, endedAtMs, manualPauses: this.manualPauses, points: [...this.points] };
    return createFinishPreview(recording, this.getTransitSettings(), end);
  }

  createSnapshot(deviceNowMs: number, isAccelerometerAtRest: boolean): LiveRide {
    const { id, profileId, scooterId, startedAtMs } = this.ride;
    const nowMs = this.clock.getNowMs(deviceNowMs);
    const { state, idleSinceMs } = this.getActivity(nowMs, isAccelerometerAtRest);
    const gpsState = this.signal.getState(nowMs);
    return {
      ...this.measurement.getFigures(),
      id,
      profileId,
      scooterId,
      state,
      gpsState,
      elapsedSeconds: Math.floor((nowMs - startedAtMs) / SECOND_MS),
      idleSeconds: Math.floor((nowMs - idleSinceMs) / SECOND_MS),
      speedKmh: gpsState === "good" ? this.getReadoutKmh(state) : null,
      pointCount: this.points.length,
      isResumeSuggested: this.pausedMovement?.isResumeSuggested() ?? false,
      transit: this.findTransit(nowMs),
      position: this.signal.lastUsableFix,
    };
  }

  private getTransitSettings(): TransitSettings {
    return {
      maxSpeedKmh: this.ride.scooterMaxSpeedKmh,
      ridingConfirmedAtMs: this.ride.ridingConfirmedAtMs,
    };
  }

  private findTransit(nowMs: number): LiveTransit | null {
    const range =
      this.pausedMovement?.findCurrentTransit(nowMs) ?? this.measurement.findCurrentTransit(nowMs);
    return range && { startedAtMs: range.startedAtMs, topSpeedKmh: range.topSpeedKmh };
  }

  private appendPoint(point: RidePoint): void {
    this.points.push(point);
    this.lastPointTimeMs = point.t;
  }

  private displayFix(fix: RidePoint): void {
    this.signal.addFix(fix);
    if (!hasUsableAccuracy(fix)) return;
    this.speedometer.addPoint(fix);
    const isInPause = fix.t > (this.findOpenPause()?.startedAtMs ?? Infinity);
    if (isInPause) this.pausedMovement?.addFix(fix, this.speedometer.getSpeedKmh() ?? 0);
  }

  private startManualPause(startedAtMs: number): void {
    this.manualPauses = [...this.manualPauses, { startedAtMs, endedAtMs: null }];
    this.pausedMovement = new PausedMovementDetector(
      startedAtMs,
      this.speedometer.getSpeedKmh() ?? 0,
      this.ride.scooterMaxSpeedKmh,
    );
    if (this.measurement.findCurrentTransit(startedAtMs)) this.pausedMovement.dismissSuggestion();
    this.measurement.addManualPause(startedAtMs);
  }

  private endManualPause(endedAtMs: number): void {
    this.manualPauses = this.manualPauses.map((pause) => ({
      ...pause,
      endedAtMs: pause.endedAtMs ?? endedAtMs,
    }));
    this.pausedMovement = null;
    this.speedometer.resetAutoPause(endedAtMs);
  }

  private findOpenPause(): ManualPause | null {
    const lastPause = this.manualPauses.at(-1);
    return lastPause?.endedAtMs === null ? lastPause : null;
  }

  /** The ride time of the latest Pause or Resume, or else of Start. */
  private getLastActionMs(): number {
    const lastPause = this.manualPauses.at(-1);
    return lastPause?.endedAtMs ?? lastPause?.startedAtMs ?? this.ride.startedAtMs;
  }

  private getActivity(
    nowMs: number,
    isAccelerometerAtRest: boolean,
  ): { state: RideState; idleSinceMs: number } {
    const openPause = this.findOpenPause();
    if (openPause) return { state: "manualPause", idleSinceMs: openPause.startedAtMs };
    const stoppedAtMs = this.speedometer.getStoppedAtMs(nowMs, isAccelerometerAtRest);
    if (stoppedAtMs !== null) return { state: "autoPaused", idleSinceMs: stoppedAtMs };
    return { state: "recording", idleSinceMs: Math.max(this.lastPointTimeMs, this.getLastActionMs()) };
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
      timeMs - this.ride.startedAtMs > MAX_RIDE_DURATION_MS || this.points.length >= MAX_RIDE_POINT_COUNT;
    return isAtLimit ? "limit" : null;
  }
}
