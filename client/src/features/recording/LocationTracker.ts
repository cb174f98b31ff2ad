import { t } from "i18next";
import type { CrashReporter } from "../../ports/CrashReporter";
import type { LocationService } from "../../ports/LocationService";
import type { LocationFault } from "./core/recorderState";

/** Keeps the location task running between Start and Finish, through a loss of access. */
export class LocationTracker {
  fault: LocationFault | null = null;
  private isRequested = false;

  constructor(
    private readonly location: LocationService,
    private readonly crashReporter: CrashReporter,
  ) {}

  async startTracking(): Promise<void> {
    this.isRequested = true;
    await this.location.startTracking({
      title: t("serviceNotification.title", { ns: "recording" }),
      body: t("serviceNotification.body", { ns: "recording" }),
    });
    // The start waits for the foreground, and the ride can finish itself before that.
    if (!this.isRequested) await this.stopTracking();
  }

  /** Never rejects. If the task survives, its next fix finds no ride and stops it. */
  async stopTracking(): Promise<void> {
    this.isRequested = false;
    this.fault = null;
    await this.location.stopTracking().catch(this.crashReporter.reportError);
  }

  /** Updates fault. With access, the task is started again after a fault, or when isRestartForced. */
  async checkAccess({ isRestartForced = false } = {}): Promise<void> {
    const access = await this.location.getAccess();
    if (access !== "granted") {
      // An expired "Allow once" reads as undetermined.
      this.fault = access === "undetermined" ? "denied" : access;
      return;
    }
    // Not awaited: in the background it waits for the foreground, while the registered task delivers fixes.
    if (this.fault || isRestartForced) this.startTracking().catch(this.crashReporter.reportError);
    this.fault = null;
  }
}
