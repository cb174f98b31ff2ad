-- Up Migration

ALTER TABLE rides
  ADD COLUMN excluded_ranges jsonb NOT NULL DEFAULT '[]',
  ADD COLUMN title text CHECK (title <> ''),
  ADD COLUMN is_hidden_from_others boolean NOT NULL DEFAULT false,
  -- Why a verified ride is on no board.
  ADD COLUMN unranked_reason text,
  -- The season that had closed before the ride's upload was complete. The ride is not on its boards.
  ADD COLUMN missed_season_id uuid;

CREATE FUNCTION find_closed_season_id(ride_started_at timestamptz, instant timestamptz) RETURNS uuid
LANGUAGE sql STABLE AS $$
  SELECT id FROM seasons
  WHERE starts_at <= ride_started_at AND ride_started_at < ends_at AND ends_at + interval '72 hours' <= instant
$$;

CREATE OR REPLACE VIEW ride_leaderboard_values AS
SELECT
  rides.id AS ride_id, rides.owner_id, periods.period, periods.period_key, scopes.scope, scopes.scope_key,
  rides.distance_m, rides.new_cell_count,
  CASE WHEN rides.is_top_speed_ranked THEN rides.top_speed_kmh ELSE 0 END AS top_speed_kmh,
  rides.started_at
FROM rides
CROSS JOIN LATERAL list_period_keys(rides.local_date, rides.started_at) AS periods
CROSS JOIN LATERAL (
  VALUES ('world', ''), ('city', rides.city_id::text), ('country', rides.country_code), ('model', rides.model_id::text)
) AS scopes (scope, scope_key)
WHERE rides.status = 'verified' AND rides.unranked_reason IS NULL
  AND periods.period_key IS DISTINCT FROM rides.missed_season_id::text;
