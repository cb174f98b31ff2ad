-- Up Migration

-- The rider's number of hex_cells, stored so that territory ranks are counted from an index.
ALTER TABLE profiles ADD COLUMN cell_count integer NOT NULL DEFAULT 0;
UPDATE profiles SET cell_count = (SELECT count(*) FROM hex_cells WHERE owner_id = profiles.id);
CREATE INDEX profiles_territory_idx ON profiles (cell_count, city_id);

-- The cells of the ride's trimmed polyline. Only these reach the heat map.
ALTER TABLE ride_cells ADD COLUMN shared_cell_ids text[] COLLATE "C" NOT NULL DEFAULT '{}';

-- How many of a rider's trimmed polylines cross a cell, whatever the rider's visibility.
CREATE TABLE shared_cells (
  owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  cell_id text COLLATE "C" NOT NULL,
  ride_count integer NOT NULL CHECK (ride_count > 0),
  PRIMARY KEY (owner_id, cell_id)
);

-- How many non-private riders have a cell in shared_cells.
CREATE TABLE heat_cells (
  cell_id text COLLATE "C" PRIMARY KEY,
  rider_count integer NOT NULL
);

CREATE FUNCTION adjust_heat_cells(cell_ids text[], delta integer) RETURNS void LANGUAGE sql AS $$
  SELECT lock_shared_counts();

  INSERT INTO heat_cells (cell_id, rider_count)
  SELECT cell_id, delta FROM unnest(cell_ids) AS cell_id
  ON CONFLICT (cell_id) DO UPDATE SET rider_count = heat_cells.rider_count + delta;

  DELETE FROM heat_cells WHERE cell_id = ANY(cell_ids) AND rider_count = 0;
$$;

-- The trigger argument is the delta for all of the rider's shared cells.
CREATE FUNCTION adjust_rider_heat_cells() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM adjust_heat_cells(ARRAY(SELECT cell_id FROM shared_cells WHERE owner_id = OLD.id), TG_ARGV[0]::integer);
  RETURN OLD;
END;
$$;

CREATE TRIGGER add_visible_rider_to_heat_map AFTER UPDATE OF visibility ON profiles
FOR EACH ROW WHEN (OLD.visibility = 'private' AND NEW.visibility <> 'private')
EXECUTE FUNCTION adjust_rider_heat_cells('1');

CREATE TRIGGER remove_private_rider_from_heat_map AFTER UPDATE OF visibility ON profiles
FOR EACH ROW WHEN (OLD.visibility <> 'private' AND NEW.visibility = 'private')
EXECUTE FUNCTION adjust_rider_heat_cells('-1');

-- BEFORE, because the cascade deletes the rider's shared_cells.
CREATE TRIGGER remove_deleted_rider_from_heat_map BEFORE DELETE ON profiles
FOR EACH ROW WHEN (OLD.visibility <> 'private')
EXECUTE FUNCTION adjust_rider_heat_cells('-1');
