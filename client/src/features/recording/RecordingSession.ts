import type { FinishPreview, RideEnd } from "@kickwatt/core/ride/finishPreview";
import { roundPoint } from "@kickwatt/core/ride/roundPoint";
import { ridePointSchema, type RidePoint } from "@kickwatt/core/schemas/ride";
import type { DeviceServices } from "../../ports/DeviceServices";
import type { LocationFix } from "../../ports/LocationService";
import type { RunningRide } from "../../services/localRides/localRide";
import type { RunningRideRepository } from "../../services/localRides/RunningRideRepository";
import { ActiveRide } from "./core/ActiveRide";
import { applyFinishChoices, type FinishChoices } from "./core/finishChoices";
import type { AutoFinishReason, LiveRide } from "./core/liveRide";
import { MotionSampler } from "./core/MotionSampler";

export interface SessionDependencies extends Pick<DeviceServices, "getNowMs" | "crashReporter"> {
  runningRides: RunningRideRepository;
}

/** One running ride and its copy in SQLite. What a write could not store stays in memory for the next write. */
export class RecordingSession {
  ride: ActiveRide;
  isStorageFailing = false;
  lastDeliveryAtMs: number | null = null;
  readonly motionSampler = new MotionSampler();
  private unsavedPoints: RidePoint[] = [];
  private savedRowJson: string;

  constructor(
    private readonly dependencies: SessionDependencies,
    row: RunningRide,
    storedPoints: RidePoint[],
  ) {
    this.ride = new ActiveRide(row, storedPoints);
    this.savedRowJson = JSON.stringify(row);
  }

  /** Returns the reason if the fixes show that the ride is over. */
  async recordFixes(fixes: LocationFix[]): Promise<AutoFinishReason | null> {
    const validFixes = fixes.flatMap((fix) => this.parseFix(fix) ?? []);
    const nowMs = this.dependencies.getNowMs();
    if (validFixes.length > 0) this.lastDeliveryAtMs = nowMs;
    const { points, finishReason } = this.ride.addFixes(validFixes, nowMs);
    for (const point of points) this.unsavedPoints.push(point);
    await this.saveProgress();
    return finishReason;
  }

  addDisplayFix(fix: LocationFix): void {
    const validFix = this.parseFix(fix);
    if (validFix) this.ride.addDisplayFix(validFix, this.dependencies.getNowMs());
  }

  setManuallyPaused(isPaused: boolean): Promise<void> {
    this.ride.setManuallyPaused(isPaused, this.dependencies.getNowMs());
    return this.saveProgress();
  }

  /** Measures the ride again, because scooterMaxSpeedKmh decides what is transit. */
  async changeScooter(scooterId: string, scooterMaxSpeedKmh: number): Promise<void> {
    const row = this.ride.getRow();
    if (row.scooterId === scooterId && row.scooterMaxSpeedKmh === scooterMaxSpeedKmh) return;
    const storedPoints = await this.dependencies.runningRides.listPoints(row.id);
    const lastStoredTimeMs = storedPoints.at(-1)?.t ?? -Infinity;
    const points = [...storedPoints, ...this.unsavedPoints.filter((point) => point.t > lastStoredTimeMs)];
    this.ride = new ActiveRide({ ...row, scooterId, scooterMaxSpeedKmh }, points);
    await this.saveProgress();
  }

  /** Never rejects: isStorageFailing tells the outcome. */
  async saveProgress(): Promise<void> {
    const { runningRides, crashReporter } = this.dependencies;
    const row = this.ride.getRow();
    const rowJson = JSON.stringify(row);
    try {
      // The row comes first, because its pauses and offsets decide how the points are replayed.
      if (rowJson !== this.savedRowJson) await runningRides.updateRunningRide(row);
      this.savedRowJson = rowJson;
      await runningRides.insertPoints(row.id, this.unsavedPoints);
      this.unsavedPoints = [];
      this.isStorageFailing = false;
    } catch (error) {
      if (!this.isStorageFailing) crashReporter.reportError(error);
      this.isStorageFailing = true;
    }
  }

  previewFinish(end: RideEnd): FinishPreview {
    return this.ride.previewFinish(this.dependencies.getNowMs(), end);
  }

  /** Stores the ride as pending. If that fails, it rejects and the ride can go on. */
  async saveFinishedRide(preview: FinishPreview, choices: FinishChoices): Promise<void> {
    await this.saveProgress();
    const row = this.ride.getRow();
    if (this.isStorageFailing) {
      throw new Error(`Ride ${row.id} cannot be finished with ${this.unsavedPoints.length} unsaved points`);
    }

    const { result, excludedRanges } = applyFinishChoices(preview, choices);
    await this.dependencies.runningRides.finishRide(row, preview.recording.endedAtMs, result, excludedRanges);
  }

  createSnapshot(): LiveRide {
    const nowMs = this.dependencies.getNowMs();
    return this.ride.createSnapshot(nowMs, this.motionSampler.isAtRest(nowMs));
  }

  private parseFix(fix: LocationFix): RidePoint | undefined {
    const { data } = ridePointSchema.safeParse({ ...fix, accelMag: this.motionSampler.getAccelMag(fix.t) });
    return data && roundPoint(data);
  }
}
