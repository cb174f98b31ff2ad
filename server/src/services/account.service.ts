import type { Dependencies } from "../composition/dependencies";
import { acquireAdvisoryLock, runTransaction } from "../db/database";
import { deleteAccountRecords, withdrawRider } from "../repositories/account.repository";
import { lockProfile } from "../repositories/profile.repository";
import type { Viewer } from "../repositories/session.repository";

/** Waits for a verification that is running for this rider. Before onboarding there is no profile row to lock. */
export function deleteAccount({ pool }: Dependencies, viewer: Pick<Viewer, "id">): Promise<void> {
  return runTransaction(pool, async (client) => {
    // The cascades of two friends' deletions would reach their mutual follows and volts in opposite orders.
    await acquireAdvisoryLock(client, "account_deletion");
    await lockProfile(client, viewer.id);
    await withdrawRider(client, viewer.id);
    await deleteAccountRecords(client, viewer.id);
  });
}
