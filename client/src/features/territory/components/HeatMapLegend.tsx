import type { HeatMap } from "@kickwatt/core/schemas/territory";
import { MIN_HEAT_RIDER_COUNT } from "@kickwatt/core/territory/heatMap";
import type { UseQueryResult } from "@tanstack/react-query";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Flame from "lucide-react-native/icons/flame";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { AppText } from "../../../components/AppText";
import { Notice } from "../../../components/Notice";
import { useTheme } from "../../../theme/useTheme";
import { getOutlinedCellStyle, listHeatColors } from "../core/cellStyles";
import { CellSwatch } from "./CellSwatch";

interface HeatMapLegendProps {
  query: UseQueryResult<HeatMap>;
  isAreaTooLarge: boolean;
}

/** The colour scale, or the reason why the heat map shows nothing. */
export function HeatMapLegend({ query, isAreaTooLarge }: HeatMapLegendProps) {
  const { t } = useTranslation(["territory", "common"]);
  const { colors } = useTheme();

  if (isAreaTooLarge) return <Notice icon={ZoomIn} tone="onSurfaceVariant" message={t("heatMap.zoomIn")} />;
  if (query.isError) {
    const action = { label: t("common:retry"), onPress: query.refetch };
    return <Notice icon={CloudOff} tone="warning" message={t("heatMap.loadFailed")} action={action} />;
  }
  if (query.data?.cells.length === 0) {
    const message = t("heatMap.empty", { riderCount: MIN_HEAT_RIDER_COUNT });
    return <Notice icon={Flame} tone="onSurfaceVariant" message={message} />;
  }

  return (
    <View className="flex-row items-center gap-2 self-center rounded-full border border-outline bg-surface px-4 py-2">
      <AppText variant="caption">{t("heatMap.low")}</AppText>
      <View className="flex-row overflow-hidden rounded-full">
        {listHeatColors(colors).map((color) => (
          <View key={color} className="h-2 w-4" style={{ backgroundColor: color }} />
        ))}
      </View>
      <AppText variant="caption">{t("heatMap.high")}</AppText>
      <View className="ml-1 flex-row items-center gap-1.5">
        <CellSwatch size={18} {...getOutlinedCellStyle(colors)} />
        <AppText variant="caption">{t("heatMap.own")}</AppText>
      </View>
      {query.isPending && <ActivityIndicator size={14} aria-label={t("common:loading")} />}
    </View>
  );
}
