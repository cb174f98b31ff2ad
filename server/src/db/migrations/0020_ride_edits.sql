-- Up Migration

ALTER TABLE rides
  ADD COLUMN excluded_ranges jsonb NOT NULL DEFAULT '[]',
  ADD COLUMN title text CHECK (title <> ''),
  ADD COLUMN is_hidden_from_others boolean NOT NULL DEFAULT false,
  -- Why a verified ride is on no board.
  ADD COLUMN unranked_reason text,
  -- The season that had closed before the ride's upload was complete. The ride is not on its boards.
  ADD COLUMN missed_season_id uuid;

CREATE FUNCTION find_closed_season_id(ride_started_at timestamptz, instant timestamptz) RETURNS uuid
LANGUAGE sql STABLE AS $$
  SELECT id FROM seasons
  WHERE starts_at <= ride_started_at AND ride_started_at < ends_at AND ends_at + interval '72 hours' <= instant
$$;
