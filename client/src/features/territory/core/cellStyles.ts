import type { MapPolygon } from "../../../ports/MapView";
import { SPEED_COLORS, type ColorToken, type Palette } from "../../../theme/tokens";

type PolygonStyle = Pick<MapPolygon, "fillColor" | "strokeColor" | "strokeWidth">;

/** Turns #rrggbb into #rrggbbaa. */
function addOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, "0")
  );
}

/** One fill for each heat level. Opacity rises with the level, so the order does not depend on hue. */
export function listHeatColors(palette: Palette): string[] {
  const [blue, , yellow, orange] = SPEED_COLORS;
  return [
    addOpacity(blue, 0.42),
    addOpacity(yellow, 0.72),
    addOpacity(orange, 0.85),
    addOpacity(palette.error, 0.95),
  ];
}

interface TerritoryStyleOptions {
  tone: ColorToken;
  isDetailed: boolean;
  isHeatMapOn: boolean;
}

/** Merged shapes have no stroke, which would show the seams between tiles. Above the heat map, cells are faint. */
export function getTerritoryStyle(
  palette: Palette,
  { tone, isDetailed, isHeatMapOn }: TerritoryStyleOptions,
): PolygonStyle {
  const strokeWidth = isDetailed ? 1 : 0;
  if (isHeatMapOn) {
    return {
      fillColor: addOpacity(palette.primary, isDetailed ? 0.04 : 0.1),
      strokeColor: addOpacity(palette.primary, 0.4),
      strokeWidth,
    };
  }
  // A coarse cell can be in both layers, so this week's is nearly opaque to keep one colour.
  const mergedOpacity = tone === "volt" ? 0.9 : 0.55;
  return {
    fillColor: addOpacity(palette[tone], isDetailed ? 0.3 : mergedOpacity),
    strokeColor: addOpacity(palette[tone], 0.9),
    strokeWidth,
  };
}
