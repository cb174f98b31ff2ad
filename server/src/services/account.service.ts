import type { Dependencies } from "../composition/dependencies";
import { runTransaction } from "../db/database";
import { deleteAccountRecords } from "../repositories/account.repository";
import type { Viewer } from "../repositories/session.repository";
import { lockRiderRankings } from "./ranking.service";

/** Waits for a verification that is running for this rider. Before onboarding there is no profile row to lock. */
export function deleteAccount({ pool }: Dependencies, viewer: Viewer): Promise<void> {
  return runTransaction(pool, async (client) => {
    await lockRiderRankings(client, viewer.id);
    await deleteAccountRecords(client, viewer.id);
  });
}
