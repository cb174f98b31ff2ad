-- Up Migration

-- Consecutive raw points, in the format of recordings/pointCodec.ts. The batches of a ride do not overlap.
CREATE TABLE ride_point_batches (
  ride_id uuid NOT NULL REFERENCES rides ON DELETE CASCADE,
  start_index integer NOT NULL,
  point_count integer NOT NULL CHECK (point_count > 0),
  compressed_points bytea NOT NULL,
  PRIMARY KEY (ride_id, start_index)
);
-- Stops PostgreSQL from trying to compress them again.
ALTER TABLE ride_point_batches ALTER COLUMN compressed_points SET STORAGE EXTERNAL;

-- SQL cannot compress. compressStoredPoints converts and drops this table, right after the migrations.
ALTER TABLE ride_points RENAME TO uncompressed_ride_points;

ALTER TABLE rides
  ADD COLUMN upload_started_at timestamptz NOT NULL DEFAULT now(),
  -- The time of the counted route. Null stands for the whole ride.
  ADD COLUMN counted_time tstzmultirange;

-- An expired upload may start again, and a deleted ride may not.
ALTER TABLE deleted_rides ADD COLUMN reason text NOT NULL DEFAULT 'deleted' CHECK (reason IN ('deleted', 'expired'));
