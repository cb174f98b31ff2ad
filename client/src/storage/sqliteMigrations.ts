/** Append only. PRAGMA user_version counts the migrations that a database has received. */
export const SQLITE_MIGRATIONS = [
  `CREATE TABLE rides (
     id TEXT PRIMARY KEY,
     profile_id TEXT NOT NULL,
     scooter_id TEXT NOT NULL,
     status TEXT NOT NULL,
     started_at_ms INTEGER NOT NULL,
     ended_at_ms INTEGER,
     fix_offset_ms INTEGER NOT NULL DEFAULT 0,
     clock_offset_ms INTEGER NOT NULL DEFAULT 0,
     manual_pauses TEXT NOT NULL DEFAULT '[]',
     metrics TEXT,
     trimmed_polyline TEXT,
     reject_reason TEXT
   );
   CREATE INDEX rides_profile_idx ON rides (profile_id, started_at_ms);
   CREATE UNIQUE INDEX rides_single_recording_idx ON rides (status) WHERE status = 'recording';

   CREATE TABLE ride_points (
     ride_id TEXT NOT NULL REFERENCES rides ON DELETE CASCADE,
     t INTEGER NOT NULL,
     lat REAL NOT NULL,
     lon REAL NOT NULL,
     alt REAL,
     accuracy_m REAL,
     speed_ms REAL,
     accel_mag REAL,
     PRIMARY KEY (ride_id, t)
   ) WITHOUT ROWID;

   CREATE TABLE cached_responses (
     profile_id TEXT NOT NULL,
     key TEXT NOT NULL,
     body TEXT NOT NULL,
     PRIMARY KEY (profile_id, key)
   );`,

  `CREATE TABLE documents (
     id TEXT PRIMARY KEY,
     profile_id TEXT NOT NULL,
     scooter_id TEXT NOT NULL,
     type TEXT NOT NULL,
     file_name TEXT NOT NULL,
     added_at_ms INTEGER NOT NULL
   );`,

  `ALTER TABLE rides ADD COLUMN excluded_ranges TEXT NOT NULL DEFAULT '[]';
   ALTER TABLE rides ADD COLUMN title TEXT;
   ALTER TABLE rides ADD COLUMN is_hidden_from_others INTEGER NOT NULL DEFAULT 0;`,

  `ALTER TABLE rides ADD COLUMN scooter_max_speed_kmh REAL;
   ALTER TABLE rides ADD COLUMN riding_confirmed_at_ms TEXT NOT NULL DEFAULT '[]';

   CREATE TABLE auto_finish_notices (
     profile_id TEXT PRIMARY KEY,
     ride_id TEXT REFERENCES rides ON DELETE CASCADE,
     reason TEXT NOT NULL
   );`,
];
