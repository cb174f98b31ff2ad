// SCAFFOLD(activity)
import type { Queryable } from "../db/database";
/** Awards the ride badges that the rider has reached. Called in the verification transaction. */
export async function awardRideBadges(_db: Queryable, _profileId: string): Promise<void> {}
