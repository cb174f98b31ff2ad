import Constants from "expo-constants";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { HexagonIcon } from "../../../components/HexagonIcon";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScrollContent } from "../../../components/ScrollContent";
import { AboutSection } from "../components/AboutSection";
import { AccountSection } from "../components/AccountSection";
import { DisplaySection } from "../components/DisplaySection";
import { ProfileSection } from "../components/ProfileSection";
import { RidingSection } from "../components/RidingSection";
import { SessionSection } from "../components/SessionSection";

export function SettingsScreen() {
  const { t } = useTranslation("settings");
  return (
    <Screen>
      <ScreenHeader title={t("title")} />
      <ScrollContent gap={20}>
        <ProfileSection />
        <DisplaySection />
        <RidingSection />
        <AccountSection />
        <AboutSection />
        <SessionSection />
        <View className="items-center gap-1">
          <HexagonIcon tone="onSurfaceVariant" size={32} />
          <AppText variant="caption" selectable>
            {t("version", { version: Constants.expoConfig?.version })}
          </AppText>
        </View>
      </ScrollContent>
    </Screen>
  );
}
