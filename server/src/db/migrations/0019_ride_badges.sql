-- Up Migration

-- What ride_totals must hold. Filter it by owner_id: unfiltered, it reads every ride.
CREATE VIEW computed_ride_totals AS
SELECT
  owner_id, count(*)::integer AS ride_count, sum(distance_m) AS distance_m, max(distance_m) AS longest_ride_m,
  sum(elev_gain_m::numeric) AS elev_gain_m
FROM rides WHERE status = 'verified' GROUP BY owner_id;

-- The totals of a rider's verified rides, stored so that awarding badges does not read the rider's history.
CREATE TABLE ride_totals (
  owner_id uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
  ride_count integer NOT NULL,
  distance_m numeric NOT NULL,
  longest_ride_m numeric NOT NULL,
  elev_gain_m numeric NOT NULL
);
INSERT INTO ride_totals SELECT * FROM computed_ride_totals;

-- Each ride badge that a rider's verified rides reach, with the first ride that reaches it.
-- Within a run of consecutive dates, a date minus its rank is constant: that is run_key.
CREATE FUNCTION list_reached_ride_badges(rider_id uuid)
RETURNS TABLE (badge_id uuid, ride_id uuid) LANGUAGE sql STABLE AS $$
  WITH dated_rides AS (
    SELECT id, started_at, local_date, distance_m, new_cell_count, elev_gain_m,
      local_date - (dense_rank() OVER (ORDER BY local_date))::integer AS run_key
    FROM rides WHERE owner_id = rider_id AND status = 'verified'
  ), running_values AS (
    SELECT id, started_at, distance_m,
      sum(distance_m) OVER history AS total_distance_m,
      count(*) OVER history AS ride_count,
      sum(new_cell_count) OVER history AS cell_count,
      sum(elev_gain_m::numeric) OVER history AS elev_gain_m,
      dense_rank() OVER (PARTITION BY run_key ORDER BY local_date) AS streak_day_count
    FROM dated_rides WINDOW history AS (ORDER BY started_at, id)
  )
  SELECT DISTINCT ON (badges.id) badges.id, running_values.id
  FROM running_values JOIN badges ON threshold <= CASE code
    WHEN 'distance' THEN total_distance_m
    WHEN 'rides' THEN ride_count
    WHEN 'longestRide' THEN distance_m
    WHEN 'hexagons' THEN cell_count
    WHEN 'climb' THEN elev_gain_m
    WHEN 'streak' THEN streak_day_count
  END
  ORDER BY badges.id, started_at, running_values.id
$$;

-- The ride that earned the badge. NULL for a volt badge, and for a stored badge that the rides no longer reach.
ALTER TABLE profile_badges ADD COLUMN ride_id uuid REFERENCES rides ON DELETE SET NULL;

UPDATE profile_badges SET ride_id = reached.ride_id
FROM ride_totals, list_reached_ride_badges(owner_id) AS reached
WHERE profile_id = owner_id AND profile_badges.badge_id = reached.badge_id;

CREATE INDEX ON profile_badges (ride_id);
