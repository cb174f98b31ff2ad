import type { Territory } from "@kickwatt/core/schemas/territory";
import { CellLayer } from "@kickwatt/core/territory/CellLayer";
import { useMemo } from "react";
import type { MapPolygon, MapRegion } from "../../../ports/MapView";
import { useTheme } from "../../../theme/useTheme";
import { getCellStyle, getOutlinedCellStyle } from "../core/cellStyles";

/** The locked, unlocked and new hexagons around region. */
export function useTerritoryPolygons(
  { cellIds, weekCellIds }: Territory,
  region: MapRegion,
  isHeatMapOn: boolean,
): MapPolygon[] {
  const { colors } = useTheme();
  const layer = useMemo(() => new CellLayer(cellIds, weekCellIds), [cellIds, weekCellIds]);

  return useMemo(() => {
    const styles = {
      locked: getCellStyle(colors, "locked"),
      unlocked: isHeatMapOn ? getOutlinedCellStyle(colors) : getCellStyle(colors, "unlocked"),
      new: isHeatMapOn ? getOutlinedCellStyle(colors) : getCellStyle(colors, "new"),
    };
    return layer.listShapes(region).map(({ state, ...shape }) => ({ ...shape, ...styles[state] }));
  }, [layer, region, colors, isHeatMapOn]);
}
