-- Sums over many trips. None of these tables holds a rider, an order or a trail, nor a time of day
-- that would tie a place to one ride.

-- `key` names a layer of the model and a place or hour within it.
CREATE TABLE usual_speeds (
  vehicle text NOT NULL,
  key bigint NOT NULL,
  taken_s double precision NOT NULL,
  expected_s double precision NOT NULL,
  updated_on date NOT NULL DEFAULT current_date,
  changed_in xid8 NOT NULL,
  PRIMARY KEY (vehicle, key)
);

CREATE INDEX usual_speeds_changes ON usual_speeds (changed_in);
CREATE TRIGGER stamp_change BEFORE INSERT OR UPDATE ON usual_speeds
  FOR EACH ROW EXECUTE FUNCTION stamp_change();

-- A histogram of whole trips, by their predicted time (band) and by how far off that was (bin).
CREATE TABLE trip_outcomes (
  vehicle text NOT NULL,
  -- Whether the rider was moving when the prediction was made.
  under_way boolean NOT NULL,
  band smallint NOT NULL,
  bin smallint NOT NULL,
  trips double precision NOT NULL,
  updated_on date NOT NULL DEFAULT current_date,
  changed_in xid8 NOT NULL,
  PRIMARY KEY (vehicle, under_way, band, bin)
);

CREATE TRIGGER stamp_change BEFORE INSERT OR UPDATE ON trip_outcomes
  FOR EACH ROW EXECUTE FUNCTION stamp_change();

-- One hash per trip, so that none is counted twice.
CREATE TABLE learned_trips (fingerprint text PRIMARY KEY);

-- What a sum is still worth: half of it after 90 days, so that the model follows a changing city.
CREATE FUNCTION faded(total double precision, since date) RETURNS double precision
  LANGUAGE sql STABLE
  RETURN total * 0.5::double precision ^ ((current_date - since) / 90::double precision);

-- The wait lets the ride's last pings arrive.
CREATE FUNCTION learn_from_ride() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM schedule_job('traffic.learn', NEW.id::text, now() + interval '2 minutes');
  RETURN NULL;
END $$;

CREATE TRIGGER learn_from_ride AFTER INSERT ON status_events
  FOR EACH ROW WHEN (NEW.state IN ('at_store', 'near_customer'))
  EXECUTE FUNCTION learn_from_ride();
