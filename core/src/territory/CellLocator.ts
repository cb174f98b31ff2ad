import { projectCoordinate, type Coordinate, type LocalOffset } from "../geo/coordinates";
import { h3 } from "./h3";

/** Covers the error of treating a cell as flat. */
const EDGE_MARGIN_M = 0.5;

/** An edge as its outward unit normal and its distance from the origin. */
interface Edge {
  normal: LocalOffset;
  distanceM: number;
}

/** H3 lists a cell's vertices counterclockwise. */
function listEdges(cellId: string, origin: Coordinate): Edge[] {
  const vertices = h3.cellToBoundary(cellId).map(([lat, lon]) => projectCoordinate(origin, { lat, lon }));
  return vertices.map((to, index) => {
    const from = vertices.at(index - 1) ?? to;
    const lengthM = Math.hypot(to.x - from.x, to.y - from.y);
    const normal = { x: (to.y - from.y) / lengthM, y: (from.x - to.x) / lengthM };
    return { normal, distanceM: normal.x * to.x + normal.y * to.y };
  });
}

/**
 * Finds the cells of consecutive coordinates. h3.latLngToCell is slow on an interpreter, and a route stays in one
 * cell for about 50 fixes, so H3 is asked only for a coordinate that is not well inside the last cell's edges.
 */
export class CellLocator {
  private lastCell: { id: string; origin: Coordinate; edges: Edge[] } | null = null;

  constructor(private readonly resolution: number) {}

  findCellId(coordinate: Coordinate): string {
    const { lastCell } = this;
    if (lastCell) {
      const { x, y } = projectCoordinate(lastCell.origin, coordinate);
      const isInside = lastCell.edges.every(
        ({ normal, distanceM }) => normal.x * x + normal.y * y < distanceM - EDGE_MARGIN_M,
      );
      if (isInside) return lastCell.id;
    }

    const id = h3.latLngToCell(coordinate.lat, coordinate.lon, this.resolution);
    if (id !== lastCell?.id) this.lastCell = { id, origin: coordinate, edges: listEdges(id, coordinate) };
    return id;
  }
}
