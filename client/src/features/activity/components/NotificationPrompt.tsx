import BellRing from "lucide-react-native/icons/bell-ring";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { ChipButton } from "../../../components/Chip";
import { IconButton } from "../../../components/IconButton";
import { useNotificationPermission } from "../../../services/useNotificationPermission";
import { useStoredTimeMs } from "../../../services/useStoredTimeMs";

/** Explains notifications before the system prompt, which iOS shows only once. */
export function NotificationPrompt() {
  const { t } = useTranslation("activity");
  const { permission, requestPermission } = useNotificationPermission();
  const [dismissedAtMs, storeDismissedAtMs] = useStoredTimeMs("notificationPromptDismissedAt");
  if (permission !== "undetermined" || dismissedAtMs !== null) return null;

  return (
    <Card className="mb-4 pb-2">
      <AppText variant="strong" className="pr-8">
        {t("permission.title")}
      </AppText>
      <AppText variant="caption" className="pr-8">
        {t("permission.message")}
      </AppText>
      <View className="items-start">
        <ChipButton icon={BellRing} label={t("permission.allow")} onPress={requestPermission} />
      </View>
      <View className="absolute right-1 top-1">
        <IconButton
          icon={X}
          accessibilityLabel={t("permission.dismiss")}
          onPress={() => storeDismissedAtMs(Date.now())}
        />
      </View>
    </Card>
  );
}
