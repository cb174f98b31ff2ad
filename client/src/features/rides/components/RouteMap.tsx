import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { computeRegion } from "../../../components/map/projection";
import type { MapMarker } from "../../../ports/MapView";
import { useServices } from "../../../services/useServices";
import { useTheme } from "../../../theme/useTheme";
import type { RideTrack } from "../api/rideTrack";
import { createDashedLines, findPositionAtDistance, splitSectionsAtGaps } from "../core/routeShapes";
import { createSpeedPolylines, simplifyForMap } from "../core/speedPolylines";
import { useChartCursor } from "../hooks/useChartCursor";
import { useEndMarkers } from "../hooks/useEndMarkers";

/** An interactive map can be zoomed, so it has more detail. A static one shifts the route up, clear of its legend. */
const MODES = {
  static: { segmentCount: 120, marginFactor: 1.55, shiftFraction: 0.05 },
  interactive: { segmentCount: 800, marginFactor: 1.3, shiftFraction: 0 },
};

interface RouteMapProps {
  track: RideTrack;
  mode: keyof typeof MODES;
}

function createMapShapes({ track, mode }: RouteMapProps, dashColor: string) {
  const { segmentCount, marginFactor, shiftFraction } = MODES[mode];
  const polylines = createSpeedPolylines(splitSectionsAtGaps(track), track.metrics, segmentCount);
  const dashedPaths = [...track.excludedParts, ...track.gaps].map(({ path, distanceM }) =>
    simplifyForMap(path, Math.max(distanceM, track.metrics.distanceM) / segmentCount),
  );
  const coordinates = [...polylines.flatMap((polyline) => polyline.coordinates), ...dashedPaths.flat()];
  const region = computeRegion(coordinates, marginFactor);
  return {
    polylines,
    dashedLines: createDashedLines(dashedPaths, dashColor),
    region: region && {
      ...region,
      centre: { ...region.centre, lat: region.centre.lat - region.latSpan * shiftFraction },
    },
  };
}

function useCursorMarkers({ sections }: RideTrack): MapMarker[] {
  const { t } = useTranslation("rides");
  const { colors } = useTheme();
  const distanceM = useChartCursor((cursor) => cursor.distanceM);
  const coordinate = distanceM === null ? undefined : findPositionAtDistance(sections, distanceM);
  if (!coordinate) return [];
  return [
    {
      id: "cursor",
      coordinate,
      title: t("map.cursor"),
      fillColor: colors.info,
      strokeColor: colors.onSurface,
    },
  ];
}

/** The counted route, coloured by speed, with excluded parts and gaps dashed. It fills its parent. */
export function RouteMap({ track, mode }: RouteMapProps) {
  const { t } = useTranslation("rides");
  const { MapView } = useServices();
  const dashColor = useTheme().colors.onSurfaceVariant;
  const { region, polylines, dashedLines } = useMemo(
    () => createMapShapes({ track, mode }, dashColor),
    [track, mode, dashColor],
  );
  const markers = [...useEndMarkers(polylines), ...useCursorMarkers(track)];
  if (!region) return null;

  return (
    <MapView
      accessibilityLabel={t("routeMap")}
      initialRegion={region}
      polylines={polylines}
      dashedLines={dashedLines}
      markers={markers}
      isInteractive={mode === "interactive"}
    />
  );
}
