import type { Territory } from "@kickwatt/core/schemas/territory";
import { CellLayer, isDetailedViewport } from "@kickwatt/core/territory/CellLayer";
import { useMemo } from "react";
import type { MapPolygon, MapRegion } from "../../../ports/MapView";
import { useTheme } from "../../../theme/useTheme";
import { getTerritoryStyle } from "../core/cellStyles";

/** The rider's cells around region, with this week's in the volt colour. */
export function useTerritoryPolygons(
  { cellIds, weekCellIds }: Territory,
  region: MapRegion,
  isHeatMapOn: boolean,
): MapPolygon[] {
  const { colors } = useTheme();
  const layers = useMemo(() => {
    const weekCellIdSet = new Set(weekCellIds);
    return [
      { tone: "primary", layer: new CellLayer(cellIds.filter((cellId) => !weekCellIdSet.has(cellId))) },
      { tone: "volt", layer: new CellLayer(weekCellIds) },
    ] as const;
  }, [cellIds, weekCellIds]);

  return useMemo(
    () =>
      layers.flatMap(({ tone, layer }, layerIndex) => {
        const style = getTerritoryStyle(colors, {
          tone,
          isHeatMapOn,
          isDetailed: isDetailedViewport(region),
        });
        return layer
          .listShapes(region)
          .map((shape) => ({ ...shape, ...style, id: `${tone}:${shape.id}`, zIndex: layerIndex + 1 }));
      }),
    [layers, region, colors, isHeatMapOn],
  );
}
