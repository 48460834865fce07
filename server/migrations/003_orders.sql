CREATE DOMAIN order_state AS text CHECK (VALUE IN (
  'offered', 'accepted', 'at_store', 'picked_up', 'near_customer', 'delivered', 'cancelled', 'failed'
));

CREATE FUNCTION is_active(state text) RETURNS boolean LANGUAGE sql IMMUTABLE
  RETURN state IN ('accepted', 'at_store', 'picked_up', 'near_customer');

CREATE FUNCTION has_ended(state text) RETURNS boolean LANGUAGE sql IMMUTABLE
  RETURN state IN ('delivered', 'cancelled', 'failed');

-- gen_random_uuid is the one secure random source that needs no extension.
CREATE FUNCTION random_pin() RETURNS text LANGUAGE sql
  RETURN lpad((('x' || left(gen_random_uuid()::text, 8))::bit(32)::bigint % 10000)::text, 4, '0');

CREATE TABLE orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  version integer NOT NULL DEFAULT 1,
  platform_ref text NOT NULL UNIQUE CHECK (length(platform_ref) BETWEEN 1 AND 200),
  state order_state NOT NULL DEFAULT 'offered',
  zone_id text NOT NULL REFERENCES zones,
  rider_id uuid REFERENCES riders,
  offer_expires_at timestamptz NOT NULL DEFAULT clock_timestamp() + interval '60 seconds'
    CHECK (offer_expires_at BETWEEN '1970-01-01Z' AND '3000-01-01Z'),
  store_name text NOT NULL CHECK (length(trim(store_name)) BETWEEN 1 AND 200),
  store_address text CHECK (length(store_address) <= 500),
  store_lat latitude NOT NULL,
  store_lng longitude NOT NULL,
  pickup_code text NOT NULL CHECK (length(pickup_code) BETWEEN 1 AND 200),
  pickup_notes text CHECK (length(pickup_notes) <= 2000),
  drop_address text NOT NULL CHECK (length(trim(drop_address)) BETWEEN 1 AND 500),
  drop_area text CHECK (length(drop_area) <= 200),
  drop_lat latitude NOT NULL,
  drop_lng longitude NOT NULL,
  customer_id text NOT NULL CHECK (length(customer_id) BETWEEN 1 AND 200),
  customer_first_name text NOT NULL CHECK (length(customer_first_name) <= 200),
  customer_phone text CHECK (length(customer_phone) <= 40),
  notes text CHECK (length(notes) <= 2000),
  items jsonb NOT NULL,
  urgent boolean NOT NULL DEFAULT false,
  due_at timestamptz NOT NULL CHECK (due_at BETWEEN '1970-01-01Z' AND '3000-01-01Z'),
  base_pay integer NOT NULL CHECK (base_pay >= 0),
  currency text NOT NULL,
  delivery_pin text NOT NULL CHECK (delivery_pin ~ '^[0-9]{4}$'),
  -- One fingerprint per wrong try, so that a resent request counts once.
  wrong_pin_tries text[] NOT NULL DEFAULT '{}',
  tracking_token text NOT NULL UNIQUE DEFAULT replace(gen_random_uuid()::text, '-', ''),
  -- Raised by the server to return an accepted order to the dispatcher.
  times_handed_back smallint NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now() CHECK (created_at BETWEEN '1970-01-01Z' AND '3000-01-01Z'),
  ended_at timestamptz,
  customer_erased_at timestamptz,
  CONSTRAINT rider_once_accepted
    CHECK (rider_id IS NOT NULL OR state IN ('offered', 'cancelled', 'failed')),
  CONSTRAINT ended_at_once_ended CHECK (has_ended(state) = (ended_at IS NOT NULL))
);

CREATE INDEX orders_open_offers ON orders (zone_id, offer_expires_at)
  WHERE state = 'offered' AND rider_id IS NULL;
-- With statistics from a quiet hour, PostgreSQL would read all of the next index to find one offer.
CREATE INDEX orders_named_offers ON orders (rider_id) WHERE state = 'offered' AND rider_id IS NOT NULL;
CREATE INDEX orders_under_way ON orders (rider_id) WHERE ended_at IS NULL;
CREATE INDEX orders_ended ON orders (rider_id, ended_at, id) WHERE ended_at IS NOT NULL;

CREATE TABLE status_events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  order_id uuid NOT NULL REFERENCES orders,
  rider_id uuid REFERENCES riders,
  state order_state NOT NULL,
  -- As the phone sent it.
  at timestamptz NOT NULL DEFAULT now(),
  -- On the server's clock, between the previous event and receipt. This one decides things.
  corrected_at timestamptz NOT NULL DEFAULT now(),
  received_at timestamptz NOT NULL DEFAULT now(),
  lat latitude,
  lng longitude,
  note text
);

CREATE INDEX status_events_order ON status_events (order_id, id);
CREATE INDEX status_events_rider ON status_events (rider_id, corrected_at, id);

-- Who has seen the current offer of an order, and who declined it.
CREATE TABLE offer_replies (
  order_id uuid NOT NULL REFERENCES orders,
  rider_id uuid NOT NULL REFERENCES riders,
  declined boolean NOT NULL,
  PRIMARY KEY (order_id, rider_id)
);

-- The one statement of who is offered what right now.
CREATE VIEW live_offers AS
  SELECT offer.order_id, offer.rider_id
    FROM (
      SELECT o.id AS order_id, r.id AS rider_id, o.offer_expires_at
        FROM orders o JOIN riders r ON r.id = o.rider_id
       WHERE o.state = 'offered' AND o.rider_id IS NOT NULL AND r.on_duty
      UNION ALL
      SELECT o.id, r.id, o.offer_expires_at
        FROM orders o JOIN riders r USING (zone_id)
       WHERE o.state = 'offered' AND o.rider_id IS NULL AND r.on_duty AND r.active_orders < 2
    ) offer
   WHERE offer.offer_expires_at > statement_timestamp()
     AND NOT EXISTS (
       SELECT FROM offer_replies reply
        WHERE (reply.order_id, reply.rider_id) = (offer.order_id, offer.rider_id) AND reply.declined
     );

CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL REFERENCES orders,
  rider_id uuid NOT NULL REFERENCES riders,
  jpeg bytea NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

ALTER TABLE photos ALTER jpeg SET STORAGE EXTERNAL;
CREATE INDEX photos_order ON photos (order_id);

CREATE TABLE proofs_of_delivery (
  order_id uuid PRIMARY KEY REFERENCES orders,
  photo_id uuid UNIQUE REFERENCES photos ON DELETE SET NULL,
  pin_entered text,
  note text,
  at timestamptz NOT NULL
);

-- Steps that a rider took but the server turned down, kept so that support can still pay them.
CREATE TABLE refused_work (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL REFERENCES orders,
  rider_id uuid NOT NULL REFERENCES riders,
  state order_state NOT NULL,
  reason text NOT NULL,
  at timestamptz NOT NULL,
  lat latitude,
  lng longitude,
  note text,
  photo_id uuid UNIQUE REFERENCES photos ON DELETE SET NULL,
  received_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (order_id, rider_id, state, at)
);

CREATE TABLE stored_replies (
  -- A hash of the caller, the route and the Idempotency-Key.
  key text PRIMARY KEY,
  -- These two say whose erasure removes the reply.
  account_id uuid,
  order_id uuid,
  status smallint,
  body json,
  created_at timestamptz NOT NULL DEFAULT now()
);
