import { filterPoints } from "@kickwatt/core/ride/pointFilter";
import { RideEngine } from "@kickwatt/core/ride/RideEngine";
import { Speedometer } from "@kickwatt/core/ride/Speedometer";
import type { ManualPause } from "@kickwatt/core/ride/types";
import type { RidePoint } from "@kickwatt/core/schemas/ride";
import { SECOND_MS } from "@kickwatt/core/units/conversions";
import type { RunningRide } from "../../rides/core/localRide";
import type { LiveRide, RideState } from "./liveRide";
import { RideClock } from "./RideClock";

const MAX_SPEED_AGE_MS = 3000;

/** The running ride in memory. It holds nothing that replaying the stored points cannot restore. */
export class ActiveRide {
  readonly clock: RideClock;
  manualPauses: ManualPause[] = [];
  private readonly engine = new RideEngine();
  private speedometer = new Speedometer();
  private lastPointTimeMs: number;

  constructor(readonly ride: RunningRide) {
    this.clock = new RideClock(ride.startedAtMs, ride.fixOffsetMs);
    this.lastPointTimeMs = ride.startedAtMs - 1;
    this.setManualPauses(ride.manualPauses);
  }

  /** Returns the fixes that must be stored, in ride time. */
  selectPoints(fixes: RidePoint[], deviceNowMs: number): RidePoint[] {
    this.clock.updateFixOffset(
      fixes.map((fix) => fix.t),
      this.lastPointTimeMs,
      deviceNowMs,
    );
    const points = fixes.map((fix) => ({ ...fix, t: fix.t + this.clock.fixOffsetMs }));
    return filterPoints(points, {
      minTimeMs: this.lastPointTimeMs + 1,
      maxTimeMs: Infinity,
      manualPauses: this.manualPauses,
    });
  }

  addStoredPoints(points: RidePoint[]): void {
    for (const point of points) {
      this.engine.addPoint(point);
      if (point.t > (this.manualPauses.at(-1)?.startedAtMs ?? 0)) this.speedometer.addPoint(point);
      this.lastPointTimeMs = point.t;
    }
    this.clock.advanceTo(this.lastPointTimeMs);
  }

  /** manualPauses is the current list with a pause appended or the last one ended. */
  setManualPauses(manualPauses: ManualPause[]): void {
    for (const { startedAtMs } of manualPauses.slice(this.manualPauses.length))
      this.engine.addManualPause(startedAtMs);
    this.manualPauses = manualPauses;
    this.speedometer = new Speedometer();
  }

  isManuallyPaused(): boolean {
    return this.manualPauses.at(-1)?.endedAtMs === null;
  }

  createSnapshot(deviceNowMs: number, isAccelerometerAtRest: boolean): LiveRide {
    const { id, profileId, scooterId, startedAtMs } = this.ride;
    const nowMs = this.clock.getNowMs(deviceNowMs);
    return {
      ...this.engine.getMetrics(),
      id,
      profileId,
      scooterId,
      state: this.getState(nowMs, isAccelerometerAtRest),
      elapsedSeconds: Math.floor((nowMs - startedAtMs) / SECOND_MS),
      speedKmh: nowMs - this.lastPointTimeMs <= MAX_SPEED_AGE_MS ? this.speedometer.getSpeedKmh() : null,
    };
  }

  private getState(nowMs: number, isAccelerometerAtRest: boolean): RideState {
    if (this.isManuallyPaused()) return "manualPause";
    return this.speedometer.getStoppedAtMs(nowMs, isAccelerometerAtRest) === null
      ? "recording"
      : "autoPaused";
  }
}
