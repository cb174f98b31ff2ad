import { h3 } from "./h3";

const FINEST_RESOLUTION = 15;

interface CellGroup {
  ancestorId: string;
  cellIds: string[];
}

/**
 * Groups cellIds by their ancestor at resolution, with one H3 call for each group instead of one for each cell.
 *
 * After its first two characters, an H3 id holds the base cell and then one octal digit for each resolution, 52 bits
 * in all. Cells share an ancestor when those bits agree up to its resolution. For example, 891f1d48947ffff and
 * 891f1d48943ffff differ in their ninth digit only, so both belong to 881f1d4895fffff at resolution 8.
 */
export function groupByAncestor(cellIds: readonly string[], resolution: number): CellGroup[] {
  const divisor = 8 ** (FINEST_RESOLUTION - resolution);
  const groupsByPrefix = new Map<number, CellGroup>();
  for (const cellId of cellIds) {
    const prefix = Math.floor(parseInt(cellId.slice(2), 16) / divisor);
    const group = groupsByPrefix.get(prefix);
    if (group) group.cellIds.push(cellId);
    else groupsByPrefix.set(prefix, { ancestorId: h3.cellToParent(cellId, resolution), cellIds: [cellId] });
  }
  return [...groupsByPrefix.values()];
}
