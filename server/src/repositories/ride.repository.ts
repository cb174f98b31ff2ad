import type { Ride } from "@kickwatt/core/schemas/ride";
import { queryOptionalRow, queryPageRows, queryRows, type Queryable } from "../db/database";
import type { TimeKeyset } from "../http/pagination";
import { RIDE_HIGHLIGHTS } from "./highlight.repository";
import { buildIsBlockedByViewer, CAN_VIEW_RIDE, CAN_VIEW_ROUTE, HISTORY_START } from "./visibility.sql";

/** Selects the rides that viewer $1 may see, as Ride objects. Append further conditions with AND. */
const SELECT_VISIBLE_RIDES = `
  SELECT rides.id, owner.id AS "ownerId", owner.handle AS "ownerHandle", scooter_id AS "scooterId",
    (
      SELECT brand || ' ' || model FROM scooter_models
      WHERE id = coalesce(rides.model_id, (SELECT model_id FROM scooters WHERE id = rides.scooter_id))
    ) AS "scooterModelName",
    started_at AS "startedAt", ended_at AS "endedAt", status, reject_reason AS "rejectReason",
    distance_m AS "distanceM", moving_seconds AS "movingSeconds", top_speed_kmh AS "topSpeedKmh",
    avg_speed_kmh AS "avgSpeedKmh", elev_gain_m AS "elevGainM", is_top_speed_ranked AS "isTopSpeedRanked",
    new_cell_count AS "newCellCount", weather, false AS deleted, title, is_hidden_from_others AS "isHiddenFromOthers",
    (SELECT name FROM cities WHERE id = rides.city_id) AS city,
    CASE WHEN owner.id = $1 THEN excluded_ranges ELSE '[]' END AS "excludedRanges",
    unranked_reason AS "unrankedReason", missed_season_id IS NULL AS "isSeasonRanked",
    find_closed_season_id(started_at, now()) IS NOT NULL AS "isSeasonClosed",
    ${RIDE_HIGHLIGHTS} AS highlights,
    CASE WHEN route.is_visible THEN trimmed_polyline END AS "trimmedPolyline",
    NOT route.is_visible AS "isRouteHidden",
    (SELECT count(*) FROM volts WHERE ride_id = rides.id) AS "voltCount",
    EXISTS (SELECT FROM volts WHERE ride_id = rides.id AND profile_id = $1) AS "hasVolted",
    ARRAY(
      SELECT json_build_object('id', giver.id, 'handle', giver.handle)
      FROM volts JOIN profiles AS giver ON giver.id = volts.profile_id
      WHERE ride_id = rides.id AND giver.id <> $1 AND NOT ${buildIsBlockedByViewer("giver.id")}
      ORDER BY volts.created_at DESC, volts.profile_id DESC LIMIT 3
    ) AS "recentVoltGivers"
  FROM rides
  JOIN profiles AS owner ON owner.id = rides.owner_id
  CROSS JOIN LATERAL (SELECT ${CAN_VIEW_ROUTE} AS is_visible) AS route
  WHERE ${CAN_VIEW_RIDE}`;

export function findVisibleRide(db: Queryable, viewerId: string, rideId: string): Promise<Ride | null> {
  return queryOptionalRow(db, `${SELECT_VISIBLE_RIDES} AND rides.id = $2`, [viewerId, rideId]);
}

/** Newest first. An invisible ride is left out. */
export function findVisibleRidesByIds(db: Queryable, viewerId: string, rideIds: string[]): Promise<Ride[]> {
  return queryRows(
    db,
    `${SELECT_VISIBLE_RIDES} AND rides.id = ANY($2) ORDER BY started_at DESC, rides.id DESC`,
    [viewerId, rideIds],
  );
}

export async function findVisibleRideOwnerId(
  db: Queryable,
  viewerId: string,
  rideId: string,
): Promise<string | null> {
  const owner = await queryOptionalRow<{ id: string }>(
    db,
    `SELECT owner.id FROM rides JOIN profiles AS owner ON owner.id = rides.owner_id
     WHERE rides.id = $2 AND ${CAN_VIEW_RIDE}`,
    [viewerId, rideId],
  );
  return owner?.id ?? null;
}

interface RideListQuery {
  viewerId: string;
  ownerId: string;
  after: TimeKeyset | null;
  limit: number;
}

/** One rider's rides inside the history window, and any that await upload, newest first. */
export function findVisibleRidesByOwner(
  db: Queryable,
  { viewerId, ownerId, after, limit }: RideListQuery,
): Promise<Ride[]> {
  return queryPageRows(
    db,
    `${SELECT_VISIBLE_RIDES} AND rides.owner_id = $2
       AND (started_at >= ${HISTORY_START} OR status = 'uploading')
       AND ($3::timestamptz IS NULL OR (started_at, rides.id) < ($3, $4::uuid))
     ORDER BY started_at DESC, rides.id DESC LIMIT $5`,
    [viewerId, ownerId, after?.time, after?.id, limit],
  );
}
