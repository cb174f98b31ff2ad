import type { Season } from "@kickwatt/core/schemas/season";
import Trophy from "lucide-react-native/icons/trophy";
import { View } from "react-native";
import { AppText } from "../../../../components/AppText";
import { HexagonIcon } from "../../../../components/HexagonIcon";
import { HoneycombBackdrop } from "../../../../components/HoneycombBackdrop";
import { useFormatters } from "../../../../services/useFormatters";
import { getSeasonDays } from "../core/seasonDays";
import { useSeasonNameFormatter } from "../hooks/useSeasonNameFormatter";

export function RecapHero({ season }: { season: Season }) {
  const { formatDate } = useFormatters();
  const formatSeasonName = useSeasonNameFormatter();
  const { firstDayMs, lastDayMs } = getSeasonDays(season);
  return (
    <View className="-mx-4 -mt-4 items-center justify-center gap-1 overflow-hidden py-6">
      <HoneycombBackdrop height={220} tone="volt" />
      <HexagonIcon icon={Trophy} tone="volt" size={80} />
      <AppText role="heading" variant="display" className="mt-1 px-4 text-center">
        {formatSeasonName(season)}
      </AppText>
      <AppText color="onSurfaceVariant">{`${formatDate(firstDayMs)} – ${formatDate(lastDayMs)}`}</AppText>
    </View>
  );
}
