import type { DeviceServices } from "../../../ports/DeviceServices";

/** Removes a reminder, whether it is scheduled or displayed. */
export function removeReminder(
  { push, crashReporter }: Pick<DeviceServices, "push" | "crashReporter">,
  reminderId: string,
): void {
  Promise.all([push.cancelReminder(reminderId), push.dismissReminder(reminderId)]).catch(
    crashReporter.reportError,
  );
}
