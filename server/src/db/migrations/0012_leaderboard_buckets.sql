-- Up Migration

-- A histogram of each board's values above 0, so that a rank or a total does not read every entry.
CREATE TABLE leaderboard_buckets (
  leaderboard_id integer NOT NULL REFERENCES leaderboards ON DELETE CASCADE,
  metric text NOT NULL,
  upper_bound double precision NOT NULL, -- Inclusive.
  entry_count integer NOT NULL,
  ride_count integer NOT NULL,
  value_sum numeric NOT NULL,
  PRIMARY KEY (leaderboard_id, metric, upper_bound)
);

-- Distances share a bucket by the kilometre. The other metrics have few distinct values, and a bucket for each.
CREATE FUNCTION get_bucket_bound(metric text, value double precision) RETURNS double precision
LANGUAGE sql IMMUTABLE
RETURN CASE metric WHEN 'distance' THEN ceil(value / 1000) * 1000 ELSE value END;

-- Serializes the changes to counts that riders share, which would otherwise deadlock on their rows.
CREATE FUNCTION lock_shared_counts() RETURNS void LANGUAGE sql AS $$
  SELECT pg_advisory_xact_lock(hashtext('shared_counts'))
$$;

-- The trigger argument is 1 for inserted entries and -1 for deleted ones. Entries are never updated.
CREATE FUNCTION adjust_leaderboard_buckets() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  sign integer := TG_ARGV[0];
BEGIN
  PERFORM lock_shared_counts();

  INSERT INTO leaderboard_buckets AS bucket (leaderboard_id, metric, upper_bound, entry_count, ride_count, value_sum)
  SELECT leaderboard_id, metric, get_bucket_bound(metric, value),
    sign * count(*), sign * sum(ride_count), sign * sum(value::numeric)
  FROM changed_entries
  CROSS JOIN LATERAL (
    VALUES ('distance', distance_m), ('topSpeed', top_speed_kmh), ('explorers', new_cell_count)
  ) AS metrics (metric, value)
  -- A deleted board cascades to its buckets as well as to its entries.
  WHERE value > 0 AND leaderboard_id IN (SELECT id FROM leaderboards)
  GROUP BY 1, 2, 3
  ON CONFLICT (leaderboard_id, metric, upper_bound) DO UPDATE SET
    entry_count = bucket.entry_count + excluded.entry_count,
    ride_count = bucket.ride_count + excluded.ride_count,
    value_sum = bucket.value_sum + excluded.value_sum;

  RETURN NULL;
END;
$$;

CREATE TRIGGER add_entries_to_buckets AFTER INSERT ON leaderboard_entries
REFERENCING NEW TABLE AS changed_entries FOR EACH STATEMENT EXECUTE FUNCTION adjust_leaderboard_buckets('1');

CREATE TRIGGER remove_entries_from_buckets AFTER DELETE ON leaderboard_entries
REFERENCING OLD TABLE AS changed_entries FOR EACH STATEMENT EXECUTE FUNCTION adjust_leaderboard_buckets('-1');
