import { densifyPath, projectCoordinate, type Coordinate } from "@kickwatt/core/geo/coordinates";
import { simplifyPath } from "@kickwatt/core/geo/paths";
import type { TrackPoint, TrackSection } from "@kickwatt/core/ride/types";

const SEGMENTS_PER_CHUNK = 120;
/** Two hours at one fix a second. A rider who stays in one area for longer no longer sees the oldest part. */
const MAX_CHUNK_COUNT = 60;
/** At least the distance from the rider to the edge of the map. */
const SQUARE_SIZE_M = 1500;
const NEIGHBOUR_OFFSETS = [-1, 0, 1];
/** About one point on the screen. */
const TOLERANCE_M = 3;

export interface TrailPath {
  id: string;
  coordinates: Coordinate[];
}

interface TrailChunk extends TrailPath {
  index: number;
  sectionIndex: number;
  endIndex: number;
  endPoint: TrackPoint | undefined;
  squareKeys: Set<string>;
}

/**
 * The route around the rider, at a cost that does not grow with the ride. The counted sections are cut into chunks,
 * which are simplified once and indexed by the grid squares that they cross. A call reads the points after the last
 * chunk and the nine squares around the rider. After 100 km on a straight road, that gives about 4 of 150 chunks.
 */
export class RideTrail {
  private readonly chunks: TrailChunk[] = [];
  private readonly chunksBySquare = new Map<string, TrailChunk[]>();

  constructor(private readonly gridOrigin: Coordinate) {}

  listPaths(sections: readonly TrackSection[], position: Coordinate): TrailPath[] {
    this.removeOutdatedChunks(sections);
    const openPoints = this.appendChunks(sections);
    const paths: TrailPath[] = this.listNearbyChunks(position);
    if (openPoints.length > 1) paths.push({ id: "open", coordinates: simplifyPath(openPoints, TOLERANCE_M) });
    return paths;
  }

  /** Transit is detected after it began, which removes the latest points from sections. */
  private removeOutdatedChunks(sections: readonly TrackSection[]): void {
    for (let chunk = this.chunks.at(-1); chunk; chunk = this.chunks.at(-1)) {
      if (sections[chunk.sectionIndex]?.[chunk.endIndex] === chunk.endPoint) return;
      this.chunks.pop();
      for (const squareKey of chunk.squareKeys) this.chunksBySquare.get(squareKey)?.pop();
    }
  }

  /** Returns the points of the last section that do not fill a chunk yet. */
  private appendChunks(sections: readonly TrackSection[]): TrackPoint[] {
    let sectionIndex = this.chunks.at(-1)?.sectionIndex ?? 0;
    let startIndex = this.chunks.at(-1)?.endIndex ?? 0;
    while (true) {
      const points = sections[sectionIndex]?.slice(startIndex, startIndex + SEGMENTS_PER_CHUNK + 1) ?? [];
      if (sectionIndex >= sections.length - 1 && points.length <= SEGMENTS_PER_CHUNK) return points;
      if (points.length > 1) {
        startIndex += points.length - 1;
        this.addChunk(points, sectionIndex, startIndex);
      } else {
        sectionIndex += 1;
        startIndex = 0;
      }
    }
  }

  private addChunk(points: TrackPoint[], sectionIndex: number, endIndex: number): void {
    const index = this.chunks.length;
    const coordinates = simplifyPath(points, TOLERANCE_M);
    const samples = densifyPath(coordinates, SQUARE_SIZE_M / 10);
    const squareKeys = new Set(samples.map((sample) => this.getSquareKey(sample)));
    const endPoint = points.at(-1);
    const chunk = { id: String(index), coordinates, index, sectionIndex, endIndex, endPoint, squareKeys };
    this.chunks.push(chunk);
    for (const squareKey of squareKeys) {
      const squareChunks = this.chunksBySquare.get(squareKey) ?? [];
      squareChunks.push(chunk);
      this.chunksBySquare.set(squareKey, squareChunks);
    }
  }

  private listNearbyChunks(position: Coordinate): TrailChunk[] {
    const squareKeys = NEIGHBOUR_OFFSETS.flatMap((columnOffset) =>
      NEIGHBOUR_OFFSETS.map((rowOffset) => this.getSquareKey(position, columnOffset, rowOffset)),
    );
    const chunks = squareKeys.flatMap((key) => this.chunksBySquare.get(key)?.slice(-MAX_CHUNK_COUNT) ?? []);
    return [...new Set(chunks)].sort((a, b) => a.index - b.index).slice(-MAX_CHUNK_COUNT);
  }

  private getSquareKey(coordinate: Coordinate, columnOffset = 0, rowOffset = 0): string {
    const { x, y } = projectCoordinate(this.gridOrigin, coordinate);
    return `${Math.floor(x / SQUARE_SIZE_M) + columnOffset}/${Math.floor(y / SQUARE_SIZE_M) + rowOffset}`;
  }
}
