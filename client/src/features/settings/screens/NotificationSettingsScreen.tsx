import type { LucideIcon } from "lucide-react-native";
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import Hourglass from "lucide-react-native/icons/hourglass";
import Timer from "lucide-react-native/icons/timer";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import Wrench from "lucide-react-native/icons/wrench";
import Zap from "lucide-react-native/icons/zap";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { HexagonIcon } from "../../../components/HexagonIcon";
import { ListRow } from "../../../components/ListRow";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScrollContent } from "../../../components/ScrollContent";
import { showErrorToast } from "../../../components/showToast";
import { SwitchRow } from "../../../components/SwitchRow";
import { useNotificationPermission } from "../../../services/useNotificationPermission";
import { SettingsSection } from "../components/SettingsSection";
import { NOTIFICATION_KINDS, type NotificationKind } from "../../../services/settings/settings";
import { useSetting } from "../../../services/settings/useSetting";

const KIND_ICONS: Record<NotificationKind, LucideIcon> = {
  volts: Zap,
  follows: UserRoundPlus,
  maintenance: Wrench,
  forgottenRide: Timer,
  trial: Hourglass,
};

function PermissionCard() {
  const { t } = useTranslation("settings");
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === undefined || permission === "granted") return null;

  const isDenied = permission === "denied";
  return (
    <Card className="gap-3">
      <ListRow
        leading={
          <HexagonIcon icon={isDenied ? BellOff : Bell} tone={isDenied ? "warning" : "primary"} size={48} />
        }
        title={t(`notifications.${permission}.title`)}
        subtitle={t(`notifications.${permission}.message`)}
      />
      <Button
        label={t(`notifications.${permission}.action`)}
        onPress={isDenied ? () => Linking.openSettings().catch(showErrorToast) : requestPermission}
      />
    </Card>
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation("settings");
  const [mutedKinds, setMutedKinds] = useSetting("mutedNotifications");

  function setKindEnabled(kind: NotificationKind, isEnabled: boolean) {
    const otherKinds = mutedKinds.filter((mutedKind) => mutedKind !== kind);
    setMutedKinds(isEnabled ? otherKinds : [...otherKinds, kind]);
  }

  return (
    <Screen>
      <ScreenHeader title={t("notifications.title")} />
      <ScrollContent>
        <PermissionCard />
        <SettingsSection>
          {NOTIFICATION_KINDS.map((kind) => (
            <SwitchRow
              key={kind}
              icon={KIND_ICONS[kind]}
              title={t(`notifications.kinds.${kind}.title`)}
              subtitle={t(`notifications.kinds.${kind}.subtitle`)}
              value={!mutedKinds.includes(kind)}
              onChange={(isEnabled) => setKindEnabled(kind, isEnabled)}
            />
          ))}
        </SettingsSection>
        <AppText variant="caption" className="px-4">
          {t("notifications.footnote")}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
