import type { Coordinate } from "@kickwatt/core/geo/coordinates";
import { createCellShape, type CellShape } from "@kickwatt/core/territory/cellGeometry";
import type { CellState } from "@kickwatt/core/territory/CellLayer";
import { CELL_RESOLUTION } from "@kickwatt/core/territory/cells";
import { h3 } from "@kickwatt/core/territory/h3";

/** 127 cells, which reach about 1.7 km and so cover the corners of the map. */
const RING_COUNT = 6;

interface NearbyCell extends CellShape {
  state: CellState;
}

interface CellSources {
  crossedCellIds: readonly string[];
  /** Null until the territory has loaded. No cell is called new without it. */
  unlockedCellIds: ReadonlySet<string> | null;
}

/** The hexagons around the rider. The result keeps its identity until the rider's cell or a source changes. */
export class NearbyCells {
  private cells: NearbyCell[] = [];
  private inputs: (CellSources & { centreCellId: string }) | null = null;

  listCells(position: Coordinate, { crossedCellIds, unlockedCellIds }: CellSources): NearbyCell[] {
    const centreCellId = h3.latLngToCell(position.lat, position.lon, CELL_RESOLUTION);
    const isUnchanged =
      this.inputs?.centreCellId === centreCellId &&
      this.inputs.crossedCellIds === crossedCellIds &&
      this.inputs.unlockedCellIds === unlockedCellIds;
    if (isUnchanged) return this.cells;

    const crossedCellIdSet = new Set(crossedCellIds);
    function getState(cellId: string): CellState {
      if (unlockedCellIds?.has(cellId)) return "unlocked";
      if (!crossedCellIdSet.has(cellId)) return "locked";
      return unlockedCellIds ? "new" : "unlocked";
    }

    const shapesById = new Map(this.cells.map((cell) => [cell.id, cell]));
    this.inputs = { centreCellId, crossedCellIds, unlockedCellIds };
    this.cells = h3.gridDisk(centreCellId, RING_COUNT).map((cellId) => ({
      ...(shapesById.get(cellId) ?? createCellShape(cellId)),
      state: getState(cellId),
    }));
    return this.cells;
  }
}
