CREATE TABLE ratings (
  order_id uuid PRIMARY KEY REFERENCES orders,
  rider_id uuid NOT NULL REFERENCES riders,
  stars smallint NOT NULL CHECK (stars BETWEEN 1 AND 5),
  feedback text,
  at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX ratings_rider ON ratings (rider_id) INCLUDE (stars);

CREATE FUNCTION refresh_rating_averages() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- An UPDATE that waited for this lock would leave out the rating that it waited for.
  PERFORM FROM riders WHERE id IN (SELECT rider_id FROM added) ORDER BY id FOR NO KEY UPDATE;
  UPDATE riders SET rating_avg = (SELECT avg(stars) FROM ratings WHERE rider_id = riders.id)
   WHERE id IN (SELECT rider_id FROM added);
  RETURN NULL;
END $$;

CREATE TRIGGER refresh_rating_averages AFTER INSERT ON ratings
  REFERENCING NEW TABLE AS added EXECUTE FUNCTION refresh_rating_averages();
