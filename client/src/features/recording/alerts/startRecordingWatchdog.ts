import { MINUTE_MS, SECOND_MS } from "@kickwatt/core/units/conversions";
import { getFixedT } from "i18next";
import { AppState } from "react-native";
import type { DeviceServices } from "../../../ports/DeviceServices";
import { isLocationFault, type RecorderState } from "../core/recorderState";
import { getRiderLanguage, type AlertDependencies } from "./alertDependencies";
import { removeReminder } from "./removeReminder";

export const RECORDING_TIMEOUT_MS = 3 * MINUTE_MS;
const RESCHEDULE_INTERVAL_MS = 15 * SECOND_MS;
const REMINDER_ID = "ride-recording-stopped";

/** A manual pause loses nothing, and a location fault has its own notification. */
function expectsFixes({ ride, fault }: RecorderState): boolean {
  return ride !== null && ride.state !== "manualPause" && !isLocationFault(fault);
}

/**
 * Warns the rider when fixes stop arriving. A process that the system has killed cannot notify, so the warning stays
 * scheduled with the platform, and arriving fixes postpone it. Returns the function that stops the watchdog.
 */
export function startRecordingWatchdog(
  dependencies: AlertDependencies & Pick<DeviceServices, "push">,
): () => void {
  const { recorder, push, getNowMs, crashReporter } = dependencies;
  let postponedAtMs = -Infinity;

  function postponeWarning(): void {
    postponedAtMs = getNowMs();
    const t = getFixedT(getRiderLanguage(dependencies), "recording", "recordingStopped");
    const reminder = { id: REMINDER_ID, title: t("title"), body: t("body"), path: "/ride" };
    Promise.all([
      push.dismissReminder(REMINDER_ID),
      push.schedule({ ...reminder, fireAtMs: postponedAtMs + RECORDING_TIMEOUT_MS }),
    ]).catch(crashReporter.reportError);
  }

  const initialState = recorder.store.getState();
  // A launch for a widget or the background task cannot restart the tracking, so the earlier warning stays true.
  const isTracking = AppState.currentState !== "background" || initialState.lastDeliveryAtMs !== null;
  if (!expectsFixes(initialState)) removeReminder(dependencies, REMINDER_ID);
  else if (isTracking) postponeWarning();

  return recorder.store.subscribe((state, previous) => {
    const hasNewFixes = state.lastDeliveryAtMs !== previous.lastDeliveryAtMs;
    const isDue = hasNewFixes && Math.abs(getNowMs() - postponedAtMs) >= RESCHEDULE_INTERVAL_MS;
    if (expectsFixes(state)) {
      if (isDue || !expectsFixes(previous)) postponeWarning();
    } else if (expectsFixes(previous)) removeReminder(dependencies, REMINDER_ID);
  });
}
