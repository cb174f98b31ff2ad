import { computeDistanceM, offsetCoordinate, projectCoordinate } from "@kickwatt/core/geo/coordinates";
import type { Territory } from "@kickwatt/core/schemas/territory";
import { getCellCentre } from "@kickwatt/core/territory/cellGeometry";
import { CELL_RESOLUTION } from "@kickwatt/core/territory/cells";
import { h3 } from "@kickwatt/core/territory/h3";
import { createViewport, type Viewport } from "@kickwatt/core/territory/viewport";

/** About fourteen hexagons across. */
const FOCUS_SIZE_M = 4500;
const NEIGHBOURHOOD_RING_COUNT = 7;

/** Returns the cell nearest to the centroid, which itself can be far from any cell, as in a round trip. */
function findCentralCellId(cellIds: string[]): string | undefined {
  const cells = cellIds.map((id) => ({ id, ...getCellCentre(id) }));
  const origin = cells[0];
  if (!origin) return undefined;
  const offsets = cells.map((cell) => projectCoordinate(origin, cell));
  const centroid = offsetCoordinate(origin, {
    x: offsets.reduce((sum, { x }) => sum + x, 0) / cells.length,
    y: offsets.reduce((sum, { y }) => sum + y, 0) / cells.length,
  });
  return cells.sort((a, b) => computeDistanceM(centroid, a) - computeDistanceM(centroid, b))[0]?.id;
}

/**
 * Returns the cell that the map opens on: without cells, that of cityCentre. The latest cells lie at a territory's
 * edge, so the focus moves from them towards the rider's cells nearby.
 */
export function selectFocusCellId({
  latestCellIds,
  cellIds,
  cityCentre,
}: Pick<Territory, "latestCellIds" | "cellIds" | "cityCentre">): string | undefined {
  const latestCellId = findCentralCellId(latestCellIds) ?? cellIds[0];
  if (!latestCellId) {
    return cityCentre ? h3.latLngToCell(cityCentre.lat, cityCentre.lon, CELL_RESOLUTION) : undefined;
  }
  const neighbourhood = new Set(h3.gridDisk(latestCellId, NEIGHBOURHOOD_RING_COUNT));
  return findCentralCellId(cellIds.filter((cellId) => neighbourhood.has(cellId)));
}

export function createFocusViewport(cellId: string): Viewport {
  return createViewport(getCellCentre(cellId), FOCUS_SIZE_M, FOCUS_SIZE_M);
}
