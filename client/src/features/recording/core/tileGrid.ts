export const TILE_HEIGHT = 92;
export const TILE_GAP = 12;
/** The grid has this many rows and columns. */
const GRID_SIZE = 2;

/** Of a tile's top left corner, in points from that of the grid. */
export interface TilePosition {
  x: number;
  y: number;
}

export function getSlotPosition(index: number, tileWidth: number): TilePosition {
  return {
    x: (index % GRID_SIZE) * (tileWidth + TILE_GAP),
    y: Math.floor(index / GRID_SIZE) * (TILE_HEIGHT + TILE_GAP),
  };
}

export function findNearestSlot({ x, y }: TilePosition, tileWidth: number): number {
  "worklet";
  const columnIndex = x > (tileWidth + TILE_GAP) / 2 ? 1 : 0;
  const rowIndex = y > (TILE_HEIGHT + TILE_GAP) / 2 ? 1 : 0;
  return rowIndex * GRID_SIZE + columnIndex;
}
