-- The ledger. The platform writes tips and bonuses with plain SQL, so its rules live in triggers.
-- A rider's balance is locked last: after any order, the rider and any payout.

-- Far enough below 2^53 for sums to stay exact in JavaScript.
CREATE DOMAIN minor_units AS bigint CHECK (abs(VALUE) < 1e12);

CREATE TABLE payouts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  rider_id uuid NOT NULL REFERENCES riders,
  -- What leaves the balance. The rider receives this less the fee.
  amount minor_units NOT NULL,
  fee minor_units NOT NULL CHECK (fee >= 0 AND fee < amount),
  -- `requested` has never reached the provider. `processing` may have.
  status text NOT NULL DEFAULT 'requested'
    CHECK (status IN ('requested', 'processing', 'paid', 'failed')),
  -- Pays what is left when a rider deletes their data.
  closing boolean NOT NULL DEFAULT false,
  -- Held until settlement, so that every repeat of the request names the same payee.
  payee_ref text,
  provider_ref text,
  failure_reason text,
  requested_at timestamptz NOT NULL DEFAULT now(),
  settled_at timestamptz,
  CONSTRAINT settled_at_once_settled CHECK ((status IN ('paid', 'failed')) = (settled_at IS NOT NULL))
);

CREATE INDEX payouts_rider ON payouts (rider_id, requested_at);
CREATE INDEX payouts_unsettled ON payouts (requested_at) WHERE settled_at IS NULL;

CREATE TABLE transactions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders the rows that share an `at`.
  position bigint GENERATED ALWAYS AS IDENTITY,
  platform_ref text UNIQUE CHECK (length(platform_ref) BETWEEN 1 AND 200),
  rider_id uuid NOT NULL REFERENCES riders,
  type text NOT NULL
    CHECK (type IN ('delivery', 'tip', 'bonus', 'payout', 'payout_fee', 'adjustment')),
  amount minor_units NOT NULL,
  order_id uuid REFERENCES orders,
  payout_id uuid REFERENCES payouts ON DELETE CASCADE,
  status text NOT NULL DEFAULT 'completed' CHECK (status IN ('pending', 'completed', 'failed')),
  at timestamptz NOT NULL DEFAULT now() CHECK (at BETWEEN '1970-01-01Z' AND '3000-01-01Z'),
  CONSTRAINT amount_has_the_sign_of_its_type CHECK (CASE
    WHEN type = 'delivery' THEN amount >= 0
    WHEN type IN ('tip', 'bonus') THEN amount > 0
    WHEN type = 'adjustment' THEN amount <> 0
    ELSE amount < 0
  END),
  CONSTRAINT payout_rows_name_their_payout
    CHECK ((type IN ('payout', 'payout_fee')) = (payout_id IS NOT NULL)),
  CONSTRAINT only_payouts_wait_or_fail CHECK (status = 'completed' OR payout_id IS NOT NULL)
);

CREATE UNIQUE INDEX one_credit_per_delivery ON transactions (order_id) WHERE type = 'delivery';
CREATE UNIQUE INDEX one_debit_per_payout ON transactions (payout_id, type) WHERE payout_id IS NOT NULL;
CREATE INDEX transactions_rider ON transactions (rider_id, at, position);
CREATE INDEX transactions_order ON transactions (order_id, rider_id) WHERE order_id IS NOT NULL;

-- The sum of each rider's rows that have not failed, so that no request adds up their past.
CREATE TABLE balances (
  rider_id uuid PRIMARY KEY REFERENCES riders ON DELETE CASCADE,
  available bigint NOT NULL
) WITH (fillfactor = 70);

CREATE FUNCTION refuse_row() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE check_violation USING MESSAGE = TG_ARGV[0];
END $$;

-- The server is told from the platform by its right to make payouts.
CREATE TRIGGER admit_only_tips_and_bonuses BEFORE INSERT ON transactions
  FOR EACH ROW
  WHEN (NEW.type NOT IN ('tip', 'bonus') AND NOT has_table_privilege('payouts'::regclass, 'INSERT'))
  EXECUTE FUNCTION refuse_row('the platform may add only tips and bonuses');

CREATE FUNCTION check_platform_credit() RETURNS trigger
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  locks CONSTANT integer := coalesce(nullif(current_setting('pannier.credit_locks', true), ''), '0');
BEGIN
  -- A repeat waits here for its original to commit. Two copies of a bonus for a whole fleet meet at
  -- their first rows, and a lock for every row would fill PostgreSQL's lock table.
  IF locks < 32 THEN
    PERFORM pg_advisory_xact_lock(hashtextextended('credit ' || NEW.platform_ref, 0)),
            set_config('pannier.credit_locks', (locks + 1)::text, true);
  END IF;
  -- An exact repeat is skipped. The same reference on other money breaks the unique constraint.
  IF EXISTS (
    SELECT FROM transactions
     WHERE platform_ref = NEW.platform_ref
       AND (rider_id, type, amount, order_id)
           IS NOT DISTINCT FROM (NEW.rider_id, NEW.type, NEW.amount, NEW.order_id)
  ) THEN
    RETURN NULL;
  END IF;
  PERFORM refuse(format('order %s was delivered by another rider, who is owed its tip', id))
     FROM orders
    WHERE id = NEW.order_id AND NEW.type = 'tip' AND state = 'delivered' AND rider_id <> NEW.rider_id;
  RETURN NEW;
END $$;

CREATE TRIGGER check_platform_credit BEFORE INSERT ON transactions
  FOR EACH ROW WHEN (NEW.type IN ('tip', 'bonus')) EXECUTE FUNCTION check_platform_credit();

CREATE TRIGGER keep_transaction BEFORE UPDATE ON transactions
  FOR EACH ROW WHEN (OLD.status <> 'pending' OR to_jsonb(OLD) - 'status' <> to_jsonb(NEW) - 'status')
  EXECUTE FUNCTION refuse_row('a ledger row never changes: add an adjustment instead');

CREATE TRIGGER keep_payout BEFORE UPDATE ON payouts
  FOR EACH ROW
  WHEN (
    (OLD.id, OLD.rider_id, OLD.amount, OLD.fee) <> (NEW.id, NEW.rider_id, NEW.amount, NEW.fee)
    OR (NEW.status <> OLD.status AND (OLD.settled_at IS NOT NULL OR NEW.status = 'requested'))
  )
  EXECUTE FUNCTION refuse_row('a payout keeps its amount, and is settled only once');

CREATE FUNCTION is_erased(rider uuid) RETURNS boolean LANGUAGE sql STABLE
  RETURN EXISTS (SELECT FROM riders WHERE id = rider AND erased_at IS NOT NULL);

CREATE TRIGGER keep_until_erased BEFORE DELETE ON transactions
  FOR EACH ROW WHEN (NOT is_erased(OLD.rider_id))
  EXECUTE FUNCTION refuse_row('only an erased rider''s ledger rows can be deleted');

-- Once per statement, so that a bonus for a whole fleet touches each balance once.
CREATE FUNCTION follow_ledger() RETURNS trigger
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO balances (rider_id, available)
  SELECT rider_id, sum(CASE
           WHEN TG_OP = 'INSERT' AND status <> 'failed' THEN amount
           WHEN TG_OP = 'UPDATE' AND status = 'failed' THEN -amount
           WHEN TG_OP = 'DELETE' AND status <> 'failed' THEN -amount
           ELSE 0
         END)
    FROM changed GROUP BY rider_id ORDER BY rider_id
      ON CONFLICT (rider_id) DO UPDATE SET available = balances.available + excluded.available;

  PERFORM pg_notify('pannier_earnings', rider_id::text) FROM changed GROUP BY rider_id;
  PERFORM pg_notify('pannier_history', rider_id::text)
     FROM changed WHERE order_id IS NOT NULL GROUP BY rider_id;
  -- Rows brought over from the past ring nobody's phone.
  PERFORM schedule_job('credit.announce', id::text)
     FROM changed
    WHERE TG_OP = 'INSERT' AND type IN ('tip', 'bonus') AND at > now() - interval '5 minutes';
  RETURN NULL;
END $$;

CREATE TRIGGER follow_inserts AFTER INSERT ON transactions
  REFERENCING NEW TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION follow_ledger();
CREATE TRIGGER follow_updates AFTER UPDATE ON transactions
  REFERENCING NEW TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION follow_ledger();
CREATE TRIGGER follow_deletes AFTER DELETE ON transactions
  REFERENCING OLD TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION follow_ledger();

-- A payout's two ledger rows reserve its money at once, and settle when it does.
CREATE FUNCTION follow_payout() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  row_status CONSTANT text :=
    CASE NEW.status WHEN 'paid' THEN 'completed' WHEN 'failed' THEN 'failed' ELSE 'pending' END;
BEGIN
  IF TG_OP = 'INSERT' THEN
    INSERT INTO transactions (rider_id, payout_id, type, amount, status, at)
    SELECT NEW.rider_id, NEW.id, debit.type, -debit.amount, row_status, NEW.requested_at
      FROM (VALUES ('payout_fee', NEW.fee), ('payout', NEW.amount - NEW.fee)) AS debit (type, amount)
     WHERE debit.amount > 0;
    PERFORM refuse('a payout cannot take more than the available balance')
       FROM balances WHERE rider_id = NEW.rider_id AND available < 0;
  ELSE
    UPDATE transactions SET status = row_status WHERE payout_id = NEW.id AND status <> row_status;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER follow_payout AFTER INSERT OR UPDATE OF status ON payouts
  FOR EACH ROW EXECUTE FUNCTION follow_payout();

-- Ledger rows are in the currency of their rider's zone, which must therefore stay the same.
CREATE FUNCTION keep_ledger_currency() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_TABLE_NAME = 'zones' THEN
    PERFORM FROM balances JOIN riders ON id = rider_id WHERE zone_id = OLD.id LIMIT 1;
  ELSE
    PERFORM FROM balances, zones before, zones after
      WHERE (rider_id, before.id, after.id) = (OLD.id, OLD.zone_id, NEW.zone_id)
        AND before.currency <> after.currency;
  END IF;
  IF FOUND THEN
    PERFORM refuse('a rider who has earnings cannot change currency');
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER keep_ledger_currency BEFORE UPDATE OF zone_id ON riders
  FOR EACH ROW EXECUTE FUNCTION keep_ledger_currency();
CREATE TRIGGER keep_ledger_currency BEFORE UPDATE ON zones
  FOR EACH ROW WHEN (OLD.currency <> NEW.currency) EXECUTE FUNCTION keep_ledger_currency();
