import BellOff from "lucide-react-native/icons/bell-off";
import BellRing from "lucide-react-native/icons/bell-ring";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../components/Notice";
import { useFormatters } from "../../../services/useFormatters";
import { useNotificationPermission } from "../../../services/useNotificationPermission";
import { useSetting } from "../../../services/settings/useSetting";
import { getTrialReminderTimeMs } from "../hooks/useTrialReminder";

/** Says whether the reminder before trialEndsAt will come, and asks for the permission that it needs. */
export function TrialReminderNotice({ trialEndsAt }: { trialEndsAt: string }) {
  const { t } = useTranslation("billing");
  const { formatDate } = useFormatters();
  const { permission, requestPermission } = useNotificationPermission();
  const [mutedNotifications] = useSetting("mutedNotifications");
  const reminderTimeMs = getTrialReminderTimeMs(trialEndsAt);

  if (permission === undefined || reminderTimeMs <= Date.now()) return null;
  if (permission === "denied" || mutedNotifications.includes("trial")) {
    return <Notice icon={BellOff} tone="onSurfaceVariant" message={t("trialReminder.off")} />;
  }
  if (permission === "granted") {
    return (
      <Notice
        icon={BellRing}
        tone="primary"
        message={t("trialReminder.scheduled", { date: formatDate(reminderTimeMs) })}
      />
    );
  }
  return (
    <Notice
      icon={BellRing}
      tone="volt"
      message={t("trialReminder.offer")}
      action={{ label: t("trialReminder.allow"), onPress: requestPermission }}
    />
  );
}
