import type {
  AcceptFollowerRequest,
  FollowDirection,
  FollowListQuery,
  FollowPage,
  FollowResponse,
} from "@kickwatt/core/schemas/follow";
import type { Dependencies } from "../composition/dependencies";
import { requireFound } from "../http/ApiError";
import { createPage, decodeCursor, timeKeysetSchema } from "../http/pagination";
import {
  approveFollow,
  countFollows,
  deleteFollow,
  findFollows,
  upsertFollow,
} from "../repositories/follow.repository";
import { findProfile, updateProfileFields } from "../repositories/profile.repository";
import type { Viewer } from "../repositories/session.repository";
import { runPairTransaction } from "./riderPair";

/** Follows a public rider and sends any other a request. A blocked pair gets not_found. */
export function followRider(
  { pool }: Dependencies,
  viewer: Viewer,
  followeeId: string,
): Promise<FollowResponse> {
  return runPairTransaction(pool, viewer, followeeId, async (client) =>
    requireFound(await upsertFollow(client, { followerId: viewer.id, followeeId }), `profile ${followeeId}`),
  );
}

/** Ends a follow or cancels a request. */
export function unfollowRider({ pool }: Dependencies, viewer: Viewer, followeeId: string): Promise<void> {
  return deleteFollow(pool, { followerId: viewer.id, followeeId });
}

export function acceptFollower(
  { pool }: Dependencies,
  viewer: Viewer,
  followerId: string,
  { shouldShareRides }: AcceptFollowerRequest,
): Promise<FollowResponse> {
  return runPairTransaction(pool, viewer, followerId, async (client) => {
    const follow = requireFound(
      await approveFollow(client, { followerId, followeeId: viewer.id }),
      `follow request of ${followerId}`,
    );
    if (shouldShareRides && (await findProfile(client, viewer.id))?.visibility === "private") {
      await updateProfileFields(client, viewer.id, { visibility: "followers" });
    }
    return follow;
  });
}

/** Declines a request or removes a follower. */
export function removeFollower({ pool }: Dependencies, viewer: Viewer, followerId: string): Promise<void> {
  return deleteFollow(pool, { followerId, followeeId: viewer.id });
}

/** A rider's lists go to nobody else: they would disclose whom a private rider follows. */
export async function listFollows(
  { pool }: Dependencies,
  viewer: Viewer,
  direction: FollowDirection,
  { state, cursor, limit }: FollowListQuery,
): Promise<FollowPage> {
  const after = decodeCursor(timeKeysetSchema, cursor);
  const follows = await findFollows(pool, viewer.id, { direction, state, after, limit: limit + 1 });
  return {
    ...createPage(follows, limit, (follow) => ({ time: follow.createdAt, id: follow.id })),
    totalCount: await countFollows(pool, viewer.id, { direction, state }),
  };
}
