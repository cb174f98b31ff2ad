import BellOff from "lucide-react-native/icons/bell-off";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../../components/Notice";
import { useReminderAccess } from "../hooks/useReminderAccess";

export function RemindersOffNotice() {
  const { t } = useTranslation("maintenance");
  const { isEnabled, enableReminders } = useReminderAccess();
  if (isEnabled !== false) return null;
  return (
    <Notice
      icon={BellOff}
      tone="onSurfaceVariant"
      message={t("reminders.off")}
      action={{ label: t("reminders.turnOn"), onPress: enableReminders }}
    />
  );
}
