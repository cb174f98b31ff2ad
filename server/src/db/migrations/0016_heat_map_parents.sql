-- Up Migration

-- heat_cells also holds each cell's parents at resolutions 8 and 7, with the highest rider_count of their descendants.
-- An H3 id has its resolution from bit 52 on, and ends with 3 set bits for each finer resolution up to 15.
CREATE FUNCTION refresh_heat_parents(cell_ids text[]) RETURNS void LANGUAGE sql AS $$
  WITH parents AS (
    SELECT DISTINCT
      to_hex((h3_id | descendant_mask) - ((9 - resolution)::bigint << 52)) AS parent_id,
      to_hex(h3_id & ~descendant_mask) AS min_descendant_id,
      to_hex(h3_id | descendant_mask) AS max_descendant_id
    FROM (SELECT ('x' || unnest(cell_ids))::bit(60)::bigint AS h3_id) AS cells,
      generate_series(7, 8) AS resolution,
      LATERAL (SELECT (1::bigint << (3 * (15 - resolution))) - 1 AS descendant_mask) AS masks
  ), counts AS (
    SELECT parent_id,
      (SELECT max(rider_count) FROM heat_cells WHERE cell_id BETWEEN min_descendant_id AND max_descendant_id) AS rider_count
    FROM parents
  ), deleted_parents AS (
    DELETE FROM heat_cells WHERE cell_id = ANY(ARRAY(SELECT parent_id FROM counts WHERE counts.rider_count IS NULL))
  )
  INSERT INTO heat_cells (cell_id, rider_count) SELECT * FROM counts WHERE rider_count IS NOT NULL
  ON CONFLICT (cell_id) DO UPDATE SET rider_count = excluded.rider_count
  WHERE heat_cells.rider_count <> excluded.rider_count
$$;

CREATE OR REPLACE FUNCTION adjust_heat_cells(cell_ids text[], delta integer) RETURNS void LANGUAGE sql AS $$
  SELECT lock_shared_counts();

  INSERT INTO heat_cells (cell_id, rider_count)
  SELECT cell_id, delta FROM unnest(cell_ids) AS cell_id
  ON CONFLICT (cell_id) DO UPDATE SET rider_count = heat_cells.rider_count + delta;

  DELETE FROM heat_cells WHERE cell_id = ANY(cell_ids) AND rider_count = 0;

  SELECT refresh_heat_parents(cell_ids);
$$;

SELECT refresh_heat_parents(ARRAY(SELECT cell_id FROM heat_cells));
