-- Up Migration

-- A rider's hex_cells as the JSON array that the API sends. It is read far more often than it changes.
CREATE TABLE territories (
  owner_id uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
  cell_ids json NOT NULL
);

CREATE FUNCTION refresh_territory() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO territories (owner_id, cell_ids)
  VALUES (NEW.id, to_json(ARRAY(SELECT cell_id FROM hex_cells WHERE owner_id = NEW.id ORDER BY cell_id)))
  ON CONFLICT (owner_id) DO UPDATE SET cell_ids = excluded.cell_ids;
  RETURN NULL;
END;
$$;

-- A verification only adds cells and a deletion only removes them, so the count changes whenever the set does.
CREATE TRIGGER refresh_territory AFTER UPDATE OF cell_count ON profiles
FOR EACH ROW WHEN (OLD.cell_count <> NEW.cell_count) EXECUTE FUNCTION refresh_territory();

INSERT INTO territories (owner_id, cell_ids)
SELECT owner_id, to_json(array_agg(cell_id ORDER BY cell_id)) FROM hex_cells GROUP BY owner_id;
