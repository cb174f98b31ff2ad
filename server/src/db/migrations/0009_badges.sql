-- Up Migration

CREATE TABLE badges (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  code text NOT NULL CHECK (
    code IN ('distance', 'rides', 'longestRide', 'hexagons', 'climb', 'streak', 'voltsGiven', 'voltsReceived')
  ),
  tier text NOT NULL CHECK (tier IN ('bronze', 'silver', 'gold')),
  -- Metres for distance, longestRide and climb; days for streak; otherwise a count.
  threshold integer NOT NULL CHECK (threshold > 0),
  UNIQUE (code, tier)
);

INSERT INTO badges (code, tier, threshold) VALUES
  ('distance', 'bronze', 25000), ('distance', 'silver', 250000), ('distance', 'gold', 1000000),
  ('rides', 'bronze', 5), ('rides', 'silver', 25), ('rides', 'gold', 150),
  ('longestRide', 'bronze', 10000), ('longestRide', 'silver', 20000), ('longestRide', 'gold', 35000),
  ('hexagons', 'bronze', 50), ('hexagons', 'silver', 250), ('hexagons', 'gold', 1000),
  ('climb', 'bronze', 250), ('climb', 'silver', 2000), ('climb', 'gold', 8849),
  ('streak', 'bronze', 3), ('streak', 'silver', 7), ('streak', 'gold', 30),
  ('voltsGiven', 'bronze', 10), ('voltsGiven', 'silver', 100), ('voltsGiven', 'gold', 500),
  ('voltsReceived', 'bronze', 10), ('voltsReceived', 'silver', 100), ('voltsReceived', 'gold', 500);

-- A row stays when the rides or volts that earned it are deleted.
CREATE TABLE profile_badges (
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  badge_id uuid NOT NULL REFERENCES badges,
  earned_at timestamptz(3) NOT NULL DEFAULT statement_timestamp(),
  is_celebrated boolean NOT NULL DEFAULT false,
  PRIMARY KEY (profile_id, badge_id)
);
