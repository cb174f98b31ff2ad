import { computeDistanceM } from "../geo/coordinates";
import { MAX_HEAT_MAP_RADIUS_M, type HeatMapQuery } from "../schemas/territory";
import { getCellCentre, getMaxCellRadiusM } from "./cellGeometry";
import { CELL_RESOLUTION } from "./cells";
import { h3 } from "./h3";
import { measureViewport, type Viewport } from "./viewport";

/** A cell with fewer distinct riders could identify one of them, and is never shown. */
export const MIN_HEAT_RIDER_COUNT = 5;
/** The rider count from which each level applies, starting with level 1. */
export const HEAT_LEVEL_THRESHOLDS = [MIN_HEAT_RIDER_COUNT, 10, 20, 50];

/** A larger area gets coarser cells, which keeps a response to about 2,000 cells. heat_cells holds these resolutions. */
const WIDEST_ZOOM_STEP = { radiusM: MAX_HEAT_MAP_RADIUS_M, resolution: 7 };
const ZOOM_STEPS = [{ radiusM: 6000, resolution: 9 }, { radiusM: 16_000, resolution: 8 }, WIDEST_ZOOM_STEP];

/** A range holds the 49 descendants of a cell that is this many resolutions coarser. */
const RANGE_DEPTH = 2;
/** Rounding the centre lets small pans share a request. It moves the centre by at most MAX_ROUNDING_ERROR_M. */
const CENTRE_DECIMAL_COUNT = 2;
const MAX_ROUNDING_ERROR_M = 800;

/** Returns the request that covers viewport, or null when viewport is too large for a heat map. */
export function createHeatMapQuery(viewport: Viewport): HeatMapQuery | null {
  const { widthM, heightM } = measureViewport(viewport);
  const minRadiusM = Math.hypot(widthM, heightM) / 2 + MAX_ROUNDING_ERROR_M;
  const zoomStep = ZOOM_STEPS.find((step) => step.radiusM >= minRadiusM);
  if (!zoomStep) return null;
  return {
    lat: Number(viewport.centre.lat.toFixed(CENTRE_DECIMAL_COUNT)),
    lon: Number(viewport.centre.lon.toFixed(CENTRE_DECIMAL_COUNT)),
    radiusM: zoomStep.radiusM,
  };
}

function getHeatMapResolution(radiusM: number): number {
  return (ZOOM_STEPS.find((step) => step.radiusM >= radiusM) ?? WIDEST_ZOOM_STEP).resolution;
}

export interface CellRange {
  firstCellId: string;
  lastCellId: string;
}

/** The descendants of an H3 cell are consecutive in id order. */
function getDescendantRange(parentId: string, resolution: number): CellRange {
  const lastIndex = h3.cellToChildrenSize(parentId, resolution) - 1;
  return {
    firstCellId: h3.childPosToCell(0, parentId, resolution),
    lastCellId: h3.childPosToCell(lastIndex, parentId, resolution),
  };
}

/** Covers a circle with inclusive id ranges, at the resolution for its radius. */
export function listCellRanges({ radiusM, ...centre }: HeatMapQuery): CellRange[] {
  const resolution = getHeatMapResolution(radiusM);
  const rangeResolution = resolution - RANGE_DEPTH;
  const maxDistanceM = radiusM + getMaxCellRadiusM(rangeResolution);
  const ringCount = Math.ceil(maxDistanceM / h3.getHexagonEdgeLengthAvg(rangeResolution, "m"));
  return h3
    .gridDisk(h3.latLngToCell(centre.lat, centre.lon, rangeResolution), ringCount)
    .filter((parentId) => computeDistanceM(centre, getCellCentre(parentId)) <= maxDistanceM)
    .map((parentId) => getDescendantRange(parentId, resolution));
}

/** A cell of a coarser zoom step, with the range of its descendants at CELL_RESOLUTION. */
export interface HeatParent extends CellRange {
  cellId: string;
}

export function listHeatParents(cellIds: string[]): HeatParent[] {
  const parentIds = ZOOM_STEPS.filter((step) => step.resolution < CELL_RESOLUTION).flatMap((step) =>
    cellIds.map((cellId) => h3.cellToParent(cellId, step.resolution)),
  );
  return [...new Set(parentIds)].map((cellId) => ({
    cellId,
    ...getDescendantRange(cellId, CELL_RESOLUTION),
  }));
}
