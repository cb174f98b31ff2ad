import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { IconButton } from "../../../components/IconButton";
import { Screen } from "../../../components/Screen";
import { navigateBack } from "../../../navigation/navigateBack";
import { RideControls } from "../components/RideControls";
import { RideStateChip } from "../components/RideStateChip";
import { RideTile } from "../components/RideTile";
import { SpeedReadout } from "../components/SpeedReadout";
import { DEFAULT_RIDE_TILES } from "../core/rideTiles";

export function RideScreen() {
  const { t } = useTranslation("recording");
  return (
    <Screen>
      <SafeAreaView style={{ flex: 1, padding: 16, gap: 12 }}>
        <IconButton
          icon={ChevronDown}
          color="onSurfaceVariant"
          accessibilityLabel={t("minimize")}
          onPress={navigateBack}
        />
        <View className="flex-1 items-center justify-center">
          <RideStateChip size="large" />
          <SpeedReadout />
        </View>
        <View className="flex-row flex-wrap gap-3">
          {DEFAULT_RIDE_TILES.map((kind) => (
            <RideTile key={kind} kind={kind} />
          ))}
        </View>
        <RideControls />
      </SafeAreaView>
    </Screen>
  );
}
