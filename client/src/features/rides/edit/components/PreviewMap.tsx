import type { RecordingAnalysis, RideResult } from "@kickwatt/core/ride/types";
import { memo, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { computeRegion } from "../../../../components/map/projection";
import { useServices } from "../../../../services/useServices";
import { useTheme } from "../../../../theme/useTheme";
import { createDashedLines } from "../../core/routeShapes";
import { createSpeedPolyline } from "../../core/speedPolylines";
import { useEndMarkers } from "../../hooks/useEndMarkers";
import { createPreviewRoute, slicePreviewRoute } from "../core/previewRoute";
import type { RideSelection } from "../core/rideSelection";

const MARGIN_FACTOR = 1.3;
const WINDOW_HEIGHT_FRACTION = 0.24;

interface PreviewMapProps {
  analysis: RecordingAnalysis;
  wholeResult: RideResult;
  selection: RideSelection;
  topSpeedKmh: number;
}

/** The whole recording, coloured where selection counts it and dashed elsewhere. */
export const PreviewMap = memo(function PreviewMap({
  analysis,
  wholeResult,
  selection,
  topSpeedKmh,
}: PreviewMapProps) {
  const { t } = useTranslation("rides");
  const { MapView } = useServices();
  const { colors } = useTheme();
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION);
  const route = useMemo(() => createPreviewRoute(analysis, wholeResult), [analysis, wholeResult]);
  const region = useMemo(() => computeRegion(route.recording.simplifiedPoints, MARGIN_FACTOR), [route]);
  const { countedPaths, dashedPaths } = slicePreviewRoute(route, selection);
  const polylines = countedPaths.map((path, index) => createSpeedPolyline(String(index), path, topSpeedKmh));
  const markers = useEndMarkers(polylines);
  if (!region) return null;

  return (
    <View className="mx-4 mt-3 overflow-hidden rounded-card border border-outline" style={{ height }}>
      <MapView
        key={height}
        accessibilityLabel={t("routeMap")}
        initialRegion={region}
        polylines={polylines}
        dashedLines={createDashedLines(dashedPaths, colors.onSurfaceVariant)}
        markers={markers}
      />
    </View>
  );
});
