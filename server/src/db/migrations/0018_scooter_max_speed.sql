-- Up Migration

-- NULL unless the rider has raised the scooter's top speed above its model's rating.
ALTER TABLE scooters ADD COLUMN raised_max_speed_kmh double precision CHECK (raised_max_speed_kmh > 0);
