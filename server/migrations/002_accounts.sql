CREATE DOMAIN latitude AS double precision CHECK (VALUE BETWEEN -90 AND 90);
CREATE DOMAIN longitude AS double precision CHECK (VALUE BETWEEN -180 AND 180);
CREATE DOMAIN phone_number AS text CHECK (VALUE ~ '^\+[1-9][0-9]{5,14}$');
CREATE DOMAIN email_address AS text CHECK (VALUE ~ '^\S+@\S+$' AND VALUE = lower(VALUE));

CREATE TABLE zones (
  id text PRIMARY KEY CHECK (length(id) BETWEEN 1 AND 64),
  name text NOT NULL CHECK (name <> ''),
  center_lat latitude NOT NULL,
  center_lng longitude NOT NULL,
  radius_km double precision NOT NULL CHECK (radius_km > 0),
  timezone text NOT NULL CHECK (timestamptz 'epoch' AT TIME ZONE timezone IS NOT NULL),
  currency text NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
  country text NOT NULL CHECK (country ~ '^[A-Z]{2}$'),
  emergency_number text NOT NULL CHECK (emergency_number ~ '^\+?[0-9]{2,15}$')
);

-- Secrets live here, apart from `riders`, which the platform may read.
CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  role text NOT NULL CHECK (role IN ('rider', 'agent')),
  password_hash text,
  password_code_hash text,
  password_code_expires_at timestamptz,
  wrong_codes smallint NOT NULL DEFAULT 0,
  locked_until timestamptz,
  disabled_at timestamptz
);

CREATE TABLE riders (
  id uuid PRIMARY KEY REFERENCES accounts,
  display_name text NOT NULL CHECK (display_name <> ''),
  phone phone_number UNIQUE,
  email email_address UNIQUE,
  vehicle_type text NOT NULL CHECK (vehicle_type IN ('bike', 'motorbike', 'car')),
  zone_id text NOT NULL REFERENCES zones,
  payee_ref text,
  on_duty boolean NOT NULL DEFAULT false,
  on_duty_since timestamptz,
  set_offline_at timestamptz,
  active_orders smallint NOT NULL DEFAULT 0
    CONSTRAINT at_most_two_active_orders CHECK (active_orders BETWEEN 0 AND 2),
  status text NOT NULL GENERATED ALWAYS AS (
    CASE WHEN active_orders > 0 THEN 'busy' WHEN on_duty THEN 'online' ELSE 'offline' END
  ) STORED,
  emergency_contact_name text,
  emergency_contact_phone phone_number,
  emergency_dials_first text NOT NULL DEFAULT 'services'
    CHECK (emergency_dials_first IN ('services', 'contact')),
  notify_offers boolean NOT NULL DEFAULT true,
  notify_support boolean NOT NULL DEFAULT true,
  notify_earnings boolean NOT NULL DEFAULT true,
  rating_avg numeric(3, 2) CHECK (rating_avg BETWEEN 1 AND 5),
  created_at timestamptz NOT NULL DEFAULT now(),
  erased_at timestamptz,
  CONSTRAINT phone_until_erased CHECK (phone IS NOT NULL OR erased_at IS NOT NULL)
);

CREATE INDEX riders_on_duty ON riders (zone_id, on_duty);

CREATE TRIGGER announce_rider AFTER UPDATE ON riders
  FOR EACH ROW WHEN (OLD IS DISTINCT FROM NEW) EXECUTE FUNCTION announce('rider', 'id');

-- Which offers a rider sees depends on being on duty and on having a free slot.
CREATE TRIGGER announce_rider_orders AFTER UPDATE ON riders
  FOR EACH ROW
  WHEN (
    (OLD.on_duty, OLD.zone_id, OLD.active_orders < 2)
    <> (NEW.on_duty, NEW.zone_id, NEW.active_orders < 2)
  )
  EXECUTE FUNCTION announce('rider_orders', 'id');

CREATE TABLE agents (
  id uuid PRIMARY KEY REFERENCES accounts,
  display_name text NOT NULL CHECK (display_name <> ''),
  email email_address NOT NULL UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE VIEW people AS
  SELECT id, display_name, phone, email FROM riders
  UNION ALL
  SELECT id, display_name, NULL::phone_number, email FROM agents;

CREATE TABLE sign_in_challenges (
  id uuid PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts,
  channel text NOT NULL CHECK (channel IN ('sms', 'email')),
  code_hash text NOT NULL,
  -- Becomes the account's password once the code is verified.
  new_password_hash text,
  sent_at timestamptz NOT NULL DEFAULT now(),
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX sign_in_challenges_account ON sign_in_challenges (account_id);

-- The key is a keyed hash of an identifier and a source address.
CREATE TABLE password_attempts (
  key text PRIMARY KEY,
  count integer NOT NULL,
  window_ends_at timestamptz NOT NULL
);

-- One per account, so signing in on another phone replaces it, and with it the push device.
CREATE TABLE sessions (
  account_id uuid PRIMARY KEY REFERENCES accounts,
  token_hash text NOT NULL UNIQUE,
  device jsonb,
  last_used_at timestamptz NOT NULL DEFAULT now()
);

CREATE TRIGGER announce_session AFTER DELETE ON sessions
  FOR EACH ROW EXECUTE FUNCTION announce('session', 'account_id');

CREATE INDEX sessions_device ON sessions USING hash (device) WHERE device IS NOT NULL;
