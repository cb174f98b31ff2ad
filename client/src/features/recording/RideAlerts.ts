import { MINUTE_MS, SECOND_MS } from "@kickwatt/core/units/conversions";
import { getFixedT } from "i18next";
import { AccessibilityInfo, AppState } from "react-native";
import { formatDuration } from "../../format/quantities";
import { getDeviceLanguage } from "../../i18n/initializeI18n";
import type { HapticEffect } from "../../ports/Haptics";
import type { LocalReminder } from "../../ports/PushService";
import type { RiderServices } from "../../services/useRider";
import type { SharedServices } from "../../services/useServices";
import type { AutoFinishedRide, LiveRide, RecorderState, RecordingFault } from "./core/liveRide";
import { SpeedAlertTrigger } from "./core/speedAlert";
import type { RideRecorder } from "./RideRecorder";

const REMINDER_DELAY_MS = 10 * MINUTE_MS;
/** A phone that is carried indoors loses its fixes without pausing. */
const MIN_SIGNAL_LOSS_SECONDS = 60;

const REMINDER_IDS = {
  forgottenRide: "ride-forgotten",
  autoFinished: "ride-auto-finished",
  resumeSuggestion: "ride-resume-suggestion",
  fault: "ride-fault",
};

type AlertDependencies = Pick<SharedServices, "haptics" | "push" | "getNowMs" | "crashReporter"> &
  Pick<RiderServices, "profileId" | "settingsStore" | "profileStore"> & { recorder: RideRecorder };

/** Tells a rider who is not looking at the screen what the recorder does: haptics, announcements and notifications. */
export class RideAlerts {
  private readonly unsubscribeFunctions: (() => void)[];
  private speedAlert = new SpeedAlertTrigger();
  /** Unknown at launch: the platform keeps a reminder through process death. */
  private isReminderScheduled: boolean | null = null;

  constructor(private readonly dependencies: AlertDependencies) {
    const { recorder, settingsStore } = dependencies;
    this.unsubscribeFunctions = [
      recorder.store.subscribe((state, previous) => this.reportChanges(state, previous)),
      settingsStore.subscribe(() => this.updateReminder()),
    ];
    this.updateReminder();
    this.reportAutoFinish(recorder.store.getState().autoFinishedRide);
  }

  stopAlerts(): void {
    for (const unsubscribe of this.unsubscribeFunctions) unsubscribe();
  }

  /** In a headless start no component has applied the language setting. */
  private get t() {
    const { language } = this.dependencies.settingsStore.getState();
    return getFixedT(language === "system" ? getDeviceLanguage() : language, "recording");
  }

  private reportChanges({ ride, fault, autoFinishedRide }: RecorderState, previous: RecorderState): void {
    this.updateReminder();
    if (ride && previous.ride) this.reportProgress(ride, previous.ride);
    else this.speedAlert = new SpeedAlertTrigger();

    const isResumeSuggested = ride?.isResumeSuggested ?? false;
    if (isResumeSuggested !== (previous.ride?.isResumeSuggested ?? false)) {
      this.reportResumeSuggestion(isResumeSuggested);
    }
    if (fault !== previous.fault) this.reportFault(fault);
    if (autoFinishedRide !== previous.autoFinishedRide) this.reportAutoFinish(autoFinishedRide);
  }

  private reportProgress(ride: LiveRide, previous: LiveRide): void {
    const { units } = this.dependencies.profileStore.getState();
    const { speedAlertKmh } = this.dependencies.settingsStore.getState();
    if (ride.state !== previous.state) {
      this.playEffect(ride.state === "recording" ? "resume" : "pause");
      AccessibilityInfo.announceForAccessibility(this.t(`state.${ride.state}`));
    }
    const split = ride.recentSplits[units];
    if (split && split !== previous.recentSplits[units]) {
      AccessibilityInfo.announceForAccessibility(
        this.t(`split.${units}`, { number: split.index + 1, time: formatDuration(split.seconds) }),
      );
    }
    // A paused ride may be on a train.
    if (ride.state !== "manualPause" && this.speedAlert.detectCrossing(ride.speedKmh, speedAlertKmh, units)) {
      this.playEffect("alert");
    }
  }

  private reportResumeSuggestion(isSuggested: boolean): void {
    const id = REMINDER_IDS.resumeSuggestion;
    if (isSuggested) {
      this.raiseAlert({ id, title: this.t("resumePrompt.title"), body: this.t("resumePrompt.message") });
    } else this.cancelNotification(id);
  }

  private reportFault(fault: RecordingFault | null): void {
    const id = REMINDER_IDS.fault;
    if (fault) {
      this.raiseAlert({ id, title: this.t(`fault.${fault}.title`), body: this.t(`fault.${fault}.message`) });
    } else this.cancelNotification(id);
  }

  private reportAutoFinish(ride: AutoFinishedRide | null): void {
    if (ride?.profileId !== this.dependencies.profileId || this.isForgottenRideMuted()) return;
    this.scheduleNotification({
      id: REMINDER_IDS.autoFinished,
      title: this.t("autoFinished.title"),
      body: this.t(`autoFinished.${ride.reason}`),
      path: `/rides/${ride.id}`,
    });
  }

  /** The platform's scheduler times the reminder, because no JavaScript timer is reliable with the screen off. */
  private updateReminder(): void {
    const { ride } = this.dependencies.recorder.store.getState();
    const isWithoutFixes = ride?.state === "recording" && ride.idleSeconds >= MIN_SIGNAL_LOSS_SECONDS;
    const isNeeded = (ride?.state === "autoPaused" || isWithoutFixes) && !this.isForgottenRideMuted();
    const wasScheduled = this.isReminderScheduled;
    if (isNeeded === wasScheduled) return;
    this.isReminderScheduled = isNeeded;

    const id = REMINDER_IDS.forgottenRide;
    if (!ride || !isNeeded) return this.cancelNotification(id);
    const delayMs = REMINDER_DELAY_MS - ride.idleSeconds * SECOND_MS;
    const hasFiredBeforeLaunch = wasScheduled === null && delayMs <= 0;
    if (hasFiredBeforeLaunch) return;
    this.scheduleNotification(
      { id, title: this.t("reminder.title"), body: this.t("reminder.body"), path: "/ride" },
      delayMs,
    );
  }

  /** In the foreground the screens show the alert themselves. */
  private raiseAlert(alert: Pick<LocalReminder, "id" | "title" | "body">): void {
    this.playEffect("alert");
    AccessibilityInfo.announceForAccessibility(alert.title);
    if (AppState.currentState !== "active") this.scheduleNotification({ ...alert, path: "/ride" });
  }

  private isForgottenRideMuted(): boolean {
    return this.dependencies.settingsStore.getState().mutedNotifications.includes("forgottenRide");
  }

  private playEffect(effect: HapticEffect): void {
    const { haptics, settingsStore, crashReporter } = this.dependencies;
    if (settingsStore.getState().isHapticsEnabled) {
      haptics.playEffect(effect).catch(crashReporter.reportError);
    }
  }

  private scheduleNotification(reminder: Omit<LocalReminder, "fireAtMs">, delayMs = 0): void {
    const { push, getNowMs, crashReporter } = this.dependencies;
    push.schedule({ ...reminder, fireAtMs: getNowMs() + delayMs }).catch(crashReporter.reportError);
  }

  private cancelNotification(id: string): void {
    this.dependencies.push.cancelReminder(id).catch(this.dependencies.crashReporter.reportError);
  }
}
