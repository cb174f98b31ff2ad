import { MINUTE_MS, SECOND_MS } from "@kickwatt/core/units/conversions";
import { getFixedT } from "i18next";
import { AccessibilityInfo, AppState } from "react-native";
import { formatDuration } from "../../../format/quantities";
import type { DeviceServices } from "../../../ports/DeviceServices";
import type { HapticEffect } from "../../../ports/Haptics";
import type { LocalReminder } from "../../../ports/PushService";
import type { Tone } from "../../../ports/TonePlayer";
import { getAutoFinishTexts } from "../core/autoFinishTexts";
import type { LiveRide, RideState } from "../core/liveRide";
import type { RecorderState, RecordingFault } from "../core/recorderState";
import { isSpeedAlertActive, SpeedAlertTrigger } from "../core/speedAlert";
import { getRiderLanguage, type AlertDependencies } from "./alertDependencies";
import { removeReminder } from "./removeReminder";

const REMINDER_DELAY_MS = 10 * MINUTE_MS;
/** A phone that is carried indoors loses its fixes without pausing. */
const MIN_SIGNAL_LOSS_SECONDS = 60;
/** A train that leaves after a long stop is detected again within this much moving time. */
const TRANSIT_DETECTION_SECONDS = 45;

const REMINDER_IDS = {
  forgottenRide: "ride-forgotten",
  autoFinished: "ride-auto-finished",
  resumeSuggestion: "ride-resume-suggestion",
  fault: "ride-fault",
};

type RideAlertsDependencies = AlertDependencies & Pick<DeviceServices, "haptics" | "tones" | "push">;

/** Tells a rider who is not looking at the screen what the recorder does: haptics, tones, announcements and notifications. */
export class RideAlerts {
  private readonly unsubscribeFunctions: (() => void)[];
  private speedAlert = new SpeedAlertTrigger();
  /** The ride's moving time when it was last in transit. */
  private lastTransitMovingSeconds = -Infinity;
  /** Unknown at launch: the platform keeps a reminder through process death. */
  private isReminderScheduled: boolean | null = null;

  constructor(private readonly dependencies: RideAlertsDependencies) {
    const { recorder, settingsStore } = dependencies;
    this.unsubscribeFunctions = [
      recorder.store.subscribe((state, previous) => this.reportChanges(state, previous)),
      settingsStore.subscribe(() => this.updateReminder()),
    ];
    const { fault, autoFinishNotice } = recorder.store.getState();
    this.updateReminder();
    this.reportFault(fault);
    this.reportAutoFinish(autoFinishNotice);
  }

  stopAlerts(): void {
    for (const unsubscribe of this.unsubscribeFunctions) unsubscribe();
  }

  private get t() {
    return getFixedT(getRiderLanguage(this.dependencies), "recording");
  }

  private reportChanges({ ride, fault, autoFinishNotice }: RecorderState, previous: RecorderState): void {
    this.updateReminder();
    if (ride && previous.ride) this.reportProgress(ride, previous.ride);
    else {
      this.speedAlert = new SpeedAlertTrigger();
      this.lastTransitMovingSeconds = -Infinity;
    }

    const isResumeSuggested = ride?.isResumeSuggested ?? false;
    if (isResumeSuggested !== (previous.ride?.isResumeSuggested ?? false)) {
      this.reportResumeSuggestion(isResumeSuggested);
    }
    if (fault !== previous.fault) this.reportFault(fault);
    if (autoFinishNotice !== previous.autoFinishNotice) this.reportAutoFinish(autoFinishNotice);
  }

  private reportProgress(ride: LiveRide, previous: LiveRide): void {
    const { units } = this.dependencies.profileStore.getState();
    const { speedAlertKmh } = this.dependencies.settingsStore.getState();
    if (ride.transit) this.lastTransitMovingSeconds = ride.movingSeconds;
    const mayBeInTransit = ride.movingSeconds < this.lastTransitMovingSeconds + TRANSIT_DETECTION_SECONDS;
    const isManualChange = ride.state === "manualPause" || previous.state === "manualPause";
    if (ride.state !== previous.state && (isManualChange || !mayBeInTransit)) this.reportState(ride.state);
    if (mayBeInTransit) return;

    const split = ride.recentSplits[units];
    if (split && split.index !== previous.recentSplits[units]?.index) {
      this.playTone("split");
      AccessibilityInfo.announceForAccessibility(
        this.t(`split.${units}`, { number: split.index + 1, time: formatDuration(split.seconds) }),
      );
    }
    if (isSpeedAlertActive(ride) && this.speedAlert.detectCrossing(ride.speedKmh, speedAlertKmh, units)) {
      this.playEffect("alert");
      this.playTone("alert");
    }
  }

  private reportState(state: RideState): void {
    const event = state === "recording" ? "resume" : "pause";
    this.playEffect(event);
    this.playTone(event);
    AccessibilityInfo.announceForAccessibility(this.t(`state.${state}`));
  }

  private reportResumeSuggestion(isSuggested: boolean): void {
    const id = REMINDER_IDS.resumeSuggestion;
    if (isSuggested) {
      this.raiseAlert({ id, title: this.t("resumePrompt.title"), body: this.t("resumePrompt.message") });
    } else removeReminder(this.dependencies, id);
  }

  private reportFault(fault: RecordingFault | null): void {
    const id = REMINDER_IDS.fault;
    if (fault) {
      this.raiseAlert({ id, title: this.t(`fault.${fault}.title`), body: this.t(`fault.${fault}.message`) });
    } else removeReminder(this.dependencies, id);
  }

  private reportAutoFinish(notice: RecorderState["autoFinishNotice"]): void {
    if (!notice) return removeReminder(this.dependencies, REMINDER_IDS.autoFinished);
    if (
      notice.profileId !== this.dependencies.profileId ||
      notice.isRestored ||
      this.isForgottenRideMuted()
    ) {
      return;
    }
    const { title, message } = getAutoFinishTexts(this.t, notice);
    const path = notice.rideId ? `/rides/${notice.rideId}` : "/";
    this.scheduleNotification({ id: REMINDER_IDS.autoFinished, title, body: message, path });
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
    if (!ride || !isNeeded) return removeReminder(this.dependencies, id);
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

  private playTone(tone: Tone): void {
    const { tones, settingsStore, crashReporter } = this.dependencies;
    if (settingsStore.getState().areTonesEnabled) tones.playTone(tone).catch(crashReporter.reportError);
  }

  private scheduleNotification(reminder: Omit<LocalReminder, "fireAtMs">, delayMs = 0): void {
    const { push, getNowMs, crashReporter } = this.dependencies;
    push.schedule({ ...reminder, fireAtMs: getNowMs() + delayMs }).catch(crashReporter.reportError);
  }
}
