-- Up Migration

-- Read by the curator. The API never returns a report.
CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  reported_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  reason text NOT NULL CHECK (reason IN ('cheating', 'harassment', 'offensive_handle', 'spam', 'other')),
  note text NOT NULL DEFAULT '',
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK (reporter_id <> reported_id)
);
CREATE INDEX ON reports (reporter_id);
CREATE INDEX ON reports (reported_id);

CREATE INDEX ON follows (follower_id, state, created_at DESC);

-- The candidates for suggested riders.
CREATE INDEX profiles_public_by_city_idx ON profiles (city_id, created_at DESC) WHERE visibility = 'public';
CREATE INDEX profiles_public_idx ON profiles (created_at DESC) WHERE visibility = 'public';

-- A public profile has no pending requests. is_approved stays false, so these followers see no routes.
CREATE FUNCTION accept_pending_follows() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE follows SET state = 'accepted' WHERE followee_id = NEW.id AND state = 'pending';
  RETURN NULL;
END;
$$;

CREATE TRIGGER accept_pending_follows
AFTER UPDATE OF visibility ON profiles
FOR EACH ROW WHEN (NEW.visibility = 'public' AND OLD.visibility <> 'public')
EXECUTE FUNCTION accept_pending_follows();
