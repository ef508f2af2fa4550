-- Up Migration

CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  phone text UNIQUE CHECK (phone ~ '^\+201[0125][0-9]{8}$'),
  name text,
  -- normalizeArabic(name), for the administrators' search.
  search_name text,
  role text NOT NULL CHECK (role IN ('customer', 'driver', 'admin')),
  blocked boolean NOT NULL DEFAULT false,
  blocked_reason text,
  consent_version integer NOT NULL DEFAULT 0,
  -- A token is valid while it carries this id, so an account has one sign-in at a time.
  session_id uuid,
  session_otp_verified boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  deletion_requested_at timestamptz(3),
  -- An erased user keeps an anonymous row, so that the other party's history still adds up.
  deleted_at timestamptz(3),
  CHECK ((phone IS NULL) = (deleted_at IS NOT NULL))
);

CREATE INDEX users_by_creation ON users (created_at, id);
CREATE INDEX users_awaiting_erasure ON users (deletion_requested_at, id)
  WHERE deletion_requested_at IS NOT NULL AND deleted_at IS NULL;
CREATE INDEX users_phone_search ON users USING gin (phone gin_trgm_ops);
-- Without spaces, since a compound name is typed both as one word and as two.
CREATE INDEX users_name_search ON users USING gin (replace(search_name, ' ', '') gin_trgm_ops);

CREATE TABLE consents (
  user_id uuid NOT NULL REFERENCES users,
  policy_version integer NOT NULL,
  consented_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, policy_version)
);

CREATE TABLE device_tokens (
  token text PRIMARY KEY,
  user_id uuid NOT NULL UNIQUE REFERENCES users,
  platform text NOT NULL CHECK (platform IN ('android', 'ios'))
);

-- A code replaces only the earlier code of its channel, so a send leaves admin:grant's code valid.
CREATE TABLE otp_codes (
  phone text NOT NULL,
  channel text NOT NULL CHECK (channel IN ('whatsapp', 'cli')),
  code_hash bytea NOT NULL,
  attempts_left integer NOT NULL CHECK (attempts_left >= 0),
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (phone, channel)
);

CREATE INDEX otp_codes_by_expiry ON otp_codes (expires_at);

CREATE TABLE otp_sends (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  phone text NOT NULL,
  failed boolean NOT NULL DEFAULT false,
  requested_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE INDEX otp_sends_by_phone ON otp_sends (phone);
CREATE INDEX otp_sends_by_time ON otp_sends (requested_at);
