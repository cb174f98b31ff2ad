import { MINUTE_MS, SECOND_MS } from "@kickwatt/core/units/conversions";
import { getFixedT } from "i18next";
import type { DeviceServices } from "../../../ports/DeviceServices";
import { isLocationFault, type RecorderState } from "../core/recorderState";
import { getRiderLanguage, type AlertDependencies } from "./alertDependencies";

export const RECORDING_TIMEOUT_MS = 3 * MINUTE_MS;
const RESCHEDULE_INTERVAL_MS = 15 * SECOND_MS;
const REMINDER_ID = "ride-recording-stopped";

/** Null when no warning is due: a manual pause loses nothing, and a location fault has its own notification. */
function getDeadlineMs({ ride, fault, lastDeliveryAtMs }: RecorderState): number | null {
  if (lastDeliveryAtMs === null || ride?.state === "manualPause" || isLocationFault(fault)) return null;
  return lastDeliveryAtMs + RECORDING_TIMEOUT_MS;
}

/**
 * Warns the rider when fixes stop arriving. A process that the system has killed cannot notify, so the warning stays
 * scheduled with the platform, and arriving fixes postpone it. Returns the function that stops the watchdog.
 */
export function startRecordingWatchdog(
  dependencies: AlertDependencies & Pick<DeviceServices, "push">,
): () => void {
  const { recorder, push, crashReporter } = dependencies;
  let scheduledDeadlineMs: number | null = null;

  function replaceReminder(deadlineMs: number | null): void {
    scheduledDeadlineMs = deadlineMs;
    const t = getFixedT(getRiderLanguage(dependencies), "recording", "recordingStopped");
    const reminder = { id: REMINDER_ID, title: t("title"), body: t("body"), path: "/ride" };
    Promise.all([
      push.dismissReminder(REMINDER_ID),
      deadlineMs === null
        ? push.cancelReminder(REMINDER_ID)
        : push.schedule({ ...reminder, fireAtMs: deadlineMs }),
    ]).catch(crashReporter.reportError);
  }

  replaceReminder(getDeadlineMs(recorder.store.getState()));
  return recorder.store.subscribe((state) => {
    const deadlineMs = getDeadlineMs(state);
    const isOutdated =
      deadlineMs === null || scheduledDeadlineMs === null
        ? deadlineMs !== scheduledDeadlineMs
        : Math.abs(deadlineMs - scheduledDeadlineMs) >= RESCHEDULE_INTERVAL_MS;
    if (isOutdated) replaceReminder(deadlineMs);
  });
}
