-- Up Migration

-- The feed merges the newest rides of every followed rider from this index alone, without reading their rows.
CREATE INDEX rides_feed_idx ON rides (owner_id, started_at DESC, id DESC) WHERE status = 'verified';
