-- Up Migration

-- Binds a store subscription to the first account that presented a receipt for it.
CREATE TABLE store_subscriptions (
  id text PRIMARY KEY,
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  -- The issue time of the newest accepted receipt. An older receipt changes nothing.
  receipt_issued_at timestamptz NOT NULL
);
CREATE INDEX ON store_subscriptions (profile_id);

-- Null for a curator's grant.
ALTER TABLE entitlements ADD COLUMN subscription_id text UNIQUE REFERENCES store_subscriptions ON DELETE CASCADE;
