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
