-- Up Migration

CREATE TABLE follows (
  follower_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  followee_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  state text NOT NULL CHECK (state IN ('pending', 'accepted')),
  -- False for a follow that a public profile accepted automatically. Such a follower sees no routes.
  is_approved boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (follower_id, followee_id),
  CHECK (follower_id <> followee_id),
  CHECK (state = 'accepted' OR NOT is_approved)
);
CREATE INDEX ON follows (followee_id, state, created_at DESC);

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX ON blocks (blocked_id);

CREATE TABLE volts (
  ride_id uuid NOT NULL REFERENCES rides ON DELETE CASCADE,
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (ride_id, profile_id)
);
CREATE INDEX ON volts (ride_id, created_at DESC, profile_id DESC);
CREATE INDEX ON volts (profile_id);
