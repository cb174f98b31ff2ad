import type { Dependencies } from "@kickwatt/server/composition/dependencies";
import { acceptFollower, followRider } from "@kickwatt/server/services/follow.service";
import { getSeededRider, type SeededRider } from "./seedRiders";

/** Each follower with the riders whom it follows. Both test logins keep public riders to find and followers to follow back. */
const ACCEPTED_FOLLOWS = {
  sam: ["alex", "mara", "jonas", "ines", "kai", "noor", "yasmin_on_two_wheels", "camille"],
  alex: ["sam", "mara", "jonas", "kai", "theo", "greta", "yasmin_on_two_wheels", "camille"],
  mara: ["sam", "alex", "jonas", "ines", "kai", "luca", "camille"],
  jonas: ["sam", "alex", "mara", "ines", "kai", "theo"],
  ines: ["sam", "alex", "mara", "jonas", "luca", "yasmin_on_two_wheels"],
  kai: ["sam", "alex", "mara", "jonas", "theo", "finn"],
  theo: ["alex", "mara", "jonas", "kai"],
  noor: ["sam", "mara", "ines"],
  luca: ["sam", "alex", "mara", "ines", "camille"],
  emil: ["mara", "luca"],
  yasmin_on_two_wheels: ["sam", "alex", "mara", "ines"],
  finn: ["greta", "kai", "mara"],
  greta: ["alex", "finn"],
  camille: ["mara", "luca"],
};

const PENDING_FOLLOWS = { theo: ["sam"], emil: ["alex"], finn: ["alex"], sam: ["greta"] };

function listRiderPairs(riders: SeededRider[], followeeHandlesByFollower: Record<string, string[]>) {
  return Object.entries(followeeHandlesByFollower).flatMap(([followerHandle, followeeHandles]) =>
    followeeHandles.map((followeeHandle) => ({
      follower: getSeededRider(riders, followerHandle),
      followee: getSeededRider(riders, followeeHandle),
    })),
  );
}

async function backdateFollow(
  { pool }: Dependencies,
  followerId: string,
  followeeId: string,
  ageHours: number,
): Promise<void> {
  await pool.query(
    "UPDATE follows SET created_at = now() - make_interval(hours => $3) WHERE follower_id = $1 AND followee_id = $2",
    [followerId, followeeId, ageHours],
  );
}

/** Requests are hours old, and follows are days to weeks old. */
export async function seedFollows(dependencies: Dependencies, riders: SeededRider[]): Promise<void> {
  for (const [index, { follower, followee }] of listRiderPairs(riders, ACCEPTED_FOLLOWS)
    .reverse()
    .entries()) {
    const { followState } = await followRider(dependencies, follower, followee.id);
    if (followState === "pending") {
      await acceptFollower(dependencies, followee, follower.id, { shouldShareRides: false });
    }
    await backdateFollow(dependencies, follower.id, followee.id, 24 + index * 12);
  }
  for (const [index, { follower, followee }] of listRiderPairs(riders, PENDING_FOLLOWS).entries()) {
    await followRider(dependencies, follower, followee.id);
    await backdateFollow(dependencies, follower.id, followee.id, 1 + index);
  }
}
