-- Up Migration

-- An item's progress is read from rides and service entries. last_done_at is the time that it counts from until an
-- entry is later: its creation, or with was_done a time at which it was done. Without either, it counts every ride.
ALTER TABLE maintenance_items DROP COLUMN last_done_km, ADD COLUMN was_done boolean NOT NULL DEFAULT false;

UPDATE maintenance_items SET was_done = true
FROM scooters WHERE scooters.id = scooter_id AND last_done_at <> scooters.created_at;

-- The instant of entry_date, in the city of the scooter's owner, that is nearest to saved_at.
CREATE FUNCTION compute_service_time(scooter_id uuid, entry_date date, saved_at timestamptz)
RETURNS timestamptz LANGUAGE sql STABLE AS $$
  SELECT least(
    greatest(saved_at, (entry_date + time '00:00') AT TIME ZONE time_zone),
    (entry_date + time '23:59:59.999') AT TIME ZONE time_zone
  )
  FROM scooters JOIN profiles ON profiles.id = owner_id JOIN cities ON cities.id = city_id
  WHERE scooters.id = scooter_id
$$;

-- Rides that start after done_at count towards the next service of this kind.
ALTER TABLE service_entries ADD COLUMN done_at timestamptz;
-- created_at may be rounded up, past the last_done_at that the same request stored.
UPDATE service_entries SET done_at = compute_service_time(scooter_id, date, created_at - interval '1 millisecond');
ALTER TABLE service_entries ALTER COLUMN done_at SET NOT NULL;
