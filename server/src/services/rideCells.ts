import type { PoolClient } from "pg";
import type { RideCells } from "../recordings/recordingTasks";
import {
  claimCells,
  rebuildTerritoryRegions,
  releaseCells,
  updateCellCounts,
  upsertRideCells,
} from "../repositories/hexCell.repository";
import type { RideUpload } from "../repositories/rideUpload.repository";

/**
 * Stores the cells that a ride crosses now, and leaves its owner's territory as if it had always crossed them.
 * Returns the ids of the ride and of the later rides that gained or lost a cell. The caller has locked the profile.
 */
export async function replaceRideCells(
  client: PoolClient,
  ride: RideUpload,
  cells: RideCells,
): Promise<string[]> {
  await upsertRideCells(client, ride.id, cells);
  const released = await releaseCells(client, ride, cells.cellIds);
  const claimed = await claimCells(client, ride, cells.cellIds);

  const changedRideIds = [ride.id, ...released.otherRideIds, ...claimed.otherRideIds];
  await updateCellCounts(client, ride.ownerId, changedRideIds);
  await rebuildTerritoryRegions(client, ride.ownerId, [
    ...released.territoryCellIds,
    ...claimed.territoryCellIds,
  ]);
  return changedRideIds;
}
