-- Up Migration

-- seedCities fills these from the seed file, right after the migrations.
ALTER TABLE cities
  ADD COLUMN lat double precision,
  ADD COLUMN lon double precision,
  ADD CHECK ((lat IS NULL) = (lon IS NULL));
