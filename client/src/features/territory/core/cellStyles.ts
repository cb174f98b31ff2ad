import type { CellState } from "@kickwatt/core/territory/CellLayer";
import type { MapPolygon } from "../../../ports/MapView";
import { SPEED_COLORS, type Palette } from "../../../theme/tokens";

type CellStyle = Required<Pick<MapPolygon, "fillColor" | "strokeColor" | "strokeWidth" | "zIndex">>;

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

/** The heat map has a zIndex of 0. A shared edge takes the colour of the higher state. */
const STATE_STYLES = {
  locked: { tone: "onSurfaceVariant", fillOpacity: 0, strokeOpacity: 0.2, zIndex: 1 },
  unlocked: { tone: "primary", fillOpacity: 0.3, strokeOpacity: 0.9, zIndex: 2 },
  new: { tone: "volt", fillOpacity: 0.82, strokeOpacity: 1, zIndex: 3 },
} as const;

export function getCellStyle(palette: Palette, state: CellState): CellStyle {
  const { tone, fillOpacity, strokeOpacity, zIndex } = STATE_STYLES[state];
  return {
    fillColor: addOpacity(palette[tone], fillOpacity),
    strokeColor: addOpacity(palette[tone], strokeOpacity),
    strokeWidth: 1,
    zIndex,
  };
}

/** Above the heat map, an own cell is a strong outline. None is yellow, which is a heat level there. */
export function getOutlinedCellStyle(palette: Palette): CellStyle {
  return {
    fillColor: addOpacity(palette.primary, 0.1),
    strokeColor: palette.primary,
    strokeWidth: 2,
    zIndex: STATE_STYLES.unlocked.zIndex,
  };
}
