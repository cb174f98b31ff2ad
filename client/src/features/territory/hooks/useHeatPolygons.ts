import type { HeatMap } from "@kickwatt/core/schemas/territory";
import { mergeCells } from "@kickwatt/core/territory/cellGeometry";
import { useMemo } from "react";
import type { MapPolygon } from "../../../ports/MapView";
import { useTheme } from "../../../theme/useTheme";
import { listHeatColors } from "../core/cellStyles";

/** The heat map's cells, merged by level. */
export function useHeatPolygons(heatMap: HeatMap | undefined): MapPolygon[] {
  const { colors } = useTheme();
  return useMemo(
    () =>
      listHeatColors(colors).flatMap((fillColor, index) => {
        const cells = heatMap?.cells.filter((cell) => cell.level === index + 1) ?? [];
        return mergeCells(cells.map((cell) => cell.cellId)).map((shape) => ({
          ...shape,
          fillColor,
          strokeColor: fillColor,
          strokeWidth: 0,
        }));
      }),
    [heatMap, colors],
  );
}
