import { HISTORY_DAYS } from "@kickwatt/core/entitlement/proFeatures";

// The predicates that decide who sees what. A query that embeds one binds the viewer's id to $1,
// aliases the viewed profile as "owner" and, for the ride predicates, the ride as "rides".

/**
 * Leaves the profile that idColumn names out of the viewer's searches, boards and lists of givers. A block in the
 * other direction does not: to a blocked rider, the blocker is indistinguishable from a private rider.
 */
export function buildIsBlockedByViewer(idColumn: string): string {
  return `EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = ${idColumn})`;
}

export const IS_BLOCKED_BY_VIEWER = buildIsBlockedByViewer("owner.id");

export const HAS_BLOCKED_VIEWER =
  "EXISTS (SELECT FROM blocks WHERE blocker_id = owner.id AND blocked_id = $1)";

export const IS_BLOCKED = `(${IS_BLOCKED_BY_VIEWER} OR ${HAS_BLOCKED_VIEWER})`;

/** The viewer follows the owner, who approved that or follows back. */
const IS_TRUSTED_FOLLOWER = `EXISTS (
  SELECT FROM follows WHERE follower_id = $1 AND followee_id = owner.id AND state = 'accepted' AND (
    is_approved OR EXISTS (SELECT FROM follows WHERE follower_id = owner.id AND followee_id = $1 AND state = 'accepted')
  )
)`;

export const CAN_VIEW_PROFILE = `(
  owner.id = $1 OR (
    (owner.visibility = 'public' OR (owner.visibility = 'followers' AND ${IS_TRUSTED_FOLLOWER})) AND NOT ${IS_BLOCKED}
  )
)`;

/** The ride is shown to whoever may see its owner's profile. */
export const IS_SHARED_RIDE = "(rides.status = 'verified' AND NOT rides.is_hidden_from_others)";

export const CAN_VIEW_RIDE = `((owner.id = $1 OR ${IS_SHARED_RIDE}) AND ${CAN_VIEW_PROFILE})`;

/** Applies on top of CAN_VIEW_RIDE. */
export const CAN_VIEW_ROUTE = `(owner.id = $1 OR ${IS_TRUSTED_FOLLOWER})`;

/** The earliest started_at that lists and feeds show of the owner's rides. */
export const HISTORY_START = `(now() - make_interval(days =>
  CASE WHEN EXISTS (SELECT FROM pro_profiles WHERE profile_id = owner.id) THEN ${HISTORY_DAYS.pro} ELSE ${HISTORY_DAYS.free} END
))`;

/** The ride that "Volt back" goes to: the latest one of the rider that idColumn names which the viewer may see. */
export function buildLatestRideId(idColumn: string): string {
  return `(
    SELECT (
      SELECT rides.id FROM rides
      WHERE rides.owner_id = owner.id AND ${IS_SHARED_RIDE} AND started_at >= ${HISTORY_START}
      ORDER BY started_at DESC, rides.id DESC LIMIT 1
    ) FROM profiles AS owner WHERE owner.id = ${idColumn} AND ${CAN_VIEW_PROFILE}
  )`;
}

/** The viewer's follow of the profile that idColumn names, as a FollowState. */
export function buildFollowState(idColumn: string): string {
  return `coalesce((
    SELECT CASE state WHEN 'ignored' THEN 'pending' ELSE state END FROM follows
    WHERE follower_id = $1 AND followee_id = ${idColumn}
  ), 'none')`;
}

/** The columns of a RiderSummary. */
export const RIDER_SUMMARY_COLUMNS = `owner.id, owner.handle, ${buildFollowState("owner.id")} AS "followState",
  coalesce(
    (SELECT state FROM follows WHERE follower_id = owner.id AND followee_id = $1 AND state <> 'ignored'), 'none'
  ) AS "followerState"`;
