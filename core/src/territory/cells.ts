import { densifyPath, hasMinLength, isWithinRadius, type Coordinate } from "../geo/coordinates";
import { exceedsMaxSpeed, measureInterval } from "../ride/interval";
import { MAX_CORRECTION_M, MIN_SECTION_LENGTH_M } from "../ride/thresholds";
import type { TrackPoint } from "../ride/types";
import { CellLocator } from "./CellLocator";

export const CELL_RESOLUTION = 9;
/** A resolution 9 cell has edges of about 200 m. */
const SAMPLE_STEP_M = 10;

/** Longer than a cell is wide, so that a series of jumps does not unlock a cell for every few metres. */
const MIN_LENGTH_AFTER_JUMP_M = 500;
/** About a minute of riding, in which a receiver corrects its position by at most MAX_CORRECTION_M. */
const CORRECTION_WINDOW_SIZE = 60;

/** Jumps are recognized only in paths of track points. */
type Path = readonly (Coordinate & Partial<TrackPoint>)[];

interface RouteIndex {
  pathIndex: number;
  coordinateIndex: number;
}

function isBefore(first: RouteIndex, second: RouteIndex): boolean {
  return (first.pathIndex - second.pathIndex || first.coordinateIndex - second.coordinateIndex) < 0;
}

function isJump(from?: Path[number], to?: Path[number]): boolean {
  if (from?.t === undefined || to?.t === undefined) return false;
  return exceedsMaxSpeed(measureInterval({ ...from, t: from.t }, { ...to, t: to.t }));
}

/** A manual pause, a gap or an excluded range between two paths can hide a jump from verification. */
function canUnlockCells(paths: readonly Path[], pathIndex: number): boolean {
  const path = paths[pathIndex] ?? [];
  const isAfterJump = isJump(paths[pathIndex - 1]?.at(-1), path[0]);
  return hasMinLength(path, isAfterJump ? MIN_LENGTH_AFTER_JUMP_M : MIN_SECTION_LENGTH_M);
}

/** True where a series of short jumps has carried the position farther than the counted distance explains. */
function exceedsCountedDistance(path: Path, index: number): boolean {
  const from = path[Math.max(0, index - CORRECTION_WINDOW_SIZE)];
  const to = path[index];
  if (from?.distanceM === undefined || to?.distanceM === undefined) return false;
  return !isWithinRadius(from, to, to.distanceM - from.distanceM + MAX_CORRECTION_M);
}

/** The index after the last coordinate that unlocks a cell. A last path that is still too short is read again. */
function getEndIndex(paths: readonly Path[]): RouteIndex {
  const lastPath = paths.at(-1) ?? [];
  const pathIndex = Math.max(0, paths.length - 1);
  return { pathIndex, coordinateIndex: canUnlockCells(paths, pathIndex) ? lastPath.length : 0 };
}

/** The cells of a route that changes at its end. An update reads only the coordinates appended since the last one. */
export class CellTracker {
  /** In the order of the first crossing. The array is replaced only when its content changes. */
  cellIds: readonly string[] = [];
  private readonly firstCrossings = new Map<string, RouteIndex>();
  private readonly locator = new CellLocator(CELL_RESOLUTION);
  private nextIndex: RouteIndex = { pathIndex: 0, coordinateIndex: 0 };

  updateCells(paths: readonly Path[]): void {
    const { pathIndex, coordinateIndex } = this.nextIndex;
    for (let index = pathIndex; index < paths.length; index++) {
      this.readPath(paths, index, index === pathIndex ? coordinateIndex : 0);
    }
    this.nextIndex = getEndIndex(paths);
    this.publishCellIds();
  }

  /** Forgets the cells beyond the end of paths, after the route was shortened. */
  truncateCells(paths: readonly Path[]): void {
    this.nextIndex = getEndIndex(paths);
    for (const [cellId, crossing] of this.firstCrossings) {
      if (!isBefore(crossing, this.nextIndex)) this.firstCrossings.delete(cellId);
    }
    this.publishCellIds();
  }

  private readPath(paths: readonly Path[], pathIndex: number, startIndex: number): void {
    const path = paths[pathIndex];
    if (!path || !canUnlockCells(paths, pathIndex)) return;
    for (let coordinateIndex = Math.max(1, startIndex); coordinateIndex < path.length; coordinateIndex++) {
      if (exceedsCountedDistance(path, coordinateIndex)) continue;
      const segment = densifyPath(path.slice(coordinateIndex - 1, coordinateIndex + 1), SAMPLE_STEP_M);
      for (const coordinate of coordinateIndex === 1 ? segment : segment.slice(1)) {
        const cellId = this.locator.findCellId(coordinate);
        if (!this.firstCrossings.has(cellId)) this.firstCrossings.set(cellId, { pathIndex, coordinateIndex });
      }
    }
  }

  private publishCellIds(): void {
    if (this.firstCrossings.size !== this.cellIds.length) this.cellIds = [...this.firstCrossings.keys()];
  }
}

/** Returns each cell along paths once, in the order of the first crossing. A path that is too short has none. */
export function listCrossedCells(paths: readonly Path[]): string[] {
  const tracker = new CellTracker();
  tracker.updateCells(paths);
  return [...tracker.cellIds];
}
