import { computeDistanceM } from "@kickwatt/core/geo/coordinates";
import type { Territory } from "@kickwatt/core/schemas/territory";
import { getCellCentre } from "@kickwatt/core/territory/cellGeometry";
import { createViewport, type Viewport } from "@kickwatt/core/territory/viewport";
import { computeRegion } from "../../../components/map/projection";

/** About twelve hexagons across. */
const FOCUS_SIZE_M = 4200;

/**
 * Returns the latest cell that is nearest to the middle of all latest cells, or null without cells. The middle itself
 * can be far from any of them, as in a round trip.
 */
export function selectFocusCellId({ latestCellIds, cellIds }: Territory): string | null {
  const cells = latestCellIds.map((id) => ({ id, ...getCellCentre(id) }));
  const middle = computeRegion(cells, 1)?.centre;
  if (middle) cells.sort((a, b) => computeDistanceM(middle, a) - computeDistanceM(middle, b));
  return cells[0]?.id ?? cellIds[0] ?? null;
}

export function createFocusViewport(cellId: string): Viewport {
  return createViewport(getCellCentre(cellId), FOCUS_SIZE_M, FOCUS_SIZE_M);
}
