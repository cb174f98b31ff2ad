import type { RideEnd } from "@kickwatt/core/ride/finishPreview";
import { createRideRequest, parseRideRecording } from "@kickwatt/core/ride/rideTransfer";
import type { RideResult } from "@kickwatt/core/ride/types";
import { verifyRide } from "@kickwatt/core/ride/verifyRide";
import type { RidePoint } from "@kickwatt/core/schemas/ride";
import {
  createStraightTrack,
  TRACK_ORIGIN,
  TRACK_START_MS,
  type TrackLeg,
} from "@kickwatt/core/testing/syntheticTrack";
import { ActiveRide } from "../ActiveRide";

/** How far the phone's clock and the timestamps of fixes are ahead of true time. */
export interface ClockErrors {
  deviceMs: number;
  fixMs: number;
}

/** Drives an ActiveRide in unit tests, as the recorder does. */
export class TestRide {
  readonly storedPoints: RidePoint[] = [];
  readonly activeRide: ActiveRide;
  /** True time. */
  timeMs = TRACK_START_MS;
  private position = TRACK_ORIGIN;

  constructor(
    public clockErrors: ClockErrors = { deviceMs: 0, fixMs: 0 },
    scooterMaxSpeedKmh: number | null = 25,
  ) {
    const ids = { id: "ride", profileId: "profile", scooterId: "scooter" };
    this.activeRide = new ActiveRide({
      ...ids,
      startedAtMs: this.getDeviceNowMs(),
      fixOffsetMs: 0,
      clockOffsetMs: 0,
      manualPauses: [],
      scooterMaxSpeedKmh,
      ridingConfirmedAtMs: [],
    });
  }

  /** The next fixes, in true time. */
  createFixes(...legs: TrackLeg[]): RidePoint[] {
    const fixes = createStraightTrack(legs, { startedAtMs: this.timeMs, origin: this.position }).slice(1);
    this.position = fixes.at(-1) ?? this.position;
    return fixes;
  }

  /** Delivers one batch, no earlier than its last fix. */
  deliverFixes(fixes: RidePoint[]): void {
    this.timeMs = Math.max(this.timeMs, fixes.at(-1)?.t ?? 0);
    this.deliverStampedFixes(fixes.map((fix) => ({ ...fix, t: fix.t + this.clockErrors.fixMs })));
  }

  /** Delivers one batch now, with its timestamps as they are. */
  deliverStampedFixes(fixes: RidePoint[]): void {
    for (const point of this.activeRide.addFixes(fixes, this.getDeviceNowMs()).points) {
      this.storedPoints.push(point);
    }
  }

  /** Delivers one fix to the readout without delay, as Android's foreground watcher does. */
  displayFix(fix: RidePoint): void {
    this.timeMs = Math.max(this.timeMs, fix.t);
    this.activeRide.addDisplayFix({ ...fix, t: fix.t + this.clockErrors.fixMs }, this.getDeviceNowMs());
  }

  rideLegs(...legs: TrackLeg[]): void {
    for (const fix of this.createFixes(...legs)) this.deliverFixes([fix]);
  }

  setPaused(isPaused: boolean): void {
    this.activeRide.setManuallyPaused(isPaused, this.getDeviceNowMs());
  }

  getDeviceNowMs(): number {
    return this.timeMs + this.clockErrors.deviceMs;
  }

  getSnapshot() {
    return this.activeRide.createSnapshot(this.getDeviceNowMs(), false);
  }

  /** What the server computes from the upload of the ride, saved with its default ranges. */
  verifyUpload(end: RideEnd = "now"): RideResult {
    const { recording } = this.activeRide.previewFinish(this.getDeviceNowMs(), end);
    const request = createRideRequest("ride", "scooter", recording);
    return verifyRide(
      parseRideRecording(request, { manualPauses: request.manualPauses, points: this.storedPoints }),
    );
  }

  getFinishReason() {
    return this.activeRide.getFinishReason(this.getDeviceNowMs());
  }
}

/** A ride on a 25 km/h scooter. */
export function createRide(...legs: TrackLeg[]): TestRide {
  const ride = new TestRide();
  ride.rideLegs(...legs);
  return ride;
}
