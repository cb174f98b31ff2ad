import type { Coordinate } from "@kickwatt/core/geo/coordinates";
import { useMemo, useState } from "react";
import { useDebouncedValue } from "../../../hooks/useDebouncedValue";
import type { MapPolygon } from "../../../ports/MapView";
import { mixColors } from "../../../theme/colors";
import { DARK_PALETTE } from "../../../theme/tokens";
import { useTheme } from "../../../theme/useTheme";
import { getCellStyle } from "../../territory/core/cellStyles";
import { useUnlockedCellIds } from "../../territory/hooks/useUnlockedCellIds";
import { NearbyCells } from "../core/NearbyCells";

const HIGHLIGHT_DURATION_MS = 3000;
export const HIGHLIGHT_STYLE = {
  fillColor: mixColors(DARK_PALETTE.volt, DARK_PALETTE.onSurface, 0.55),
  strokeWidth: 6,
};

/** The hexagons around position. One that the ride has just unlocked lights up for a moment. */
export function useCellPolygons(position: Coordinate, crossedCellIds: readonly string[]): MapPolygon[] {
  const { colors } = useTheme();
  const unlockedCellIds = useUnlockedCellIds();
  const [nearbyCells] = useState(() => new NearbyCells());
  const cells = nearbyCells.listCells(position, { crossedCellIds, unlockedCellIds });
  const settledCellCount = useDebouncedValue(crossedCellIds.length, HIGHLIGHT_DURATION_MS);
  const highlightedCellId = crossedCellIds.length > settledCellCount ? crossedCellIds.at(-1) : null;

  return useMemo(
    () =>
      cells.map(({ state, ...shape }) => ({
        ...shape,
        ...getCellStyle(colors, state),
        ...(state === "new" && shape.id === highlightedCellId && HIGHLIGHT_STYLE),
      })),
    [cells, colors, highlightedCellId],
  );
}
