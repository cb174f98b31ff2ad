-- Up Migration

CREATE TABLE scooter_models (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  brand text NOT NULL CHECK (brand <> '' AND brand = btrim(brand)),
  model text NOT NULL CHECK (model <> '' AND model = btrim(model)),
  rated_top_speed_kmh double precision NOT NULL CHECK (rated_top_speed_kmh > 0)
);
CREATE UNIQUE INDEX scooter_models_name_key ON scooter_models (lower(brand), lower(model));

CREATE TABLE scooters (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  model_id uuid NOT NULL REFERENCES scooter_models,
  nickname text NOT NULL,
  odometer_start_km double precision NOT NULL CHECK (odometer_start_km >= 0),
  warranty_end date,
  nfc_tag_id text,
  created_at timestamptz NOT NULL DEFAULT now(),
  -- A removed scooter keeps its row, because its rides stay and queued uploads may still name it.
  removed_at timestamptz
);
CREATE INDEX ON scooters (owner_id);
