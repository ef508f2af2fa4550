-- Up Migration

-- The offers of trips that are no longer searching, counted per driver and outcome.
CREATE TABLE trip_offer_totals (
  driver_id uuid NOT NULL REFERENCES users,
  close_reason text NOT NULL,
  offer_count integer NOT NULL,
  PRIMARY KEY (driver_id, close_reason)
);
