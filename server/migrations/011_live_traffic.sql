-- Lets every engine read just the rows that changed since it last looked.
CREATE FUNCTION stamp_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.changed_in := pg_current_xact_id();
  RETURN NEW;
END $$;

-- A report names its road by a point on it, so it holds on any version of the map. To end one,
-- set its expiry: engines do not see a deletion.
CREATE TABLE traffic_reports (
  id text PRIMARY KEY,
  lat latitude NOT NULL,
  lng longitude NOT NULL,
  -- The direction of travel that it is about. Empty for both.
  heading real CHECK (heading BETWEEN 0 AND 360),
  -- 0 closes the road.
  speed_kmh real NOT NULL CHECK (speed_kmh BETWEEN 0 AND 200),
  -- How many riders' worth of fresh sightings stood behind it. Empty for an operator's report.
  evidence real CHECK (evidence > 0),
  reported_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL CHECK (isfinite(expires_at)),
  changed_in xid8 NOT NULL
);

CREATE INDEX traffic_reports_changes ON traffic_reports (changed_in);
CREATE TRIGGER stamp_change BEFORE INSERT OR UPDATE ON traffic_reports
  FOR EACH ROW EXECUTE FUNCTION stamp_change();

-- How fast one vehicle last rode one road. Kept for minutes, to tell one slow rider from a jam.
CREATE UNLOGGED TABLE road_sightings (
  road text NOT NULL,
  witness text NOT NULL,
  lat latitude NOT NULL,
  lng longitude NOT NULL,
  heading real NOT NULL,
  speed_kmh real NOT NULL,
  seen_at timestamptz NOT NULL,
  PRIMARY KEY (road, witness)
);

-- How long one vehicle's last few minutes of riding took, beside the usual. Also kept for minutes.
CREATE UNLOGGED TABLE ride_paces (
  witness text PRIMARY KEY,
  zone_id text NOT NULL,
  taken_s real NOT NULL,
  usual_s real NOT NULL,
  seen_at timestamptz NOT NULL
);
