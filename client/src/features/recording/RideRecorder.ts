import { MAX_RIDE_DURATION_MS } from "@kickwatt/core/ride/thresholds";
import { ridePointSchema } from "@kickwatt/core/schemas/ride";
import { randomUUID } from "expo-crypto";
import { t } from "i18next";
import { createStore } from "zustand";
import type { DeviceServices } from "../../ports/DeviceServices";
import type { LocationFix } from "../../ports/LocationService";
import type { LocalRideRepository } from "../rides/LocalRideRepository";
import { ActiveRide } from "./core/ActiveRide";
import type { LiveRide } from "./core/liveRide";
import { MotionSampler } from "./core/MotionSampler";

const TICK_INTERVAL_MS = 500;

interface RecorderDependencies extends Pick<
  DeviceServices,
  "location" | "motion" | "getNowMs" | "crashReporter"
> {
  localRides: LocalRideRepository;
}

/** Records one ride at a time. Every change is written to SQLite before the store shows it. */
export class RideRecorder {
  readonly store = createStore<{ ride: LiveRide | null }>(() => ({ ride: null }));
  private readonly motionSampler = new MotionSampler();
  private activeRide: ActiveRide | null = null;
  private stopSampling: (() => void) | null = null;
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(private readonly dependencies: RecorderDependencies) {
    dependencies.location.setFixHandler((fixes) =>
      this.recordFixes(fixes).catch(dependencies.crashReporter.reportError),
    );
  }

  /** Continues the ride that was running when the process ended. */
  restoreRide(): Promise<void> {
    const { localRides, location, crashReporter } = this.dependencies;
    return this.runExclusively(async () => {
      const ride = await localRides.findRunningRide();
      if (!ride) return location.stopTracking();
      const activeRide = new ActiveRide(ride);
      activeRide.addStoredPoints(await localRides.listPoints(ride.id));
      this.activateRide(activeRide);
      // Not awaited: in a headless start it waits for the foreground, while the registered task delivers fixes.
      this.startTracking().catch(crashReporter.reportError);
    });
  }

  /** Does nothing while a ride is running. */
  startRide(profileId: string, scooterId: string): Promise<void> {
    const { localRides, getNowMs } = this.dependencies;
    return this.runExclusively(async () => {
      if (this.activeRide) return;
      // If the insert fails, the first fix finds no ride and stops the tracking.
      await this.startTracking();
      const ride = {
        id: randomUUID(),
        profileId,
        scooterId,
        startedAtMs: getNowMs(),
        fixOffsetMs: 0,
        manualPauses: [],
      };
      await localRides.insertRunningRide(ride);
      this.activateRide(new ActiveRide(ride));
    });
  }

  setManuallyPaused(isPaused: boolean): Promise<void> {
    return this.runExclusively(async () => {
      const { activeRide } = this;
      if (!activeRide || activeRide.isManuallyPaused() === isPaused) return;
      const nowMs = activeRide.clock.getNowMs(this.dependencies.getNowMs());
      const manualPauses = isPaused
        ? [...activeRide.manualPauses, { startedAtMs: nowMs, endedAtMs: null }]
        : activeRide.manualPauses.map((pause) => ({ ...pause, endedAtMs: pause.endedAtMs ?? nowMs }));
      await this.dependencies.localRides.updateManualPauses(activeRide.ride.id, manualPauses);
      activeRide.setManualPauses(manualPauses);
      this.publishSnapshot();
    });
  }

  /** Saves the ride as pending, which is where the upload queue finds it. Returns its id, or null if none was running. */
  finishRide(): Promise<string | null> {
    return this.runExclusively(async () => {
      if (!this.activeRide) return null;
      const { ride, clock } = this.activeRide;
      const endedAtMs = Math.min(
        clock.getNowMs(this.dependencies.getNowMs()),
        ride.startedAtMs + MAX_RIDE_DURATION_MS,
      );
      await this.dependencies.localRides.finishRide(ride.id, endedAtMs);
      await this.deactivateRide();
      return ride.id;
    });
  }

  private recordFixes(fixes: LocationFix[]): Promise<void> {
    const { localRides, location, getNowMs } = this.dependencies;
    const validFixes = fixes.flatMap(
      (fix) =>
        ridePointSchema.safeParse({ ...fix, accelMag: this.motionSampler.getAccelMag(fix.t) }).data ?? [],
    );
    const receivedAtMs = getNowMs();

    return this.runExclusively(async () => {
      const { activeRide } = this;
      if (!activeRide) return location.stopTracking();
      const previousOffsetMs = activeRide.clock.fixOffsetMs;
      const points = activeRide.selectPoints(validFixes, receivedAtMs);
      await localRides.insertPoints(activeRide.ride.id, points);
      if (activeRide.clock.fixOffsetMs !== previousOffsetMs)
        await localRides.updateFixOffset(activeRide.ride.id, activeRide.clock.fixOffsetMs);
      activeRide.addStoredPoints(points);
      this.publishSnapshot();
    });
  }

  /** Fix handlers can overlap with each other and with the rider's taps. */
  private runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = Promise.allSettled([result]);
    return result;
  }

  private startTracking(): Promise<void> {
    return this.dependencies.location.startTracking({
      title: t("serviceNotification.title", { ns: "recording" }),
      body: t("serviceNotification.body", { ns: "recording" }),
    });
  }

  private activateRide(activeRide: ActiveRide): void {
    const { motion, getNowMs } = this.dependencies;
    const unsubscribeMotion = motion.onAcceleration((accelMag) =>
      this.motionSampler.addReading(getNowMs(), accelMag),
    );
    const tickTimer = setInterval(() => this.publishSnapshot(), TICK_INTERVAL_MS);
    this.stopSampling = () => {
      unsubscribeMotion();
      clearInterval(tickTimer);
    };
    this.activeRide = activeRide;
    this.publishSnapshot();
  }

  private async deactivateRide(): Promise<void> {
    this.stopSampling?.();
    this.activeRide = null;
    await this.dependencies.location.stopTracking().catch(this.dependencies.crashReporter.reportError);
    this.publishSnapshot();
  }

  private publishSnapshot(): void {
    const nowMs = this.dependencies.getNowMs();
    this.store.setState({
      ride: this.activeRide?.createSnapshot(nowMs, this.motionSampler.isAtRest(nowMs)) ?? null,
    });
  }
}
