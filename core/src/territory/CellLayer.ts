import type { Coordinate } from "../geo/coordinates";
import {
  createCellShape,
  getCellCentre,
  getMaxCellRadiusM,
  mergeCells,
  type CellShape,
} from "./cellGeometry";
import { CELL_RESOLUTION } from "./cells";
import { h3 } from "./h3";
import { isNearViewport, measureViewport, type Viewport } from "./viewport";

/** Up to this extent single hexagons are drawn, about 1,200 at most. A map lags from about 3,000 polygons. */
const MAX_DETAILED_EXTENT_M = 10_000;
/** Cells are replaced by their parents before their edges get shorter than this part of the extent, about 7 pt. */
const MIN_EDGE_FRACTION = 1 / 100;
/** Shapes this far outside the viewport, as a part of its extent, are included, so that a short pan shows no gap. */
const OVERSCAN_FRACTION = 0.12;
/** A tile is the ancestor this many resolutions up, so it holds at most 343 cells. */
const TILE_DEPTH = 3;

interface Tile {
  centre: Coordinate;
  cellIds: string[];
  cellShapes?: CellShape[];
  mergedShapes?: CellShape[];
}

function getExtentM(viewport: Viewport): number {
  const { widthM, heightM } = measureViewport(viewport);
  return Math.max(widthM, heightM);
}

/** True when a CellLayer returns one shape for each cell. */
export function isDetailedViewport(viewport: Viewport): boolean {
  return getExtentM(viewport) <= MAX_DETAILED_EXTENT_M;
}

function selectResolution(extentM: number): number {
  let resolution = CELL_RESOLUTION;
  while (
    resolution > TILE_DEPTH &&
    h3.getHexagonEdgeLengthAvg(resolution, "m") < extentM * MIN_EDGE_FRACTION
  ) {
    resolution--;
  }
  return resolution;
}

function groupIntoTiles(cellIds: Iterable<string>, tileResolution: number): Tile[] {
  const tilesById = new Map<string, Tile>();
  for (const cellId of cellIds) {
    const tileId = h3.cellToParent(cellId, tileResolution);
    const tile = tilesById.get(tileId) ?? { centre: getCellCentre(tileId), cellIds: [] };
    tile.cellIds.push(cellId);
    tilesById.set(tileId, tile);
  }
  return [...tilesById.values()];
}

/**
 * Turns a large set of cells into few map shapes. Cells are culled and merged tile by tile and the results are kept,
 * so a pan computes only the tiles that it reveals.
 */
export class CellLayer {
  private readonly tilesByResolution = new Map<number, Tile[]>();

  constructor(private readonly cellIds: readonly string[]) {}

  listShapes(viewport: Viewport): CellShape[] {
    const extentM = getExtentM(viewport);
    const overscanM = extentM * OVERSCAN_FRACTION;
    const resolution = selectResolution(extentM);
    const tileMarginM = overscanM + getMaxCellRadiusM(resolution - TILE_DEPTH);
    const tiles = this.getTiles(resolution).filter((tile) =>
      isNearViewport(tile.centre, viewport, tileMarginM),
    );
    if (!isDetailedViewport(viewport)) {
      return tiles.flatMap((tile) => (tile.mergedShapes ??= mergeCells(tile.cellIds)));
    }

    const vertexMarginM = Math.max(overscanM, 2 * getMaxCellRadiusM(CELL_RESOLUTION));
    return tiles
      .flatMap((tile) => (tile.cellShapes ??= tile.cellIds.map(createCellShape)))
      .filter(({ coordinates: [vertex] }) => vertex && isNearViewport(vertex, viewport, vertexMarginM));
  }

  private getTiles(resolution: number): Tile[] {
    const tiles =
      this.tilesByResolution.get(resolution) ??
      groupIntoTiles(this.listCells(resolution), resolution - TILE_DEPTH);
    this.tilesByResolution.set(resolution, tiles);
    return tiles;
  }

  /** Each coarser resolution is derived from the next finer one, which has the fewest cells to convert. */
  private listCells(resolution: number): Iterable<string> {
    if (resolution === CELL_RESOLUTION) return this.cellIds;
    const childIds = this.getTiles(resolution + 1).flatMap((tile) => tile.cellIds);
    return new Set(childIds.map((childId) => h3.cellToParent(childId, resolution)));
  }
}
