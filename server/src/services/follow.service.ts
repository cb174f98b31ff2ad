import type {
  AcceptFollowerRequest,
  FollowDirection,
  FollowListQuery,
  FollowPage,
  FollowResponse,
} from "@kickwatt/core/schemas/follow";
import type { Visibility } from "@kickwatt/core/schemas/profile";
import type { Pool, PoolClient } from "pg";
import type { Dependencies } from "../composition/dependencies";
import { runTransaction } from "../db/database";
import { requireFound } from "../http/ApiError";
import { createPage, decodeCursor, timeKeysetSchema } from "../http/pagination";
import {
  acceptRequests,
  approveFollow,
  countFollows,
  deleteFollow,
  deleteRequest,
  findFollows,
  insertFollow,
  revertUntrustedFollows,
  type FollowKey,
} from "../repositories/follow.repository";
import { findProfile, updateProfileFields } from "../repositories/profile.repository";
import { findRider, lockProfilePair } from "../repositories/rider.repository";
import type { Viewer } from "../repositories/session.repository";
import { applyVisibilityToHeatMap } from "../repositories/sharedCell.repository";
import { runPairTransaction } from "./riderPair";

/** Follows a public rider and sends any other a request. Throws not_found for a rider whom the viewer has blocked. */
export function followRider(
  { pool }: Dependencies,
  viewer: Viewer,
  followeeId: string,
): Promise<FollowResponse> {
  return runPairTransaction(pool, viewer, followeeId, async (client) => {
    await insertFollow(client, { followerId: viewer.id, followeeId });
    const rider = await findRider(client, viewer.id, followeeId);
    const { followState } = requireFound(rider?.isBlocked ? null : rider, `profile ${followeeId}`);
    return { followState };
  });
}

/** The follow in the other direction becomes a request if only this one made it trusted. */
function endFollow(pool: Pool, { followerId, followeeId }: FollowKey): Promise<void> {
  return runTransaction(pool, async (client) => {
    await lockProfilePair(client, followerId, followeeId);
    await deleteFollow(client, { followerId, followeeId });
    await revertUntrustedFollows(client, { followerId: followeeId, followeeId: followerId });
  });
}

/** Ends a follow or cancels a request. */
export function unfollowRider({ pool }: Dependencies, viewer: Viewer, followeeId: string): Promise<void> {
  return endFollow(pool, { followerId: viewer.id, followeeId });
}

/** Accepts a request, or approves a follower whom a public profile accepted automatically. */
export function acceptFollower(
  { pool }: Dependencies,
  viewer: Viewer,
  followerId: string,
  { shouldShareRides }: AcceptFollowerRequest,
): Promise<FollowResponse> {
  return runPairTransaction(pool, viewer, followerId, async (client) => {
    const followKey = { followerId, followeeId: viewer.id };
    await acceptRequests(client, followKey);
    const follow = requireFound(await approveFollow(client, followKey), `follow request of ${followerId}`);
    if (shouldShareRides && (await findProfile(client, viewer.id))?.visibility === "private") {
      await applyVisibilityToHeatMap(client, viewer.id, "followers");
      await updateProfileFields(client, viewer.id, { visibility: "followers" });
    }
    return follow;
  });
}

/** Keeps a follower whose request was accepted meanwhile. Returns the state of that rider's follow. */
export function declineRequest(
  { pool }: Dependencies,
  viewer: Viewer,
  followerId: string,
): Promise<FollowResponse> {
  return runPairTransaction(pool, viewer, followerId, async (client) => {
    await deleteRequest(client, { followerId, followeeId: viewer.id }, "pending");
    return { followState: (await findRider(client, viewer.id, followerId))?.followerState ?? "none" };
  });
}

/** Removes a follower, or that rider's request. */
export function removeFollower({ pool }: Dependencies, viewer: Viewer, followerId: string): Promise<void> {
  return endFollow(pool, { followerId, followeeId: viewer.id });
}

/**
 * A public profile has no requests, and any other has only trusted followers.
 * Call it in the transaction that updated, and so locked, the profile.
 */
export function applyVisibilityToFollowers(
  client: PoolClient,
  followeeId: string,
  visibility: Visibility,
): Promise<void> {
  return visibility === "public"
    ? acceptRequests(client, { followeeId })
    : revertUntrustedFollows(client, { followeeId });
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
