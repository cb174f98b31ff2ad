import { Linking } from "react-native";
import { showErrorToast } from "../../../../components/showToast";
import { useNotificationPermission } from "../../../../services/useNotificationPermission";
import { useSetting } from "../../../../services/settings/useSetting";

/** Reminders need the system's permission and the rider's setting. isEnabled is null while the permission is read. */
export function useReminderAccess(): { isEnabled: boolean | null; enableReminders: () => void } {
  const { permission, requestPermission } = useNotificationPermission();
  const [mutedKinds, setMutedKinds] = useSetting("mutedNotifications");

  function enableReminders() {
    setMutedKinds(mutedKinds.filter((kind) => kind !== "maintenance"));
    if (permission === "undetermined") requestPermission();
    if (permission === "denied") Linking.openSettings().catch(showErrorToast);
  }

  const isEnabled = permission === "granted" && !mutedKinds.includes("maintenance");
  return { isEnabled: permission === undefined ? null : isEnabled, enableReminders };
}
