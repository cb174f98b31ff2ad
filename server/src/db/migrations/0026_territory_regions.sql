-- Up Migration

DROP TABLE territories;

-- Cells whose ids start alike lie together. A region has at most 686 of them.
CREATE FUNCTION get_cell_region(cell_id text) RETURNS text LANGUAGE sql IMMUTABLE RETURN left(cell_id, 8);

-- A rider's hex_cells as JSON arrays, which are faster to send than a row for each cell.
-- There is one for each region, so that a ride rewrites only those that it crossed.
CREATE TABLE territories (
  owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  region text COLLATE "C" NOT NULL,
  cell_ids json NOT NULL,
  PRIMARY KEY (owner_id, region)
);

INSERT INTO territories (owner_id, region, cell_ids)
SELECT owner_id, get_cell_region(cell_id), to_json(array_agg(cell_id ORDER BY cell_id)) FROM hex_cells GROUP BY 1, 2;
