import {
  MAX_NAMED_GIVER_COUNT,
  MAX_UNREAD_EVENT_COUNT,
  type ActivityEvent,
  type ActivityFilter,
  type ActivityKind,
  type BadgeItem,
  type FollowItem,
  type VoltsItem,
} from "@kickwatt/core/schemas/activity";
import { executeStatement, queryPageRows, queryRow, queryRows, type Queryable } from "../db/database";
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

const SELECT_VOLT_EVENTS = `
  SELECT created_at AS occurred_at, (
    SELECT jsonb_build_object(
      'kind', 'volt', 'handle', (SELECT handle FROM profiles WHERE id = giver_id), 'rideId', ride_id, ${RIDE_FIELDS}
    ) FROM rides WHERE rides.id = ride_id
  ) AS fields
  FROM active_volt_notifications WHERE owner_id = $1`;

const SELECT_BADGE_ITEMS = `
  SELECT earned_at AS occurred_at, badges.id, NULL::uuid AS giver_id,
    jsonb_build_object('kind', 'badge', 'code', code, 'tier', tier) AS fields
  FROM profile_badges JOIN badges ON badges.id = badge_id WHERE profile_id = $1`;

const SELECT_BADGE_EVENTS = `
  SELECT earned_at AS occurred_at, jsonb_build_object('kind', 'badge') AS fields
  FROM profile_badges WHERE profile_id = $1`;

/** The queries of one kind for profile $1. Both select occurred_at and fields, and selectItems also id and giver_id. */
interface ActivitySource {
  kind: ActivityKind;
  selectItems: string;
  selectEvents: string;
}

/** Each kind has its own source, because an index of follows is ordered by time only within a direction and a state. */
function createFollowSource(
  kind: FollowItem["kind"],
  riderColumn: string,
  condition: string,
): ActivitySource {
  const selectItems = `
    SELECT created_at AS occurred_at, ${riderColumn} AS id, NULL::uuid AS giver_id, (
      SELECT jsonb_build_object('kind', '${kind}', 'handle', handle, 'followState', ${buildFollowState("rider.id")})
      FROM profiles AS rider WHERE rider.id = follows.${riderColumn}
    ) AS fields
    FROM follows WHERE ${condition}`;
  // A follower whom the viewer accepted or approved is no event.
  const selectEvents = `
    SELECT created_at AS occurred_at,
      jsonb_build_object('kind', '${kind}', 'handle', (SELECT handle FROM profiles WHERE id = ${riderColumn})) AS fields
    FROM follows WHERE ${condition} AND NOT (followee_id = $1 AND (was_requested OR is_approved))`;
  return { kind, selectItems, selectEvents };
}

const SOURCES: ActivitySource[] = [
  { kind: "volts", selectItems: SELECT_VOLTS_ITEMS, selectEvents: SELECT_VOLT_EVENTS },
  createFollowSource("followRequest", "follower_id", "followee_id = $1 AND state = 'pending'"),
  createFollowSource("newFollower", "follower_id", "followee_id = $1 AND state = 'accepted'"),
  createFollowSource(
    "followAccepted",
    "followee_id",
    "follower_id = $1 AND state = 'accepted' AND was_requested",
  ),
  { kind: "badge", selectItems: SELECT_BADGE_ITEMS, selectEvents: SELECT_BADGE_EVENTS },
];

function listSources(kinds: ActivityKind[]): ActivitySource[] {
  return SOURCES.filter((source) => kinds.includes(source.kind));
}

interface ActivityRow {
  item: Omit<VoltsItem, "latestRide"> | FollowItem | BadgeItem;
  latestRideId: string | null;
}

/** Newest first. */
export function findActivityItems(
  db: Queryable,
  {
    profileId,
    kinds,
    after,
    limit,
  }: ActivityFilter & { profileId: string; after: TimeKeyset | null; limit: number },
): Promise<ActivityRow[]> {
  const sourcePages = listSources(kinds).map(
    ({ selectItems }) => `(
      SELECT * FROM (${selectItems}) AS source_items
      WHERE $2::timestamptz IS NULL OR (occurred_at, id) < ($2, $3::uuid)
      ORDER BY occurred_at DESC, id DESC LIMIT $4
    )`,
  );
  return queryPageRows(
    db,
    `SELECT fields || jsonb_build_object('id', id, 'occurredAt', ${OCCURRED_AT_TEXT}) AS item,
       ${buildLatestRideId("items.giver_id")} AS "latestRideId"
     FROM (${sourcePages.join(" UNION ALL ")}) AS items
     ORDER BY occurred_at DESC, id DESC LIMIT $4`,
    [profileId, after?.time, after?.id, limit],
  );
}

/** Newest first. */
export async function findUnreadEvents(
  db: Queryable,
  { profileId, kinds, readUntil }: ActivityFilter & { profileId: string; readUntil: string },
): Promise<ActivityEvent[]> {
  const sourcePages = listSources(kinds).map(
    ({ selectEvents }) => `(
      SELECT * FROM (${selectEvents}) AS source_events WHERE occurred_at > $2 ORDER BY occurred_at DESC LIMIT $3
    )`,
  );
  const rows = await queryRows<{ event: ActivityEvent }>(
    db,
    `SELECT fields || jsonb_build_object('occurredAt', ${OCCURRED_AT_TEXT}) AS event
     FROM (${sourcePages.join(" UNION ALL ")}) AS events
     ORDER BY occurred_at DESC LIMIT $3`,
    [profileId, readUntil, MAX_UNREAD_EVENT_COUNT],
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
  await executeStatement(
    db,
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
  await executeStatement(
    db,
    "INSERT INTO volt_notifications (ride_id, owner_id, giver_id) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING",
    [rideId, ownerId, giverId],
  );
}
