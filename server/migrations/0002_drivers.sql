-- Up Migration

CREATE TABLE driver_profiles (
  user_id uuid PRIMARY KEY REFERENCES users,
  plate text,
  selfie_file text,
  id_image_file text,
  verification text NOT NULL DEFAULT 'none'
    CHECK (verification IN ('none', 'pending', 'approved', 'rejected')),
  reject_reason text,
  submitted_at timestamptz(3),
  available boolean NOT NULL DEFAULT false,
  last_lat double precision,
  last_lng double precision,
  last_heading real,
  last_seen_at timestamptz(3),
  CHECK (NOT available OR verification = 'approved')
);

CREATE INDEX driver_profiles_pending ON driver_profiles (submitted_at, user_id)
  WHERE verification = 'pending';
