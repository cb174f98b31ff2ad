import { listHeatParents } from "@kickwatt/core/territory/heatMap";
import type { Dependencies } from "../composition/dependencies";
import { acquireAdvisoryLock, runTransaction } from "../db/database";
import { applyHeatCellChanges, refreshHeatParents } from "../repositories/heatMap.repository";
import {
  applyEntryChanges,
  deleteLeaderboard,
  deleteLeaderboardEntries,
  findObsoleteLeaderboardIds,
} from "../repositories/leaderboardEntry.repository";

// The only writers of the rows that riders share. Their lock orders the workers, and no request or verification takes it.

/** Moves the changes that riders' transactions appended into the rank histograms and the heat map. */
export function applySharedCountChanges({ pool }: Dependencies): Promise<void> {
  return runTransaction(pool, async (client) => {
    await acquireAdvisoryLock(client, "shared_counts");
    await applyEntryChanges(client);
    await refreshHeatParents(client, listHeatParents(await applyHeatCellChanges(client)));
  });
}

/** Deletes the boards that no rider can request any more. */
export async function purgeLeaderboards({ pool }: Dependencies, shutdownSignal?: AbortSignal): Promise<void> {
  for (const leaderboardId of await findObsoleteLeaderboardIds(pool)) {
    if (shutdownSignal?.aborted) return;
    // The entries are most of the work, and need no lock.
    await deleteLeaderboardEntries(pool, leaderboardId);
    await runTransaction(pool, async (client) => {
      await acquireAdvisoryLock(client, "shared_counts");
      await deleteLeaderboard(client, leaderboardId);
    });
  }
}
