-- Up Migration

DROP TRIGGER add_entries_to_buckets ON leaderboard_entries;
DROP TRIGGER remove_entries_from_buckets ON leaderboard_entries;
DROP TRIGGER add_visible_rider_to_heat_map ON profiles;
DROP TRIGGER remove_private_rider_from_heat_map ON profiles;
DROP TRIGGER remove_deleted_rider_from_heat_map ON profiles;
DROP TRIGGER refresh_territory ON profiles;
DROP FUNCTION adjust_leaderboard_buckets, adjust_rider_heat_cells, adjust_heat_cells, refresh_heat_parents,
  refresh_territory, lock_shared_counts;

-- A rider's transaction updates no row that riders share. It appends to these two tables, and a worker moves their
-- rows into leaderboard_bucket_totals and heat_cells. sign is 1 for what was added and -1 for what was removed.
CREATE TABLE leaderboard_entry_changes (
  sign integer NOT NULL,
  leaderboard_id integer NOT NULL,
  new_cell_count integer NOT NULL,
  ride_count integer NOT NULL,
  distance_m double precision NOT NULL,
  top_speed_kmh double precision NOT NULL
);
CREATE INDEX ON leaderboard_entry_changes (leaderboard_id);

CREATE TABLE heat_cell_changes (
  sign integer NOT NULL,
  cell_ids text[] COLLATE "C" NOT NULL
);

-- The histogram buckets that hold an entry with these values.
CREATE FUNCTION list_entry_buckets(distance_m double precision, top_speed_kmh double precision, new_cell_count integer)
RETURNS TABLE (metric text, upper_bound double precision, value numeric) LANGUAGE sql IMMUTABLE AS $$
  SELECT metric, get_bucket_bound(metric, value), value::numeric
  FROM (VALUES ('distance', distance_m), ('topSpeed', top_speed_kmh), ('explorers', new_cell_count)) AS metrics (metric, value)
  WHERE value > 0
$$;

ALTER TABLE leaderboard_buckets RENAME TO leaderboard_bucket_totals;

-- The histograms with their waiting changes, so that a rank never lags. A bucket can have several rows: sum them.
CREATE VIEW leaderboard_buckets AS
SELECT leaderboard_id, metric, upper_bound, entry_count, ride_count, value_sum FROM leaderboard_bucket_totals
UNION ALL
SELECT leaderboard_id, metric, upper_bound, sign, sign * ride_count, sign * value
FROM leaderboard_entry_changes, list_entry_buckets(distance_m, top_speed_kmh, new_cell_count);

-- Takes a rider off every board and off the heat map. A second call changes nothing.
CREATE FUNCTION withdraw_rider(rider_id uuid) RETURNS void LANGUAGE sql AS $$
  WITH entries AS (DELETE FROM leaderboard_entries WHERE profile_id = rider_id RETURNING *)
  INSERT INTO leaderboard_entry_changes (sign, leaderboard_id, new_cell_count, ride_count, distance_m, top_speed_kmh)
  SELECT -1, leaderboard_id, new_cell_count, ride_count, distance_m, top_speed_kmh FROM entries;

  WITH cells AS (DELETE FROM shared_cells WHERE owner_id = rider_id RETURNING cell_id)
  INSERT INTO heat_cell_changes (sign, cell_ids)
  SELECT -1, array_agg(cell_id) FROM cells, profiles WHERE id = rider_id AND visibility <> 'private' HAVING count(*) > 0;
$$;

-- For an account that a curator deletes in SQL. BEFORE, because the cascade deletes what withdraw_rider reads.
CREATE FUNCTION withdraw_deleted_rider() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM withdraw_rider(OLD.id);
  RETURN OLD;
END;
$$;

CREATE TRIGGER withdraw_deleted_rider BEFORE DELETE ON profiles FOR EACH ROW EXECUTE FUNCTION withdraw_deleted_rider();
