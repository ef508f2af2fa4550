-- Up Migration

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
