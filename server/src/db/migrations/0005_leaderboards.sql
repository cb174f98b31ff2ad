-- Up Migration

CREATE TABLE seasons (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL CHECK (name <> ''),
  starts_at timestamptz NOT NULL CHECK (isfinite(starts_at)),
  ends_at timestamptz NOT NULL CHECK (isfinite(ends_at)),
  CONSTRAINT seasons_must_end_after_start CHECK (ends_at > starts_at),
  -- Checked at the end of a statement, so that one UPDATE can move the boundary between two seasons.
  CONSTRAINT seasons_must_not_overlap EXCLUDE USING gist (tstzrange(starts_at, ends_at) WITH &&) DEFERRABLE
);

-- Meteorological seasons in UTC, covering last year to five years ahead. A winter is named for its January.
INSERT INTO seasons (name, starts_at, ends_at)
SELECT
  (ARRAY['Spring', 'Summer', 'Autumn', 'Winter'])[extract(month FROM first_day)::integer / 3]
    || to_char(first_day + interval '1 month', ' YYYY'),
  first_day AT TIME ZONE 'UTC',
  (first_day + interval '3 months') AT TIME ZONE 'UTC'
FROM generate_series(
  date_trunc('year', now() AT TIME ZONE 'UTC') - interval '13 months',
  date_trunc('year', now() AT TIME ZONE 'UTC') + interval '5 years 11 months',
  interval '3 months'
) AS first_day;

-- Gives each combination of four text keys an integer, which keeps the ranking indexes narrow.
CREATE TABLE leaderboards (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  period text NOT NULL CHECK (period IN ('day', 'week', 'month', 'season')),
  period_key text NOT NULL,
  scope text NOT NULL CHECK (scope IN ('city', 'world', 'model', 'country')),
  scope_key text NOT NULL,
  UNIQUE (period, period_key, scope, scope_key)
);

-- One row holds a rider's value for all three metrics. A value of 0 is not on that metric's board.
CREATE TABLE leaderboard_entries (
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  leaderboard_id integer NOT NULL REFERENCES leaderboards ON DELETE CASCADE,
  new_cell_count integer NOT NULL,
  distance_m double precision NOT NULL,
  top_speed_kmh double precision NOT NULL,
  updated_at timestamptz NOT NULL DEFAULT now(),
  ride_count integer NOT NULL,
  PRIMARY KEY (profile_id, leaderboard_id)
)
-- Ranks are counted with index-only scans, which are fast only while the visibility map is current.
-- Starting parallel workers takes longer than such a scan.
WITH (parallel_workers = 0, autovacuum_vacuum_scale_factor = 0.005, autovacuum_vacuum_insert_scale_factor = 0.005);
CREATE INDEX leaderboard_entries_distance_idx ON leaderboard_entries (leaderboard_id, distance_m, profile_id);
CREATE INDEX leaderboard_entries_top_speed_idx ON leaderboard_entries (leaderboard_id, top_speed_kmh, profile_id);
CREATE INDEX leaderboard_entries_explorers_idx ON leaderboard_entries (leaderboard_id, new_cell_count, profile_id);

-- The periods that contain an instant whose date in the rider's city is local_date.
CREATE FUNCTION list_period_keys(local_date date, instant timestamptz)
RETURNS TABLE (period text, period_key text) LANGUAGE sql STABLE AS $$
  SELECT * FROM (
    VALUES
      ('day', to_char(local_date::timestamp, 'YYYY-MM-DD')),
      ('week', to_char(local_date::timestamp, 'IYYY-"W"IW')),
      ('month', to_char(local_date::timestamp, 'YYYY-MM'))
  ) AS calendar_periods
  UNION ALL
  SELECT 'season', id::text FROM seasons WHERE starts_at <= instant AND instant < ends_at
$$;

-- One row for each verified ride and each board that it counts on.
CREATE VIEW ride_leaderboard_values AS
SELECT
  rides.id AS ride_id, rides.owner_id, periods.period, periods.period_key, scopes.scope, scopes.scope_key,
  rides.distance_m, rides.new_cell_count,
  CASE WHEN rides.is_top_speed_ranked THEN rides.top_speed_kmh ELSE 0 END AS top_speed_kmh
FROM rides
CROSS JOIN LATERAL list_period_keys(rides.local_date, rides.started_at) AS periods
CROSS JOIN LATERAL (
  VALUES ('world', ''), ('city', rides.city_id::text), ('country', rides.country_code), ('model', rides.model_id::text)
) AS scopes (scope, scope_key)
WHERE rides.status = 'verified';

-- What leaderboard_entries must hold. Filter it by profile_id or by period: unfiltered, it reads every ride.
CREATE VIEW computed_leaderboard_entries AS
SELECT
  owner_id AS profile_id, period, period_key, scope, scope_key,
  sum(new_cell_count)::integer AS new_cell_count,
  sum(distance_m)::double precision AS distance_m,
  max(top_speed_kmh) AS top_speed_kmh,
  count(*)::integer AS ride_count
FROM ride_leaderboard_values
GROUP BY owner_id, period, period_key, scope, scope_key;

-- Curators edit seasons in SQL, so the database rebuilds the edited season's boards itself.
CREATE FUNCTION rebuild_season_leaderboards() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM leaderboards WHERE period = 'season' AND period_key = OLD.id::text;

  WITH entries AS MATERIALIZED (
    SELECT * FROM computed_leaderboard_entries WHERE period = 'season' AND period_key = NEW.id::text
  ), boards AS (
    INSERT INTO leaderboards (period, period_key, scope, scope_key)
    SELECT DISTINCT period, period_key, scope, scope_key FROM entries
    RETURNING *
  )
  INSERT INTO leaderboard_entries (profile_id, leaderboard_id, new_cell_count, distance_m, top_speed_kmh, ride_count)
  SELECT profile_id, boards.id, new_cell_count, distance_m, top_speed_kmh, ride_count
  FROM entries JOIN boards USING (scope, scope_key);

  RETURN NULL;
END;
$$;

CREATE TRIGGER rebuild_season_leaderboards
AFTER INSERT OR DELETE OR UPDATE OF id, starts_at, ends_at ON seasons
FOR EACH ROW EXECUTE FUNCTION rebuild_season_leaderboards();
