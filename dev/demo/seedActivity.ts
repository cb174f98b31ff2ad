import { ACTIVITY_KINDS } from "@kickwatt/core/schemas/activity";
import type { Dependencies } from "@kickwatt/server/composition/dependencies";
import { listActivity, markActivityRead } from "@kickwatt/server/services/activity.service";
import type { SeededRider } from "./seedRiders";

const UNREAD_ITEM_COUNT = 2;

/** Each rider's value for each badge code, after every ride and every volt. */
const SELECT_RUNNING_VALUES = `
  WITH dated_rides AS (
    SELECT *, local_date - (dense_rank() OVER (PARTITION BY owner_id ORDER BY local_date))::integer AS run_key
    FROM rides WHERE status = 'verified'
  ), ride_totals AS (
    SELECT owner_id, ended_at, jsonb_build_object(
      'distance', sum(distance_m) OVER history,
      'rides', count(*) OVER history,
      'longestRide', distance_m,
      'hexagons', sum(new_cell_count) OVER history,
      'climb', sum(elev_gain_m) OVER history,
      'streak', dense_rank() OVER (PARTITION BY owner_id, run_key ORDER BY local_date)
    ) AS values_by_code
    FROM dated_rides WINDOW history AS (PARTITION BY owner_id ORDER BY started_at)
  )
  SELECT owner_id AS profile_id, ended_at AS reached_at, key AS code, value::numeric
  FROM ride_totals, jsonb_each(values_by_code)
  UNION ALL
  SELECT giver_id, created_at, 'voltsGiven', count(*) OVER (PARTITION BY giver_id ORDER BY created_at)
  FROM volt_notifications
  UNION ALL
  SELECT owner_id, created_at, 'voltsReceived', count(*) OVER (PARTITION BY owner_id ORDER BY created_at)
  FROM volt_notifications`;

async function backdateVoltNotifications({ pool }: Dependencies): Promise<void> {
  await pool.query(
    `UPDATE volt_notifications SET created_at = volts.created_at
     FROM volts WHERE volts.ride_id = volt_notifications.ride_id AND volts.profile_id = giver_id`,
  );
}

/** Dates each badge by the ride or the volt that earned it, and marks it celebrated. */
async function backdateBadges({ pool }: Dependencies): Promise<void> {
  await pool.query(
    `WITH running_values AS MATERIALIZED (${SELECT_RUNNING_VALUES})
     UPDATE profile_badges SET is_celebrated = true, earned_at = least(earned_at, (
       SELECT min(reached_at) FROM running_values JOIN badges USING (code)
       WHERE badges.id = badge_id AND running_values.profile_id = profile_badges.profile_id AND value >= threshold
     ))`,
  );
}

/** Runs after every other step. Each rider keeps UNREAD_ITEM_COUNT unread items. */
export async function seedActivity(dependencies: Dependencies, riders: SeededRider[]): Promise<void> {
  await backdateVoltNotifications(dependencies);
  await backdateBadges(dependencies);
  for (const rider of riders) {
    const { items } = await listActivity(dependencies, rider, {
      kinds: [...ACTIVITY_KINDS],
      limit: UNREAD_ITEM_COUNT + 1,
    });
    const latestReadItem = items[UNREAD_ITEM_COUNT];
    if (latestReadItem) await markActivityRead(dependencies, rider, latestReadItem.occurredAt);
  }
}
