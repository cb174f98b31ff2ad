import { densifyPath, type Coordinate } from "../geo/coordinates";
import { h3 } from "./h3";

export const CELL_RESOLUTION = 9;
/** A resolution 9 cell has edges of about 200 m. */
const SAMPLE_STEP_M = 10;

/** Returns each cell along paths once, in the order of the first crossing. */
export function listCrossedCells(paths: readonly (readonly Coordinate[])[]): string[] {
  const cellIds = new Set<string>();
  for (const path of paths) {
    for (const { lat, lon } of densifyPath(path, SAMPLE_STEP_M)) {
      cellIds.add(h3.latLngToCell(lat, lon, CELL_RESOLUTION));
    }
  }
  return [...cellIds];
}

/** The cells of a route that grows. An update reads only the coordinates that were appended since the last one. */
export class CellTracker {
  /** In the order of the first crossing. The array is replaced only when a new cell is crossed. */
  cellIds: readonly string[] = [];
  private readonly crossedCellIds = new Set<string>();
  private pathIndex = 0;
  /** The last coordinate that was read, which starts the next segment. */
  private coordinateIndex = 0;

  updateCells(paths: readonly (readonly Coordinate[])[]): void {
    const [openPath = [], ...newPaths] = paths.slice(this.pathIndex);
    for (const cellId of listCrossedCells([openPath.slice(this.coordinateIndex), ...newPaths])) {
      if (!this.crossedCellIds.has(cellId)) this.cellIds = [...this.cellIds, cellId];
      this.crossedCellIds.add(cellId);
    }
    this.pathIndex = Math.max(0, paths.length - 1);
    this.coordinateIndex = Math.max(0, (paths.at(-1)?.length ?? 0) - 1);
  }
}
