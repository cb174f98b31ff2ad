import { useTranslation } from "react-i18next";
import type { MapMarker, MapPolyline } from "../../../ports/MapView";
import { useTheme } from "../../../theme/useTheme";

/** The start is a ring and the end is a disc. */
export const MARKER_FILLS = { start: "background", end: "onSurface" } as const;

/** The markers at both ends of a counted route. The start lies on top. */
export function useEndMarkers(polylines: MapPolyline[]): MapMarker[] {
  const { t } = useTranslation("rides");
  const { colors } = useTheme();
  const coordinates = { start: polylines[0]?.coordinates[0], end: polylines.at(-1)?.coordinates.at(-1) };
  return (["end", "start"] as const).flatMap((id) => {
    const coordinate = coordinates[id];
    if (!coordinate) return [];
    return {
      id,
      coordinate,
      title: t(`map.${id}`),
      fillColor: colors[MARKER_FILLS[id]],
      strokeColor: colors.onSurface,
    };
  });
}
