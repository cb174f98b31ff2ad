import type { Coordinate } from "@kickwatt/core/geo/coordinates";
import { useMemo, useState } from "react";
import { useDebouncedValue } from "../../../hooks/useDebouncedValue";
import type { MapPolygon } from "../../../ports/MapView";
import type { Palette } from "../../../theme/tokens";
import { useTheme } from "../../../theme/useTheme";
import { getCellStyle } from "../../territory/core/cellStyles";
import { useUnlockedCellIds } from "../../territory/hooks/useUnlockedCellIds";
import { NearbyCells } from "../core/NearbyCells";

const HIGHLIGHT_DURATION_MS = 3000;
const HIGHLIGHT_STROKE_WIDTH = 6;
/** 40%, in hexadecimal. The trail would not show on the Territory map's stronger yellow. */
const NEW_CELL_ALPHA = "66";

function getNewCellStyle({ volt }: Palette, isHighlighted: boolean) {
  return isHighlighted
    ? { fillColor: volt, strokeWidth: HIGHLIGHT_STROKE_WIDTH }
    : { fillColor: volt + NEW_CELL_ALPHA };
}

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
        ...(state === "new" && getNewCellStyle(colors, shape.id === highlightedCellId)),
      })),
    [cells, colors, highlightedCellId],
  );
}
