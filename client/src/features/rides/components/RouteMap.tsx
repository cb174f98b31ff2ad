import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { computeRegion } from "../../../components/map/projection";
import { useServices } from "../../../services/useServices";
import { useTheme } from "../../../theme/useTheme";
import type { RideTrack } from "../api/rideTrack";
import { createSpeedPolylines } from "../core/speedPolylines";

/** An interactive map can be zoomed, so it has more detail. A static one shifts the route up, clear of its legend. */
const MODES = {
  static: { segmentCount: 120, marginFactor: 1.5, shiftFraction: 0.06 },
  interactive: { segmentCount: 800, marginFactor: 1.3, shiftFraction: 0 },
};

/** The start is a ring and the end is a disc. */
export const MARKER_FILLS = { start: "background", end: "onSurface" } as const;

/** The counted route, coloured by speed. It fills its parent. */
export function RouteMap({
  track: { sections, metrics },
  mode,
}: {
  track: RideTrack;
  mode: keyof typeof MODES;
}) {
  const { t } = useTranslation("rides");
  const { MapView } = useServices();
  const { colors } = useTheme();
  const { segmentCount, marginFactor, shiftFraction } = MODES[mode];
  const polylines = useMemo(
    () => createSpeedPolylines(sections, metrics, segmentCount),
    [sections, metrics, segmentCount],
  );

  const coordinates = polylines.flatMap((polyline) => polyline.coordinates);
  const region = computeRegion(coordinates, marginFactor);
  const [start, end] = [coordinates[0], coordinates.at(-1)];
  if (!region || !start || !end) return null;

  const centre = { ...region.centre, lat: region.centre.lat - region.latSpan * shiftFraction };
  const markers = (["end", "start"] as const).map((id) => ({
    id,
    coordinate: id === "start" ? start : end,
    title: t(`map.${id}`),
    fillColor: colors[MARKER_FILLS[id]],
    strokeColor: colors.onSurface,
  }));
  return (
    <MapView
      accessibilityLabel={t("routeMap")}
      initialRegion={{ ...region, centre }}
      polylines={polylines}
      markers={markers}
      isInteractive={mode === "interactive"}
    />
  );
}
