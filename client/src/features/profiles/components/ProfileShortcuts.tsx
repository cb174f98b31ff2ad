import { router } from "expo-router";
import Award from "lucide-react-native/icons/award";
import Route from "lucide-react-native/icons/route";
import ScooterIcon from "lucide-react-native/icons/scooter";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { PressableCard } from "../../../components/Card";
import { HexagonIcon } from "../../../components/HexagonIcon";

const SHORTCUTS = [
  { name: "rides", icon: Route },
  { name: "garage", icon: ScooterIcon },
  { name: "achievements", icon: Award },
] as const;

export function ProfileShortcuts() {
  const { t } = useTranslation("profiles");
  return (
    <View className="flex-row gap-2">
      {SHORTCUTS.map(({ name, icon }) => (
        <PressableCard
          key={name}
          accessibilityLabel={t(`links.${name}`)}
          onPress={() => router.push(`/${name}`)}
          className="flex-1 items-center gap-1 px-1 py-3"
        >
          <HexagonIcon icon={icon} size={42} />
          <AppText variant="label" numberOfLines={1} adjustsFontSizeToFit>
            {t(`links.${name}`)}
          </AppText>
        </PressableCard>
      ))}
    </View>
  );
}
