import { DAY_MS } from "@kickwatt/core/units/conversions";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../../services/useServices";
import { useFormatters } from "../../../services/useFormatters";
import { useNotificationPermission } from "../../../services/useNotificationPermission";
import { useSetting } from "../../../services/settings/useSetting";
import { useEntitlements } from "../api/entitlement";
import { useIsPro } from "../../../services/pro/useIsPro";

const REMINDER_ID = "trialEnding";
const REMINDER_LEAD_MS = 2 * DAY_MS;

export function getTrialReminderTimeMs(trialEndsAt: string): number {
  return Date.parse(trialEndsAt) - REMINDER_LEAD_MS;
}

/** Keeps one local reminder scheduled while a trial runs. */
export function useTrialReminder(): void {
  const { t } = useTranslation("billing");
  const { formatDate } = useFormatters();
  const { push, crashReporter } = useServices();
  const { permission } = useNotificationPermission();
  const [mutedNotifications] = useSetting("mutedNotifications");
  const isPro = useIsPro();
  const subscription = useEntitlements({ isEnabled: isPro }).data?.subscription;

  const trialEndsAt = isPro && subscription?.state === "trial" ? subscription.expiresAt : null;
  const isAllowed = permission === "granted" && !mutedNotifications.includes("trial");
  const isLoading = permission === undefined || (isPro && subscription === undefined);

  useEffect(() => {
    if (isLoading) return;
    if (trialEndsAt === null || !isAllowed) {
      push.cancelReminder(REMINDER_ID).catch(crashReporter.reportError);
      return;
    }
    const fireAtMs = getTrialReminderTimeMs(trialEndsAt);
    // A time in the past would show the reminder again at every launch.
    if (fireAtMs <= Date.now()) return;
    push
      .schedule({
        id: REMINDER_ID,
        title: t("trialReminder.title"),
        body: t("trialReminder.body", { date: formatDate(trialEndsAt) }),
        fireAtMs,
        path: "/settings/subscription",
      })
      .catch(crashReporter.reportError);
  }, [isLoading, trialEndsAt, isAllowed, push, crashReporter, t, formatDate]);
}
