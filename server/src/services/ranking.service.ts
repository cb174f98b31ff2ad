import type { PoolClient } from "pg";
import { removeSharedCells } from "../repositories/heatMap.repository";
import {
  claimCells,
  deleteRideCells,
  reassignCells,
  updateCellCounts,
} from "../repositories/hexCell.repository";
import { ensureLeaderboards, rebuildEntries } from "../repositories/leaderboardEntry.repository";
import { lockProfile } from "../repositories/profile.repository";
import { deleteRideRow } from "../repositories/ride.repository";
import { lockSeasons } from "../repositories/season.repository";

interface RideKey {
  id: string;
  ownerId: string;
}

/** The first call of a transaction that changes a rider's cells or leaderboard entries. */
export async function lockRiderRankings(client: PoolClient, profileId: string): Promise<void> {
  await lockProfile(client, profileId);
  await lockSeasons(client);
}

/** Counts a ride that has just been verified. A later ride that was uploaded first can lose cells to it. */
export async function addRideToRankings(client: PoolClient, ride: RideKey, cellIds: string[]): Promise<void> {
  const changedRideIds = [ride.id, ...(await claimCells(client, ride.id, cellIds))];
  await updateCellCounts(client, ride.ownerId, changedRideIds);
  await rebuildEntries(client, ride.ownerId, await ensureLeaderboards(client, changedRideIds));
}

/** Deletes a ride and leaves cells, leaderboard entries and the heat map as if it had never been uploaded. */
export async function deleteRideAndUpdateRankings(client: PoolClient, ride: RideKey): Promise<void> {
  const successorRideIds = await reassignCells(client, ride.ownerId, ride.id);
  const leaderboardIds = await ensureLeaderboards(client, [ride.id, ...successorRideIds]);
  await removeSharedCells(client, ride.id);
  await deleteRideRow(client, ride.id);
  await updateCellCounts(client, ride.ownerId, successorRideIds);
  await rebuildEntries(client, ride.ownerId, leaderboardIds);
}

/** Takes a ride's cells back before it is measured again. */
export async function releaseRideCells(client: PoolClient, ride: RideKey): Promise<void> {
  const changedRideIds = [ride.id, ...(await reassignCells(client, ride.ownerId, ride.id))];
  await removeSharedCells(client, ride.id);
  await deleteRideCells(client, ride.id);
  await updateCellCounts(client, ride.ownerId, changedRideIds);
  await rebuildEntries(client, ride.ownerId, await ensureLeaderboards(client, changedRideIds));
}
