CREATE TABLE rider_positions (
  rider_id uuid PRIMARY KEY REFERENCES riders,
  -- The newest usable fix, with its time on the server's clock. Empty until there is one.
  lat latitude,
  lng longitude,
  heading real,
  speed real,
  at timestamptz,
  -- When any ping last arrived, usable or not.
  heard_at timestamptz NOT NULL DEFAULT now(),
  -- The latest date of a fix that arrived before its date. Up to here, any fix may be a repeat of one.
  ahead_until timestamptz
) WITH (fillfactor = 50);

-- Every fix, in one partition per UTC day. A foreign key would make dropping a day lock `riders`.
CREATE TABLE location_pings (
  rider_id uuid NOT NULL,
  -- As the phone sent it.
  at timestamptz NOT NULL,
  -- On the server's clock, and never after receipt. This one decides things.
  corrected_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL DEFAULT now(),
  lat latitude NOT NULL,
  lng longitude NOT NULL,
  heading real,
  speed real,
  accuracy real,
  -- Accurate enough to place the rider.
  usable boolean NOT NULL DEFAULT true,
  PRIMARY KEY (rider_id, corrected_at, at)
) PARTITION BY RANGE (corrected_at);

-- The partitions. A default one would rule out detaching a day while pings are written.
CREATE TABLE ping_days (
  day date PRIMARY KEY,
  partition_name text NOT NULL,
  -- Cleared first when the day is dropped, so that its late fixes are left out and fail nothing.
  open boolean NOT NULL DEFAULT true
);

CREATE FUNCTION utc_day(moment timestamptz) RETURNS date LANGUAGE sql IMMUTABLE
  RETURN (moment AT TIME ZONE 'UTC')::date;

CREATE FUNCTION make_ping_day(new_day date) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  name CONSTANT text := 'location_pings_' || to_char(new_day, 'YYYYMMDD');
BEGIN
  INSERT INTO ping_days VALUES (new_day, name) ON CONFLICT DO NOTHING;
  IF FOUND THEN
    -- CREATE TABLE ... PARTITION OF would stop writes while it waits for its lock.
    EXECUTE format('CREATE TABLE %I (LIKE location_pings INCLUDING ALL)', name);
    EXECUTE format('ALTER TABLE location_pings ATTACH PARTITION %I FOR VALUES FROM (%L) TO (%L)',
                   name, new_day::timestamp AT TIME ZONE 'UTC',
                   (new_day + 1)::timestamp AT TIME ZONE 'UTC');
  END IF;
END $$;

SELECT make_ping_day(utc_day(now()) + ahead) FROM generate_series(-3, 0) ahead;

-- A fix from a fast clock takes the time of its receipt, so the key cannot tell when it is resent.
-- A phone resends only its latest batch, so the search ends a little beyond the largest one.
CREATE FUNCTION is_repeated_ping(rider uuid, sent_at timestamptz) RETURNS boolean
  LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN sent_at IN (
    SELECT at FROM location_pings
     WHERE rider_id = rider AND corrected_at BETWEEN now() - interval '1 day' AND now()
     ORDER BY corrected_at DESC LIMIT 600
  );
END $$;
