import type { AccessCheck, AccessCheckRequest } from "@kickwatt/core/schemas/accessCheck";
import { queryRow, type Queryable } from "../db/database";
import { CAN_VIEW_PROFILE, CAN_VIEW_RIDE, CAN_VIEW_ROUTE } from "./visibility.sql";

export function findRefusedIds(
  db: Queryable,
  viewerId: string,
  { profileIds, rideIds }: AccessCheckRequest,
): Promise<AccessCheck> {
  return queryRow(
    db,
    `WITH visible_rides AS (
       SELECT rides.id, ${CAN_VIEW_ROUTE} AS is_route_visible
       FROM rides JOIN profiles AS owner ON owner.id = rides.owner_id
       WHERE rides.id = ANY($3::uuid[]) AND ${CAN_VIEW_RIDE}
     )
     SELECT
       ARRAY(
         SELECT unnest($2::uuid[]) EXCEPT SELECT id FROM profiles AS owner WHERE id = ANY($2) AND ${CAN_VIEW_PROFILE}
       ) AS "refusedProfileIds",
       ARRAY(SELECT unnest($3) EXCEPT SELECT id FROM visible_rides) AS "refusedRideIds",
       ARRAY(SELECT id FROM visible_rides WHERE NOT is_route_visible) AS "hiddenRouteRideIds"`,
    [viewerId, profileIds, rideIds],
  );
}
