import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { useContentPadding } from "../../../components/useContentPadding";
import { useTheme } from "../../../theme/useTheme";
import type { RideTrack } from "../api/rideTrack";
import { MARKER_FILLS } from "../hooks/useEndMarkers";
import { SpeedLegend } from "./SpeedLegend";

function MarkerLegend({ markerId }: { markerId: keyof typeof MARKER_FILLS }) {
  const { t } = useTranslation("rides");
  const { colors } = useTheme();
  return (
    <View className="flex-row items-center gap-1.5">
      <View
        className="h-4 w-4 rounded-full border-[3px] border-onSurface"
        style={{ backgroundColor: colors[MARKER_FILLS[markerId]] }}
      />
      <AppText variant="caption" color="onSurface">
        {t(`map.${markerId}`)}
      </AppText>
    </View>
  );
}

/** Rendered below the full-screen map, where it does not cover the map provider's logo. */
export function RouteLegendBar({ track }: { track: RideTrack }) {
  const { t } = useTranslation("rides");
  const padding = useContentPadding();
  const hasDashedLines = track.excludedParts.length > 0 || track.gaps.length > 0;
  return (
    <View className="gap-2 border-t border-outline bg-surface" style={padding}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="flex-row gap-4">
          <MarkerLegend markerId="start" />
          <MarkerLegend markerId="end" />
        </View>
        <SpeedLegend topSpeedKmh={track.metrics.topSpeedKmh} />
      </View>
      {hasDashedLines && <AppText variant="caption">{t("map.dashed")}</AppText>}
      {!hasDashedLines && track.sections.length > 1 && <AppText variant="caption">{t("map.breaks")}</AppText>}
    </View>
  );
}
