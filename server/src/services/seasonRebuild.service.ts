import type { Dependencies } from "../composition/dependencies";
import { runTransaction } from "../db/database";
import { rebuildEntries } from "../repositories/leaderboardEntry.repository";
import {
  deleteSeasonRebuild,
  lockProfilesAfter,
  lockSeasonRebuild,
  updateSeasonRebuild,
} from "../repositories/seasonRebuild.repository";

/** These riders' writes wait for the step. */
const RIDERS_PER_STEP = 50;

/**
 * Rebuilds the next few riders' entries in a season that a curator added or moved. Returns false when none is waiting.
 * It locks every profile in turn, so it also corrects a ride that was being verified with the season's old dates.
 */
export function advanceSeasonRebuild({ pool }: Dependencies): Promise<boolean> {
  return runTransaction(pool, async (client) => {
    const rebuild = await lockSeasonRebuild(client);
    if (!rebuild) return false;
    const profileIds = await lockProfilesAfter(client, rebuild.lastProfileId, RIDERS_PER_STEP);
    await rebuildEntries(client, profileIds, [rebuild.seasonId]);

    const lastProfileId = profileIds.at(-1);
    if (lastProfileId) await updateSeasonRebuild(client, { ...rebuild, lastProfileId });
    else await deleteSeasonRebuild(client, rebuild.seasonId);
    return true;
  });
}
