import { router } from "expo-router";
import LogOut from "lucide-react-native/icons/log-out";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "../../../components/ListRow";
import { useProfile } from "../../../services/useRider";
import { SettingsSection } from "./SettingsSection";
import { SignOutSheet } from "./SignOutSheet";

export function SessionSection() {
  const { t } = useTranslation("settings");
  const { email } = useProfile();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  return (
    <SettingsSection>
      <ListRow
        icon={LogOut}
        title={t("signOut.action")}
        subtitle={email}
        trailing={null}
        onPress={() => setIsSignOutOpen(true)}
      />
      <ListRow
        icon={Trash2}
        title={t("deleteAccount.title")}
        isDestructive
        onPress={() => router.push("/settings/delete-account")}
      />
      {isSignOutOpen && <SignOutSheet onClose={() => setIsSignOutOpen(false)} />}
    </SettingsSection>
  );
}
