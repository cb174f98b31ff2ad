import { useEffect, useState } from "react";
import { useRider } from "../../../../services/useRider";
import { useServices } from "../../../../services/useServices";
import { usePlannedReminders } from "../hooks/usePlannedReminders";
import { useReminderAccess } from "../hooks/useReminderAccess";
import { ReminderScheduler } from "../ReminderScheduler";

/** Rebuilds the reminders at sign-in and whenever the garage's data changes: after an edit or a verified ride. */
export function MaintenanceEffects() {
  const { push, crashReporter } = useServices();
  const { profileId } = useRider();
  const [scheduler] = useState(() => new ReminderScheduler({ push, crashReporter }, profileId));
  const plannedReminders = usePlannedReminders();
  const { isEnabled } = useReminderAccess();

  useEffect(() => {
    if (plannedReminders === null || isEnabled === null) return;
    const controller = new AbortController();
    scheduler.enqueueSync({ plannedReminders, isEnabled, signal: controller.signal });
    return () => controller.abort();
  }, [scheduler, plannedReminders, isEnabled]);
  return null;
}
