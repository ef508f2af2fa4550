-- Up Migration

CREATE TABLE trips (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reference_number bigint GENERATED ALWAYS AS IDENTITY (START WITH 100001) UNIQUE,
  version integer NOT NULL DEFAULT 1,
  status text NOT NULL DEFAULT 'searching' CHECK (status IN (
    'searching', 'accepted', 'started', 'completed',
    'cancelled_by_customer', 'cancelled_by_driver', 'cancelled_by_admin', 'expired'
  )),
  customer_id uuid NOT NULL REFERENCES users,
  driver_id uuid REFERENCES users,
  -- Set only while the trip is active. A lookup by these has one usable index, whereas a condition
  -- on status lets the planner scan any index of active trips.
  active_customer_id uuid GENERATED ALWAYS AS (
    CASE WHEN status IN ('searching', 'accepted', 'started') THEN customer_id END
  ) STORED,
  active_driver_id uuid GENERATED ALWAYS AS (
    CASE WHEN status IN ('accepted', 'started') THEN driver_id END
  ) STORED,
  -- The stops, polyline and note become NULL when the customer's data is erased.
  pickup_lat double precision,
  pickup_lng double precision,
  pickup_address text,
  dropoff_lat double precision,
  dropoff_lng double precision,
  dropoff_address text,
  polyline text,
  load_note text,
  distance_km numeric(6, 1) NOT NULL,
  distance_source text NOT NULL CHECK (distance_source IN ('road', 'straight_line')),
  duration_minutes integer NOT NULL,
  base_fare_egp numeric(7, 2) NOT NULL,
  per_km_egp numeric(7, 2) NOT NULL,
  fare_egp integer NOT NULL,
  -- Copied from the settings, like the prices, so that a change applies to later orders only.
  radius_km double precision NOT NULL,
  max_drivers integer NOT NULL,
  -- The drivers listed to the customer while searching. Stored, so that a change raises version.
  notified_driver_ids uuid[] NOT NULL DEFAULT '{}',
  cancel_reason text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  expires_at timestamptz(3) NOT NULL,
  accepted_at timestamptz(3),
  started_at timestamptz(3),
  completed_at timestamptz(3),
  cancelled_at timestamptz(3)
);

CREATE UNIQUE INDEX trips_one_active_per_customer ON trips (active_customer_id)
  WHERE active_customer_id IS NOT NULL;
CREATE UNIQUE INDEX trips_one_active_per_driver ON trips (active_driver_id)
  WHERE active_driver_id IS NOT NULL;

CREATE INDEX trips_by_time ON trips (created_at, id);
CREATE INDEX trips_by_customer ON trips (customer_id, created_at, id);
CREATE INDEX trips_by_driver ON trips (driver_id, created_at, id) WHERE driver_id IS NOT NULL;
CREATE INDEX trips_active_by_time ON trips (created_at, id)
  WHERE status IN ('searching', 'accepted', 'started');
CREATE INDEX trips_completed_by_driver ON trips (driver_id, completed_at) INCLUDE (fare_egp)
  WHERE status = 'completed';
CREATE INDEX trips_completed_by_time ON trips (completed_at) WHERE status = 'completed';
CREATE INDEX trips_expired_by_time ON trips (cancelled_at) WHERE status = 'expired';

CREATE TABLE trip_offers (
  trip_id uuid NOT NULL REFERENCES trips,
  driver_id uuid NOT NULL REFERENCES users,
  response text NOT NULL DEFAULT 'pending'
    CHECK (response IN ('pending', 'accepted', 'rejected', 'missed')),
  close_reason text CHECK (close_reason IN (
    'accepted', 'rejected', 'taken', 'cancelled', 'expired', 'unavailable'
  )),
  pickup_distance_meters integer NOT NULL,
  sent_at timestamptz(3) NOT NULL DEFAULT now(),
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (trip_id, driver_id)
);

CREATE UNIQUE INDEX trip_offers_one_accepted_per_trip ON trip_offers (trip_id)
  WHERE response = 'accepted';
CREATE INDEX trip_offers_pending_by_driver ON trip_offers (driver_id) WHERE response = 'pending';
