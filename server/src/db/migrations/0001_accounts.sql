-- Up Migration

CREATE TABLE cities (
  id integer PRIMARY KEY, -- GeoNames id
  name text NOT NULL,
  region text NOT NULL,
  country_code text NOT NULL,
  time_zone text NOT NULL,
  population integer NOT NULL
);

-- One row for each spelling of a city, normalized by createSearchKey.
CREATE TABLE city_search_keys (
  search_key text COLLATE "C" NOT NULL,
  city_id integer NOT NULL REFERENCES cities ON DELETE CASCADE,
  is_primary boolean NOT NULL,
  PRIMARY KEY (search_key, city_id)
);

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  password_hash text,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- One row for each sign-in mail. Using its link or its code deletes the row.
CREATE TABLE sign_in_challenges (
  token_hash bytea PRIMARY KEY,
  email text NOT NULL,
  code_hash bytea NOT NULL,
  failed_attempt_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sign_in_challenges (email);

CREATE TABLE sign_in_code_failures (
  email text NOT NULL,
  failed_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sign_in_code_failures (email);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  method text NOT NULL CHECK (method IN ('email', 'password')),
  created_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL DEFAULT now() + interval '1 year'
);
CREATE INDEX ON sessions (account_id);

-- The layout that rate-limiter-flexible expects. Unlogged: a crash may reset the counters.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE profiles (
  id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  handle text COLLATE "C" NOT NULL UNIQUE CHECK (handle ~ '^[a-z0-9_]{3,20}$'),
  city_id integer NOT NULL REFERENCES cities,
  units text NOT NULL CHECK (units IN ('km', 'mi')),
  visibility text NOT NULL DEFAULT 'private' CHECK (visibility IN ('private', 'followers', 'public')),
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE entitlements (
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  product_id text NOT NULL,
  state text NOT NULL CHECK (state IN ('trial', 'active', 'grace', 'expired')),
  expires_at timestamptz NOT NULL CHECK (isfinite(expires_at)),
  PRIMARY KEY (profile_id, product_id)
);

-- The riders who are Pro now.
CREATE VIEW pro_profiles AS
SELECT profile_id, max(expires_at) AS pro_until
FROM entitlements
WHERE state <> 'expired' AND expires_at > now()
GROUP BY profile_id;
