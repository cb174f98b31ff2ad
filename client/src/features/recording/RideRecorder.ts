import type { FinishPreview } from "@kickwatt/core/ride/finishPreview";
import type { RidePoint } from "@kickwatt/core/schemas/ride";
import { Mutex } from "async-mutex";
import { randomUUID } from "expo-crypto";
import { createStore } from "zustand";
import type { DeviceServices } from "../../ports/DeviceServices";
import type { LocationFix } from "../../ports/LocationService";
import type { RunningRide } from "../../services/localRides/localRide";
import { DEFAULT_FINISH_CHOICES } from "./core/finishChoices";
import type { AutoFinishReason } from "./core/liveRide";
import type { RecorderState } from "./core/recorderState";
import { LocationTracker } from "./LocationTracker";
import { RecordingSession, type SessionDependencies } from "./RecordingSession";

const TICK_INTERVAL_MS = 500;
const HEALTH_CHECK_INTERVAL_MS = 5000;

type RecorderDependencies = SessionDependencies & Pick<DeviceServices, "location" | "motion">;

/** Records one ride at a time, with no component mounted. */
export class RideRecorder {
  readonly store = createStore<RecorderState>(() => ({
    ride: null,
    fault: null,
    lastDeliveryAtMs: null,
    autoFinishNotice: null,
  }));
  private readonly tracker: LocationTracker;
  private session: RecordingSession | null = null;
  private stopSampling: (() => void) | null = null;
  private hadFinishReasonAtLastCheck = false;
  private readonly mutex = new Mutex();

  constructor(private readonly dependencies: RecorderDependencies) {
    const { location, crashReporter } = dependencies;
    this.tracker = new LocationTracker(location, crashReporter);
    location.setFixHandler((fixes) => this.recordFixes(fixes).catch(crashReporter.reportError));
    location.setDisplayFixHandler((fix) => {
      this.session?.addDisplayFix(fix);
      this.publishSnapshot();
    });
  }

  /** Continues the ride that was running when the process ended, or finishes it if it is over by now. */
  restoreRide(): Promise<void> {
    const { runningRides, getNowMs } = this.dependencies;
    return this.runExclusively(async () => {
      const notice = await runningRides.findAutoFinishNotice();
      this.store.setState({ autoFinishNotice: notice && { ...notice, isRestored: true } });
      const row = await runningRides.findRunningRide();
      if (!row) return this.tracker.stopTracking();
      const session = this.openSession(row, await runningRides.listPoints(row.id));
      const finishReason = session.ride.getFinishReason(getNowMs());
      if (finishReason) await this.finishAutomatically(session, finishReason);
      else await this.tracker.checkAccess({ isRestartForced: true });
    });
  }

  /** Does nothing while a ride is running. */
  startRide(profileId: string, scooterId: string, scooterMaxSpeedKmh: number | null = null): Promise<void> {
    const { runningRides, getNowMs } = this.dependencies;
    return this.runExclusively(async () => {
      if (this.session) return;
      // If the insert fails, the first fix finds no ride and stops the tracking.
      await this.tracker.startTracking();
      const row = {
        id: randomUUID(),
        profileId,
        scooterId,
        startedAtMs: getNowMs(),
        fixOffsetMs: 0,
        clockOffsetMs: 0,
        manualPauses: [],
        scooterMaxSpeedKmh,
        ridingConfirmedAtMs: [],
      };
      await runningRides.insertRunningRide(row);
      this.dismissAutoFinishNotice();
      this.openSession(row, []);
    });
  }

  setManuallyPaused(isPaused: boolean): Promise<void> {
    return this.runExclusively(async () => this.session?.setManuallyPaused(isPaused));
  }

  /** Answers "I'm riding". */
  confirmRiding(): Promise<void> {
    return this.runExclusively(async () => {
      this.session?.ride.confirmRiding();
      await this.session?.saveProgress();
    });
  }

  changeScooter(scooterId: string, maxSpeedKmh: number): Promise<void> {
    return this.runExclusively(async () => this.session?.changeScooter(scooterId, maxSpeedKmh));
  }

  /** A ride that started without a known speed keeps none: its rider never saw a transit notice. */
  async updateScooterSpeed(scooterId: string, maxSpeedKmh: number): Promise<void> {
    const row = this.session?.ride.getRow();
    if (row?.scooterId === scooterId && row.scooterMaxSpeedKmh !== null) {
      await this.changeScooter(scooterId, maxSpeedKmh);
    }
  }

  /** Null when no ride is running. */
  previewFinish(): FinishPreview | null {
    return this.session?.previewFinish("now") ?? null;
  }

  /** Saves the ride as pending, which is where the upload queue finds it. Returns its id, or null if none was running. */
  finishRide(choices = DEFAULT_FINISH_CHOICES): Promise<string | null> {
    return this.runExclusively(async () => {
      const { session } = this;
      if (!session) return null;
      await session.saveFinishedRide(session.previewFinish("now"), choices);
      await this.closeSession();
      return session.ride.getRow().id;
    });
  }

  /** Deletes the running ride and its points. */
  discardRide(): Promise<void> {
    return this.runExclusively(async () => {
      if (!this.session) return;
      await this.dependencies.runningRides.deleteRunningRide();
      await this.closeSession();
    });
  }

  /** For a return to the foreground: the access can have changed, and the platform can have ended the task. */
  refreshTracking(): Promise<void> {
    return this.runExclusively(async () => {
      if (this.session) {
        await this.tracker.checkAccess({
          isRestartForced: this.session.createSnapshot().gpsState !== "good",
        });
      }
    });
  }

  dismissResumeSuggestion(): void {
    this.session?.ride.dismissResumeSuggestion();
    this.publishSnapshot();
  }

  dismissAutoFinishNotice(): void {
    const { runningRides, crashReporter } = this.dependencies;
    this.store.setState({ autoFinishNotice: null });
    runningRides.deleteAutoFinishNotice().catch(crashReporter.reportError);
  }

  private recordFixes(fixes: LocationFix[]): Promise<void> {
    return this.runExclusively(async () => {
      const { session } = this;
      if (!session) return this.tracker.stopTracking();
      const finishReason = await session.recordFixes(fixes);
      if (finishReason) await this.finishAutomatically(session, finishReason);
    });
  }

  /** Covers what no fix triggers: a retry of the storage, lost access, and a ride that is over. */
  private checkHealth(): Promise<void> {
    return this.runExclusively(async () => {
      const { session } = this;
      if (!session) return;
      if (session.isStorageFailing) await session.saveProgress();
      if (this.tracker.fault || session.createSnapshot().gpsState !== "good") {
        await this.tracker.checkAccess();
      }

      // Two checks must agree, which leaves the next fixes time to reveal a jump of the phone's clock.
      const finishReason = session.ride.getFinishReason(this.dependencies.getNowMs());
      if (finishReason && this.hadFinishReasonAtLastCheck) {
        await this.finishAutomatically(session, finishReason);
      } else this.hadFinishReasonAtLastCheck = finishReason !== null;
    });
  }

  private async finishAutomatically(session: RecordingSession, reason: AutoFinishReason): Promise<void> {
    const { runningRides } = this.dependencies;
    const { id, profileId } = session.ride.getRow();
    const preview = session.previewFinish("lastMovement");
    if (preview.hasMoved) await session.saveFinishedRide(preview, DEFAULT_FINISH_CHOICES);
    else await runningRides.deleteRunningRide();
    await this.closeSession();
    const notice = { profileId, rideId: preview.hasMoved ? id : null, reason };
    this.store.setState({ autoFinishNotice: { ...notice, isRestored: false } });
    await runningRides.insertAutoFinishNotice(notice);
  }

  /** Fix handlers can overlap with each other and with the rider's taps. The store shows each operation's outcome. */
  private runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(() => operation().finally(() => this.publishSnapshot()));
  }

  private openSession(row: RunningRide, storedPoints: RidePoint[]): RecordingSession {
    const { motion, getNowMs, crashReporter } = this.dependencies;
    const session = new RecordingSession(this.dependencies, row, storedPoints);
    const unsubscribeMotion = motion.onAcceleration((accelMag) =>
      session.motionSampler.addReading(getNowMs(), accelMag),
    );
    const timers = [
      setInterval(() => {
        session.ride.advanceClock(getNowMs());
        this.publishSnapshot();
      }, TICK_INTERVAL_MS),
      setInterval(() => this.checkHealth().catch(crashReporter.reportError), HEALTH_CHECK_INTERVAL_MS),
    ];
    this.stopSampling = () => {
      unsubscribeMotion();
      for (const timer of timers) clearInterval(timer);
    };
    this.hadFinishReasonAtLastCheck = false;
    this.session = session;
    return session;
  }

  private async closeSession(): Promise<void> {
    this.stopSampling?.();
    this.session = null;
    await this.tracker.stopTracking();
  }

  private publishSnapshot(): void {
    const { session, tracker } = this;
    this.store.setState({
      ride: session?.createSnapshot() ?? null,
      fault: tracker.fault ?? (session?.isStorageFailing ? "storage" : null),
      lastDeliveryAtMs: session?.lastDeliveryAtMs ?? null,
    });
  }
}
