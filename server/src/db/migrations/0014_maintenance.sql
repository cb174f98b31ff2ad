-- Up Migration

CREATE TABLE maintenance_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  scooter_id uuid NOT NULL REFERENCES scooters ON DELETE CASCADE,
  sort_order bigint GENERATED ALWAYS AS IDENTITY,
  kind text NOT NULL CHECK (kind IN ('tyrePressure', 'brakes', 'screws', 'tyreWear', 'custom')),
  name text CHECK (name <> ''),
  interval_km numeric CHECK (interval_km > 0),
  interval_days integer CHECK (interval_days > 0),
  last_done_at timestamptz NOT NULL DEFAULT now(),
  last_done_km numeric NOT NULL, -- The scooter's total distance at last_done_at.
  CHECK ((kind = 'custom') = (name IS NOT NULL)),
  CHECK (interval_km IS NOT NULL OR interval_days IS NOT NULL)
);
CREATE INDEX ON maintenance_items (scooter_id);
CREATE UNIQUE INDEX ON maintenance_items (scooter_id, kind) WHERE kind <> 'custom';

INSERT INTO maintenance_items (scooter_id, kind, interval_km, interval_days, last_done_at, last_done_km)
SELECT id, kind, interval_km, interval_days, created_at, odometer_start_km
FROM scooters
CROSS JOIN (
  VALUES (1, 'tyrePressure', NULL, 14), (2, 'brakes', 300, NULL), (3, 'screws', 200, NULL), (4, 'tyreWear', 1000, NULL)
) AS defaults (sort_order, kind, interval_km, interval_days)
WHERE removed_at IS NULL
ORDER BY sort_order;

CREATE TABLE service_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  scooter_id uuid NOT NULL REFERENCES scooters ON DELETE CASCADE,
  date date NOT NULL,
  kind text NOT NULL CHECK (kind <> ''),
  note text NOT NULL,
  cost_cents integer CHECK (cost_cents >= 0),
  currency text CHECK (currency ~ '^[A-Z]{3}$'),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK ((cost_cents IS NULL) = (currency IS NULL))
);
CREATE INDEX ON service_entries (scooter_id, date DESC, created_at DESC, id DESC);

-- Edited by the curator. brand matches scooter_models.brand in any letter case.
CREATE TABLE discount_codes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  brand text NOT NULL CHECK (brand <> '' AND brand = btrim(brand)),
  code text NOT NULL CHECK (code <> '' AND code = btrim(code)),
  description text NOT NULL,
  valid_until date NOT NULL CHECK (valid_until <= '9999-12-31') -- The last valid day.
);
CREATE UNIQUE INDEX ON discount_codes (lower(brand), code);
