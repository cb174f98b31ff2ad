import {
  MAX_NAMED_GIVER_COUNT,
  MAX_UNREAD_EVENT_COUNT,
  type ActivityEvent,
  type BadgeItem,
  type FollowItem,
  type VoltsItem,
} from "@kickwatt/core/schemas/activity";
import { queryRow, queryRows, type Queryable } from "../db/database";
import type { TimeKeyset } from "../http/pagination";
import { buildFollowState, buildLatestRideId } from "./visibility.sql";

// Activity is read from the volts, follows and badges that exist now, so whatever removes one removes its activity.

/** The format of every other timestamp of the API. PostgreSQL's JSON uses the session's time zone. */
function buildTimestampText(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

const OCCURRED_AT_TEXT = buildTimestampText("occurred_at");

const RIDE_FIELDS = `'title', title, 'startedAt', ${buildTimestampText("started_at")}, 'distanceM', distance_m`;

/** A ride's volts are represented by its latest notification. */
const SELECT_VOLTS_ITEMS = `
  SELECT latest.created_at AS occurred_at, latest.ride_id AS id, latest.giver_id, (
    SELECT jsonb_build_object(
      'kind', 'volts',
      ${RIDE_FIELDS},
      'trimmedPolyline', trimmed_polyline,
      'voltCount', (SELECT count(*) FROM volts WHERE ride_id = rides.id),
      'giverHandles', ARRAY(
        SELECT (SELECT handle FROM profiles WHERE id = giver_id) FROM active_volt_notifications
        WHERE ride_id = rides.id
        ORDER BY created_at DESC, giver_id DESC LIMIT ${MAX_NAMED_GIVER_COUNT}
      )
    ) FROM rides WHERE rides.id = latest.ride_id
  ) AS fields
  FROM rides AS own_rides
  CROSS JOIN LATERAL (
    SELECT created_at, ride_id, giver_id FROM active_volt_notifications
    WHERE ride_id = own_rides.id ORDER BY created_at DESC LIMIT 1
  ) AS latest
  WHERE own_rides.owner_id = $1`;

/** One query for each kind, because an index of follows is ordered by time only within a direction and a state. */
const FOLLOW_SOURCES: { kind: FollowItem["kind"]; riderColumn: string; condition: string }[] = [
  { kind: "followRequest", riderColumn: "follower_id", condition: "followee_id = $1 AND state = 'pending'" },
  { kind: "newFollower", riderColumn: "follower_id", condition: "followee_id = $1 AND state = 'accepted'" },
  {
    kind: "followAccepted",
    riderColumn: "followee_id",
    condition: "follower_id = $1 AND state = 'accepted' AND was_requested",
  },
];

const SELECT_FOLLOW_ITEMS_BY_KIND = FOLLOW_SOURCES.map(
  ({ kind, riderColumn, condition }) => `
  SELECT created_at AS occurred_at, ${riderColumn} AS id, NULL::uuid AS giver_id, (
    SELECT jsonb_build_object('kind', '${kind}', 'handle', handle, 'followState', ${buildFollowState("rider.id")})
    FROM profiles AS rider WHERE rider.id = follows.${riderColumn}
  ) AS fields
  FROM follows WHERE ${condition}`,
);

/** A follower whom the viewer accepted or approved is no event. */
const SELECT_FOLLOW_EVENTS = FOLLOW_SOURCES.map(
  ({ kind, riderColumn, condition }) => `(
    SELECT created_at,
      jsonb_build_object('kind', '${kind}', 'handle', (SELECT handle FROM profiles WHERE id = ${riderColumn}))
    FROM follows
    WHERE ${condition} AND created_at > $2 AND NOT (followee_id = $1 AND (was_requested OR is_approved))
    ORDER BY created_at DESC LIMIT $3
  )`,
).join(" UNION ALL ");

const SELECT_BADGE_ITEMS = `
  SELECT earned_at AS occurred_at, badges.id, NULL::uuid AS giver_id,
    jsonb_build_object('kind', 'badge', 'code', code, 'tier', tier) AS fields
  FROM profile_badges JOIN badges ON badges.id = badge_id WHERE profile_id = $1`;

interface ActivityRow {
  item: Omit<VoltsItem, "latestRide"> | FollowItem | BadgeItem;
  latestRideId: string | null;
}

/** Newest first. */
export function findActivityItems(
  db: Queryable,
  { profileId, after, limit }: { profileId: string; after: TimeKeyset | null; limit: number },
): Promise<ActivityRow[]> {
  const sourcePages = [SELECT_VOLTS_ITEMS, ...SELECT_FOLLOW_ITEMS_BY_KIND, SELECT_BADGE_ITEMS].map(
    (selectItems) => `(
      SELECT * FROM (${selectItems}) AS source_items
      WHERE $2::timestamptz IS NULL OR (occurred_at, id) < ($2, $3::uuid)
      ORDER BY occurred_at DESC, id DESC LIMIT $4
    )`,
  );
  return queryRows(
    db,
    `SELECT fields || jsonb_build_object('id', id, 'occurredAt', ${OCCURRED_AT_TEXT}) AS item,
       ${buildLatestRideId("items.giver_id")} AS "latestRideId"
     FROM (${sourcePages.join(" UNION ALL ")}) AS items
     ORDER BY occurred_at DESC, id DESC LIMIT $4`,
    [profileId, after?.time, after?.id, limit],
  );
}

/** Newest first. */
export async function findEventsAfter(
  db: Queryable,
  profileId: string,
  timestamp: string,
): Promise<ActivityEvent[]> {
  const rows = await queryRows<{ event: ActivityEvent }>(
    db,
    `SELECT fields || jsonb_build_object('occurredAt', ${OCCURRED_AT_TEXT}) AS event
     FROM (
       (
         SELECT created_at AS occurred_at, (
           SELECT jsonb_build_object(
             'kind', 'volt', 'handle', (SELECT handle FROM profiles WHERE id = giver_id), 'rideId', ride_id, ${RIDE_FIELDS}
           ) FROM rides WHERE rides.id = ride_id
         ) AS fields
         FROM active_volt_notifications WHERE owner_id = $1 AND created_at > $2
         ORDER BY created_at DESC LIMIT $3
       ) UNION ALL ${SELECT_FOLLOW_EVENTS} UNION ALL (
         SELECT earned_at, jsonb_build_object('kind', 'badge')
         FROM profile_badges WHERE profile_id = $1 AND earned_at > $2
       )
     ) AS events
     ORDER BY occurred_at DESC LIMIT $3`,
    [profileId, timestamp, MAX_UNREAD_EVENT_COUNT],
  );
  return rows.map(({ event }) => event);
}

/** The Unix epoch for a rider who has read nothing. */
export async function getReadUntil(db: Queryable, profileId: string): Promise<string> {
  const { readUntil } = await queryRow<{ readUntil: string }>(
    db,
    `SELECT coalesce((SELECT read_until FROM activity_read_markers WHERE profile_id = $1), 'epoch') AS "readUntil"`,
    [profileId],
  );
  return readUntil;
}

/** The marker moves neither backwards nor into the future. */
export async function advanceReadMarker(db: Queryable, profileId: string, readUntil: Date): Promise<void> {
  await db.query(
    `INSERT INTO activity_read_markers AS marker (profile_id, read_until) VALUES ($1, least($2, now()))
     ON CONFLICT (profile_id) DO UPDATE SET read_until = greatest(marker.read_until, excluded.read_until)`,
    [profileId, readUntil],
  );
}

export interface NewVolt {
  rideId: string;
  ownerId: string;
  giverId: string;
}

export async function insertVoltNotification(
  db: Queryable,
  { rideId, ownerId, giverId }: NewVolt,
): Promise<void> {
  await db.query(
    "INSERT INTO volt_notifications (ride_id, owner_id, giver_id) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING",
    [rideId, ownerId, giverId],
  );
}
