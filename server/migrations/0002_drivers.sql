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
  last_heading double precision,
  last_seen_at timestamptz(3),
  -- Raised by the transaction that completes a trip.
  total_earnings_egp bigint NOT NULL DEFAULT 0,
  completed_trip_count integer NOT NULL DEFAULT 0,
  CHECK (NOT available OR verification = 'approved')
);

CREATE INDEX driver_profiles_pending ON driver_profiles (submitted_at, user_id)
  WHERE verification = 'pending';

-- The Mercator projection, in degrees of longitude. It has the same scale in every direction, so
-- the nearest point in the plane is the nearest on the ground.
CREATE FUNCTION project_position(lat double precision, lng double precision) RETURNS point
  LANGUAGE sql IMMUTABLE
  RETURN point(180 + lng, degrees(ln(tand((90 + least(greatest(lat, -85), 85)) / 2))));

CREATE INDEX driver_profiles_available_by_position ON driver_profiles
  USING gist (project_position(last_lat, last_lng)) WHERE available;
