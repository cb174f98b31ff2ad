import type { Coordinate } from "../geo/coordinates";
import { createCellShape, getCellCentre, getMaxCellRadiusM, type CellShape } from "./cellGeometry";
import { groupByAncestor } from "./cellHierarchy";
import { CELL_RESOLUTION } from "./cells";
import { h3 } from "./h3";
import { isNearViewport, measureViewport, type Viewport } from "./viewport";

/** Up to this extent every hexagon is drawn, the locked ones too. */
const MAX_DETAILED_EXTENT_M = 10_000;
/** A map lags from about 3,000 polygons. */
const MAX_SHAPE_COUNT = 1200;
/** Cells are replaced by their parents before their edges get shorter than this part of the extent, about 7 pt. */
const MIN_EDGE_FRACTION = 1 / 100;
/** Shapes this far outside the viewport, as a part of its extent, are included, so that a short pan shows no gap. */
const OVERSCAN_FRACTION = 0.12;
/** A tile is the ancestor this many resolutions up, so it holds at most 49 cells. */
const TILE_DEPTH = 2;

export type CellState = "locked" | "unlocked" | "new";

export interface TerritoryShape extends CellShape {
  state: CellState;
}

interface Cell {
  id: string;
  state: CellState;
}

interface Tile {
  centre: Coordinate;
  cells: Cell[];
}

function getExtentM(viewport: Viewport): number {
  const { widthM, heightM } = measureViewport(viewport);
  return Math.max(widthM, heightM);
}

/** A cell of resolution whose centre is farther outside viewport than this need not be drawn. */
function getMarginM(viewport: Viewport, resolution: number): number {
  return Math.max(getExtentM(viewport) * OVERSCAN_FRACTION, getMaxCellRadiusM(resolution));
}

/** Every cell in and just around viewport, by a flood fill of their parents. h3.polygonToCells is much slower. */
function listViewportCellIds(viewport: Viewport): string[] {
  const parentResolution = CELL_RESOLUTION - 1;
  const marginM = getMarginM(viewport, parentResolution);
  const parentIds = new Set([h3.latLngToCell(viewport.centre.lat, viewport.centre.lon, parentResolution)]);
  const cellIds: string[] = [];
  // The iteration also visits the ids that it adds.
  for (const parentId of parentIds) {
    if (!isNearViewport(getCellCentre(parentId), viewport, marginM)) continue;
    cellIds.push(...h3.cellToChildren(parentId, CELL_RESOLUTION));
    for (const neighbourId of h3.gridDisk(parentId, 1)) parentIds.add(neighbourId);
  }
  return cellIds;
}

function listAncestorIds(cellIds: readonly string[], resolution: number): readonly string[] {
  if (resolution === CELL_RESOLUTION) return cellIds;
  return groupByAncestor(cellIds, resolution).map((group) => group.ancestorId);
}

/**
 * Turns a territory into the hexagons that a map draws. A close view gets every cell on screen, locked or not. A wide
 * view gets only the territory, as coarser hexagons where its cells would be too small or too many.
 */
export class CellLayer {
  private readonly tilesByResolution = new Map<number, Tile[]>();
  private readonly unlockedCellIds: ReadonlySet<string>;
  /** The shapes of the last viewport, so that a pan computes only those that it reveals. */
  private shapesById = new Map<string, TerritoryShape>();

  /** newCellIds is a subset of cellIds. */
  constructor(
    private readonly cellIds: readonly string[],
    private readonly newCellIds: readonly string[] = [],
  ) {
    this.unlockedCellIds = new Set(cellIds);
  }

  listShapes(viewport: Viewport): TerritoryShape[] {
    const isDetailed = getExtentM(viewport) <= MAX_DETAILED_EXTENT_M;
    const cells = isDetailed ? this.listDetailedCells(viewport) : this.listOverviewCells(viewport);
    const shapes = cells.map(({ id, state }) => this.shapesById.get(id) ?? { ...createCellShape(id), state });
    this.shapesById = new Map(shapes.map((shape) => [shape.id, shape]));
    return shapes;
  }

  private listDetailedCells(viewport: Viewport): Cell[] {
    const newCellIds = new Set(this.newCellIds);
    return listViewportCellIds(viewport).map((id) => {
      if (newCellIds.has(id)) return { id, state: "new" };
      return { id, state: this.unlockedCellIds.has(id) ? "unlocked" : "locked" };
    });
  }

  private listOverviewCells(viewport: Viewport): Cell[] {
    const minEdgeM = getExtentM(viewport) * MIN_EDGE_FRACTION;
    for (let resolution = CELL_RESOLUTION; resolution > TILE_DEPTH; resolution--) {
      if (h3.getHexagonEdgeLengthAvg(resolution, "m") < minEdgeM) continue;
      const cells = this.listVisibleCells(viewport, resolution);
      if (cells.length <= MAX_SHAPE_COUNT) return cells;
    }
    return this.listVisibleCells(viewport, TILE_DEPTH);
  }

  private listVisibleCells(viewport: Viewport, resolution: number): Cell[] {
    const tiles = this.tilesByResolution.get(resolution) ?? this.createTiles(resolution);
    this.tilesByResolution.set(resolution, tiles);
    const marginM = getMarginM(viewport, resolution - TILE_DEPTH);
    return tiles
      .filter((tile) => isNearViewport(tile.centre, viewport, marginM))
      .flatMap((tile) => tile.cells);
  }

  /** A coarse cell is new when any of its descendants is. */
  private createTiles(resolution: number): Tile[] {
    const newCellIds = new Set(listAncestorIds(this.newCellIds, resolution));
    return groupByAncestor(listAncestorIds(this.cellIds, resolution), resolution - TILE_DEPTH).map(
      (group) => ({
        centre: getCellCentre(group.ancestorId),
        cells: group.cellIds.map((id) => ({ id, state: newCellIds.has(id) ? "new" : "unlocked" })),
      }),
    );
  }
}
