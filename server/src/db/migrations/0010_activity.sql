-- Up Migration

-- The first volt of a giver on a ride. The row outlives a take-back, so that giving again notifies nobody.
CREATE TABLE volt_notifications (
  ride_id uuid NOT NULL REFERENCES rides ON DELETE CASCADE,
  giver_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT statement_timestamp(),
  PRIMARY KEY (ride_id, giver_id)
);
CREATE INDEX ON volt_notifications (owner_id, created_at DESC, ride_id DESC);
CREATE INDEX ON volt_notifications (ride_id, created_at DESC, giver_id DESC);
CREATE INDEX ON volt_notifications (giver_id);

-- The notifications whose volt exists now. OFFSET 0 keeps the check a primary key lookup for each row read.
-- As a join its row count is underestimated, and the planner then sorts a rider's whole history.
CREATE VIEW active_volt_notifications AS
SELECT * FROM volt_notifications
WHERE EXISTS (SELECT FROM volts WHERE volts.ride_id = volt_notifications.ride_id AND profile_id = giver_id OFFSET 0);

-- A rider has read all activity up to and including read_until.
CREATE TABLE activity_read_markers (
  profile_id uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
  read_until timestamptz(3) NOT NULL
);
