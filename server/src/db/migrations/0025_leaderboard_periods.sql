-- Up Migration

DROP TRIGGER rebuild_season_leaderboards ON seasons;
DROP FUNCTION rebuild_season_leaderboards;
DROP VIEW computed_leaderboard_entries, ride_leaderboard_values;

-- The periods that have boards: every season, and each day, week and month that is current in some time zone or can
-- hold a ride from a phone whose clock is a day ahead. starts_at and ends_at bound the start of the period's rides.
CREATE VIEW leaderboard_periods AS
SELECT DISTINCT period, period_key, daterange(start_time::date, end_time::date) AS local_dates,
  (start_time - interval '1 day') AT TIME ZONE 'UTC' AS starts_at,
  (end_time + interval '1 day') AT TIME ZONE 'UTC' AS ends_at
FROM (SELECT (now() AT TIME ZONE 'UTC')::date + generate_series(-1, 2) AS local_date) AS dates,
  list_period_keys(local_date, NULL),
  LATERAL (SELECT date_trunc(period, local_date::timestamp) AS start_time) AS starts,
  LATERAL (SELECT start_time + ('1 ' || period)::interval AS end_time) AS ends
UNION ALL
SELECT 'season', id::text, '(,)', starts_at, ends_at FROM seasons;

-- What leaderboard_entries must hold. Filtered by profile_id and period_key, it reads only that period's rides.
CREATE VIEW computed_leaderboard_entries AS
SELECT profiles.id AS profile_id, period, period_key, totals.*
FROM profiles, leaderboard_periods, LATERAL (
  -- A grouping set leaves the columns of the other sets null.
  SELECT
    CASE
      WHEN city_id IS NOT NULL THEN 'city'
      WHEN country_code IS NOT NULL THEN 'country'
      WHEN model_id IS NOT NULL THEN 'model'
      ELSE 'world'
    END AS scope,
    concat(city_id, country_code, model_id) AS scope_key,
    sum(new_cell_count)::integer AS new_cell_count,
    count(*)::integer AS ride_count,
    sum(distance_m)::double precision AS distance_m,
    coalesce(max(top_speed_kmh) FILTER (WHERE is_top_speed_ranked), 0) AS top_speed_kmh
  FROM rides
  WHERE owner_id = profiles.id AND status = 'verified' AND unranked_reason IS NULL
    AND started_at >= starts_at AND started_at < ends_at AND local_date <@ local_dates
    AND missed_season_id::text IS DISTINCT FROM period_key
  GROUP BY GROUPING SETS ((), city_id, country_code, model_id)
  HAVING count(*) > 0
) AS totals;

-- The seasons whose entries a worker is rebuilding, in the order of the riders' ids.
CREATE TABLE season_rebuilds (
  season_id uuid PRIMARY KEY REFERENCES seasons ON DELETE CASCADE ON UPDATE CASCADE,
  last_profile_id uuid NOT NULL DEFAULT '00000000-0000-0000-0000-000000000000'
);

-- Curators edit seasons in SQL.
CREATE FUNCTION enqueue_season_rebuild() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO season_rebuilds (season_id) VALUES (NEW.id) ON CONFLICT (season_id) DO UPDATE SET last_profile_id = DEFAULT;
  RETURN NULL;
END;
$$;

CREATE TRIGGER enqueue_season_rebuild AFTER INSERT OR UPDATE OF id, starts_at, ends_at ON seasons
FOR EACH ROW EXECUTE FUNCTION enqueue_season_rebuild();
