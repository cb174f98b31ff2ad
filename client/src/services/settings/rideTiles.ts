export const RIDE_TILE_KINDS = [
  "distance",
  "elapsedTime",
  "averageSpeed",
  "topSpeed",
  "movingTime",
  "climb",
  "clock",
] as const;
export type RideTileKind = (typeof RIDE_TILE_KINDS)[number];

export const DEFAULT_RIDE_TILES: RideTileKind[] = ["distance", "elapsedTime", "averageSpeed", "topSpeed"];

/** Moves kind to targetIndex and shifts the tiles in between. An index outside the layout is clamped. */
export function moveTile(tiles: RideTileKind[], kind: RideTileKind, targetIndex: number): RideTileKind[] {
  const otherTiles = tiles.filter((tile) => tile !== kind);
  const index = Math.max(0, targetIndex);
  return [...otherTiles.slice(0, index), kind, ...otherTiles.slice(index)];
}

export function replaceTile(
  tiles: RideTileKind[],
  kind: RideTileKind,
  replacement: RideTileKind,
): RideTileKind[] {
  return tiles.map((tile) => (tile === kind ? replacement : tile));
}
