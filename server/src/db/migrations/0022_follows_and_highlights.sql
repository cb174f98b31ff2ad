-- Up Migration

ALTER TABLE follows
  -- 'ignored' is a blocked rider's request: pending to its sender, and absent to the blocker.
  DROP CONSTRAINT follows_state_check,
  ADD CONSTRAINT follows_state_check CHECK (state IN ('pending', 'accepted', 'ignored')),
  -- True for an accepted request, whose created_at is then the time of its acceptance.
  ADD COLUMN was_requested boolean NOT NULL DEFAULT false;

-- applyVisibilityToFollowers does this.
DROP TRIGGER accept_pending_follows ON profiles;
DROP FUNCTION accept_pending_follows;

-- A profile that is not public keeps only the followers whom its owner approved or follows back.
UPDATE follows SET state = 'pending'
FROM profiles
WHERE profiles.id = followee_id AND visibility <> 'public' AND state = 'accepted' AND NOT is_approved
  AND NOT EXISTS (
    SELECT FROM follows AS returned
    WHERE returned.follower_id = follows.followee_id AND returned.followee_id = follows.follower_id
      AND returned.state = 'accepted'
  );

-- The feed and a ride's highlights read the rides of a rider from this index alone.
DROP INDEX rides_feed_idx;
CREATE INDEX rides_feed_idx ON rides (owner_id, started_at DESC, id DESC)
INCLUDE (is_hidden_from_others, local_date, distance_m) WHERE status = 'verified';
