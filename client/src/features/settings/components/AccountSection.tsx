import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import KeyRound from "lucide-react-native/icons/key-round";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import { useTranslation } from "react-i18next";
import { ListRow } from "../../../components/ListRow";
import { useProfile } from "../../../services/useRider";
import { useNotificationPermission } from "../../../services/useNotificationPermission";
import { SettingsSection } from "./SettingsSection";

export function AccountSection() {
  const { t } = useTranslation("settings");
  const { hasPassword } = useProfile();
  const { permission } = useNotificationPermission();
  return (
    <SettingsSection title={t("sections.account")}>
      <ListRow
        icon={Bell}
        title={t("notifications.title")}
        subtitle={permission === "denied" ? t("notifications.deniedSummary") : undefined}
        onPress={() => router.push("/settings/notifications")}
      />
      <ListRow
        icon={KeyRound}
        title={t(hasPassword ? "password.changeTitle" : "password.setTitle")}
        onPress={() => router.push("/password")}
      />
      <ListRow icon={UserRoundX} title={t("blockedRiders")} onPress={() => router.push("/blocked-riders")} />
    </SettingsSection>
  );
}
