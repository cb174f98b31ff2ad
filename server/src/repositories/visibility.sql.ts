import { HISTORY_DAYS } from "@kickwatt/core/entitlement/proFeatures";

// The predicates that decide who sees what. A query that embeds one binds the viewer's id to $1,
// aliases the viewed profile as "owner" and, for the ride predicates, the ride as "rides".

/** The viewer has blocked the profile that idColumn names, or was blocked by it. */
export function buildIsBlocked(idColumn: string): string {
  return `(
    EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = ${idColumn})
    OR EXISTS (SELECT FROM blocks WHERE blocker_id = ${idColumn} AND blocked_id = $1)
  )`;
}

export const IS_BLOCKED = buildIsBlocked("owner.id");

const SELECT_ACCEPTED_FOLLOW = `SELECT FROM follows WHERE follower_id = $1 AND followee_id = owner.id AND state = 'accepted'`;

export const CAN_VIEW_PROFILE = `(
  owner.id = $1 OR (
    (owner.visibility = 'public' OR (owner.visibility = 'followers' AND EXISTS (${SELECT_ACCEPTED_FOLLOW})))
    AND NOT ${IS_BLOCKED}
  )
)`;

export const CAN_VIEW_RIDE = `((owner.id = $1 OR rides.status = 'verified') AND ${CAN_VIEW_PROFILE})`;

/** Applies on top of CAN_VIEW_RIDE: the owner accepted the viewer's request, or follows the viewer back. */
export const CAN_VIEW_ROUTE = `(
  owner.id = $1 OR EXISTS (
    ${SELECT_ACCEPTED_FOLLOW} AND (
      is_approved OR EXISTS (SELECT FROM follows WHERE follower_id = owner.id AND followee_id = $1 AND state = 'accepted')
    )
  )
)`;

/** The earliest started_at that lists and feeds show of the owner's rides. */
export const HISTORY_START = `(now() - make_interval(days =>
  CASE WHEN EXISTS (SELECT FROM pro_profiles WHERE profile_id = owner.id) THEN ${HISTORY_DAYS.pro} ELSE ${HISTORY_DAYS.free} END
))`;

/** The viewer's follow of the profile that idColumn names, as a FollowState. */
export function buildFollowState(idColumn: string): string {
  return `coalesce((SELECT state FROM follows WHERE follower_id = $1 AND followee_id = ${idColumn}), 'none')`;
}

/** The columns of a RiderSummary. */
export const RIDER_SUMMARY_COLUMNS = `owner.id, owner.handle, ${buildFollowState("owner.id")} AS "followState",
  coalesce((SELECT state FROM follows WHERE follower_id = owner.id AND followee_id = $1), 'none') AS "followerState"`;
