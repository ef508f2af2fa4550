-- Up Migration

CREATE TABLE settings (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  base_fare_egp numeric(7, 2) NOT NULL DEFAULT 10,
  per_km_egp numeric(7, 2) NOT NULL DEFAULT 5,
  order_timeout_sec integer NOT NULL DEFAULT 120,
  radius_km double precision NOT NULL DEFAULT 5,
  max_drivers integer NOT NULL DEFAULT 10,
  otp_enabled boolean NOT NULL DEFAULT true,
  support_number text,
  contracting_number text,
  policy_version integer NOT NULL DEFAULT 1
);

INSERT INTO settings DEFAULT VALUES;

CREATE TABLE promotions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  audience text NOT NULL CHECK (audience IN ('customer', 'driver')),
  title text NOT NULL,
  body text NOT NULL,
  valid_from date NOT NULL,
  valid_to date NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK (valid_from <= valid_to)
);

CREATE INDEX promotions_by_creation ON promotions (created_at, id);
CREATE INDEX promotions_by_validity ON promotions (audience, valid_to);

-- Holds ids only, so that erasing a user leaves no personal data here.
CREATE TABLE admin_actions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  admin_id uuid NOT NULL REFERENCES users,
  action text NOT NULL,
  target_id uuid,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE INDEX admin_actions_by_time ON admin_actions (created_at, id);
