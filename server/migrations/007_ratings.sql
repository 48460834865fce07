CREATE TABLE ratings (
  order_id uuid PRIMARY KEY REFERENCES orders,
  rider_id uuid NOT NULL REFERENCES riders,
  stars smallint NOT NULL CHECK (stars BETWEEN 1 AND 5),
  feedback text,
  at timestamptz NOT NULL DEFAULT now()
);
