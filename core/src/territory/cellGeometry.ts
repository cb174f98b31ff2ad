import type { Coordinate } from "../geo/coordinates";
import { encodePolyline } from "../geo/paths";
import { h3 } from "./h3";

/** The outline of one cell or of several adjacent cells. id changes with the geometry. */
export interface CellShape {
  id: string;
  coordinates: Coordinate[];
  holes: Coordinate[][];
}

/** Cell sizes vary across the globe, and a cell's descendants extend slightly beyond its boundary. */
const MAX_RADIUS_FACTOR = 1.3;

/** An upper bound of the distance from a cell's centre to any point of the cell or its descendants. */
export function getMaxCellRadiusM(resolution: number): number {
  return h3.getHexagonEdgeLengthAvg(resolution, "m") * MAX_RADIUS_FACTOR;
}

export function getCellCentre(cellId: string): Coordinate {
  const [lat, lon] = h3.cellToLatLng(cellId);
  return { lat, lon };
}

function convertRing(ring: [number, number][]): Coordinate[] {
  return ring.map(([lat, lon]) => ({ lat, lon }));
}

export function createCellShape(cellId: string): CellShape {
  return { id: cellId, coordinates: convertRing(h3.cellToBoundary(cellId)), holes: [] };
}

/** Returns one shape for each connected group. cellIds must be distinct and of one resolution. */
export function mergeCells(cellIds: string[]): CellShape[] {
  return h3.cellsToMultiPolygon(cellIds).map((polygon) => {
    const rings = polygon.map(convertRing);
    const [coordinates = [], ...holes] = rings;
    return { id: encodePolyline(rings.flat()), coordinates, holes };
  });
}
