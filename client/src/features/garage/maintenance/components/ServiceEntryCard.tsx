import type { ServiceEntry } from "@kickwatt/core/schemas/serviceEntry";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";
import { AppText } from "../../../../components/AppText";
import { PressableCard } from "../../../../components/Card";
import { HexagonIcon } from "../../../../components/HexagonIcon";
import { useTheme } from "../../../../theme/useTheme";
import { useMaintenanceTexts } from "../hooks/useMaintenanceTexts";
import { getKindIcon } from "./kindIcons";

export function ServiceEntryCard({ entry, onPress }: { entry: ServiceEntry; onPress: () => void }) {
  const { colors } = useTheme();
  const { getKindName, formatEntrySummary } = useMaintenanceTexts();
  const name = getKindName(entry.kind);
  const summary = formatEntrySummary(entry);

  return (
    <PressableCard
      accessibilityLabel={`${name}, ${summary}`}
      onPress={onPress}
      className="flex-row items-center gap-3 py-3"
    >
      <HexagonIcon icon={getKindIcon(entry.kind)} size={44} />
      <View className="flex-1">
        <AppText variant="strong">{name}</AppText>
        <AppText variant="caption">{summary}</AppText>
        {entry.note !== "" && (
          <AppText variant="caption" color="onSurface" numberOfLines={3} className="mt-1">
            {entry.note}
          </AppText>
        )}
      </View>
      <ChevronRight size={20} color={colors.onSurfaceVariant} />
    </PressableCard>
  );
}
