CREATE TABLE rider_positions (
  rider_id uuid PRIMARY KEY REFERENCES riders,
  -- The newest usable fix, with its time on the server's clock. Empty until there is one.
  lat latitude,
  lng longitude,
  heading real,
  speed real,
  at timestamptz,
  -- When any ping last arrived, usable or not.
  heard_at timestamptz NOT NULL DEFAULT now()
) WITH (fillfactor = 50);
