-- The dispatcher writes orders with plain SQL, so their rules live in triggers. These run as
-- their owner, which spares the dispatcher's role any right to the tables that they touch.
--
-- An UPDATE holds the order before its trigger reaches the rider. Every transaction therefore
-- locks in that sequence: order, then rider.

CREATE FUNCTION refuse(message text) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  RAISE check_violation USING MESSAGE = message;
END $$;

CREATE FUNCTION checked_items(items jsonb) RETURNS jsonb LANGUAGE plpgsql AS $$
DECLARE
  item jsonb;
BEGIN
  IF jsonb_typeof(items) IS DISTINCT FROM 'array' OR jsonb_array_length(items) > 500 THEN
    PERFORM refuse('items must be a JSON array of at most 500 items');
  END IF;
  FOR item IN SELECT jsonb_array_elements(items) LOOP
    IF (
      jsonb_typeof(item -> 'name') = 'string' AND length(item ->> 'name') BETWEEN 1 AND 200
      AND jsonb_typeof(item -> 'qty') = 'number' AND item ->> 'qty' ~ '^[1-9][0-9]{0,4}(\.0+)?$'
      AND coalesce(jsonb_typeof(item -> 'perishable'), 'null') IN ('boolean', 'null')
    ) IS NOT TRUE THEN
      PERFORM refuse(format(
        'each of items needs a name, a whole qty above 0 and a true or false perishable, unlike %s',
        left(item::text, 300)));
    END IF;
  END LOOP;
  RETURN (
    SELECT coalesce(jsonb_agg(jsonb_build_object(
      'name', name, 'qty', qty::integer, 'perishable', coalesce(perishable, false))), '[]')
      FROM jsonb_to_recordset(items) AS (name text, qty numeric, perishable boolean)
  );
END $$;

-- By the law of cosines: squaring a tiny difference, as haversines do, is an error in PostgreSQL.
CREATE FUNCTION metres_between(lat1 float8, lng1 float8, lat2 float8, lng2 float8) RETURNS float8
  LANGUAGE sql IMMUTABLE
  RETURN 6371009 * acos(greatest(-1,
    cosd(lat2 - lat1) - cosd(lat1) * cosd(lat2) * (1 - cosd(lng2 - lng1))
  ));

CREATE FUNCTION nearest_zone(lat double precision, lng double precision) RETURNS text
  LANGUAGE sql STABLE
  RETURN (
    SELECT id FROM zones ORDER BY metres_between(lat, lng, center_lat, center_lng), id LIMIT 1
  );

CREATE FUNCTION check_currency(candidate orders) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM refuse(format('currency %s is not %s, the currency of zone %s',
                        candidate.currency, currency, id))
     FROM zones
    WHERE id IN (candidate.zone_id, (SELECT zone_id FROM riders WHERE id = candidate.rider_id))
      AND currency <> candidate.currency;
END $$;

CREATE FUNCTION prepare_new_order() RETURNS trigger
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF NEW.state <> 'offered' THEN
    PERFORM refuse('a new order starts in state offered');
  END IF;
  NEW.zone_id := nearest_zone(NEW.store_lat, NEW.store_lng);
  IF NEW.zone_id IS NULL THEN
    PERFORM refuse('there is no zone yet: add one with "admin zone add"');
  END IF;
  NEW.items := checked_items(NEW.items);
  NEW.currency := upper(trim(NEW.currency));
  NEW.urgent := coalesce(NEW.urgent, false);
  NEW.delivery_pin := coalesce(NEW.delivery_pin, random_pin());
  NEW.pickup_code := coalesce(nullif(trim(NEW.pickup_code), ''), NEW.platform_ref);
  NEW.drop_area := nullif(trim(NEW.drop_area), '');
  NEW.customer_phone := nullif(trim(NEW.customer_phone), '');
  PERFORM check_currency(NEW);
  RETURN NEW;
END $$;

CREATE TRIGGER prepare_new_order BEFORE INSERT ON orders
  FOR EACH ROW EXECUTE FUNCTION prepare_new_order();

CREATE FUNCTION guard_order_change() RETURNS trigger
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  steps CONSTANT text[] := '{offered, accepted, at_store, picked_up, near_customer, delivered}';
BEGIN
  IF NEW IS NOT DISTINCT FROM OLD THEN
    RETURN NEW;
  END IF;

  IF has_ended(OLD.state) THEN
    -- Erasing the customer's details is the one change left.
    IF NEW.customer_erased_at IS NOT DISTINCT FROM OLD.customer_erased_at
       OR (NEW.state, NEW.rider_id, NEW.base_pay, NEW.ended_at)
          IS DISTINCT FROM (OLD.state, OLD.rider_id, OLD.base_pay, OLD.ended_at) THEN
      PERFORM refuse(format('order %s is %s and can no longer change', OLD.id, OLD.state));
    END IF;
  ELSIF NEW.times_handed_back > OLD.times_handed_back THEN
    IF OLD.state NOT IN ('accepted', 'at_store') OR NEW.state <> 'offered' THEN
      PERFORM refuse(format('order %s can be handed back only before pick-up', OLD.id));
    END IF;
  ELSIF OLD.state <> 'offered' AND (
    NEW.state = 'offered'
    OR (NEW.rider_id, NEW.offer_expires_at, NEW.base_pay)
       IS DISTINCT FROM (OLD.rider_id, OLD.offer_expires_at, OLD.base_pay)
  ) THEN
    PERFORM refuse(format('order %s has been accepted, so its offer cannot change', OLD.id));
  ELSIF NEW.state NOT IN (
    OLD.state, 'cancelled', 'failed', steps[array_position(steps, OLD.state::text) + 1]
  ) THEN
    PERFORM refuse(format('order %s cannot go from %s to %s', OLD.id, OLD.state, NEW.state));
  ELSIF NEW.state = 'delivered'
        AND NOT EXISTS (SELECT FROM proofs_of_delivery WHERE order_id = OLD.id) THEN
    PERFORM refuse(format('order %s needs proof to be delivered', OLD.id));
  END IF;

  IF NEW.items IS DISTINCT FROM OLD.items THEN
    NEW.items := checked_items(NEW.items);
  END IF;
  IF (NEW.currency, NEW.rider_id) IS DISTINCT FROM (OLD.currency, OLD.rider_id) THEN
    PERFORM check_currency(NEW);
  END IF;
  IF has_ended(NEW.state) THEN
    NEW.ended_at := coalesce(NEW.ended_at, now());
    -- An order that ends as an offer was never the named rider's.
    IF OLD.state = 'offered' THEN
      NEW.rider_id := NULL;
    END IF;
  END IF;
  NEW.version := OLD.version + 1;
  RETURN NEW;
END $$;

CREATE TRIGGER guard_order_change BEFORE UPDATE ON orders
  FOR EACH ROW EXECUTE FUNCTION guard_order_change();

-- Unlike the others this runs as the caller, to tell the dispatcher's role from the server's.
CREATE FUNCTION limit_dispatcher() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NOT has_table_privilege('public.status_events', 'INSERT') THEN
    RAISE insufficient_privilege USING MESSAGE = 'the dispatcher can set state only to cancelled';
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER limit_dispatcher BEFORE UPDATE ON orders
  FOR EACH ROW WHEN (NEW.state NOT IN (OLD.state, 'cancelled'))
  EXECUTE FUNCTION limit_dispatcher();

CREATE FUNCTION follow_order_change() RETURNS trigger
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  state_changed CONSTANT boolean := NEW.state IS DISTINCT FROM OLD.state;
BEGIN
  -- The server writes the events of a rider's own steps, with their time and place.
  IF state_changed AND NEW.state IN ('offered', 'cancelled') THEN
    INSERT INTO status_events (order_id, state) VALUES (NEW.id, NEW.state);
  END IF;

  IF is_active(NEW.state) AND NOT is_active(OLD.state) THEN
    UPDATE riders SET active_orders = active_orders + 1 WHERE id = NEW.rider_id;
  ELSIF is_active(OLD.state) AND NOT is_active(NEW.state) THEN
    UPDATE riders SET active_orders = active_orders - 1 WHERE id = OLD.rider_id;
    IF NEW.state IN ('cancelled', 'offered') THEN
      PERFORM schedule_job('order.withdrawn', NEW.id || ':' || NEW.version, now(),
                           jsonb_build_object('orderId', NEW.id, 'riderId', OLD.rider_id));
    END IF;
  END IF;

  IF state_changed OR NEW.offer_expires_at <> OLD.offer_expires_at THEN
    DELETE FROM offer_replies WHERE order_id = NEW.id;
  END IF;

  IF NEW.state = 'offered' AND (NEW.offer_expires_at, NEW.rider_id)
                               IS DISTINCT FROM (OLD.offer_expires_at, OLD.rider_id) THEN
    IF NEW.rider_id IS NOT NULL THEN
      PERFORM schedule_job('offer.expire', NEW.id::text, NEW.offer_expires_at);
    END IF;
    -- The pause lets an open app acknowledge the offer, so that it does not ring twice.
    PERFORM schedule_job('offer.ring', NEW.id::text, now() + interval '1 second');
  END IF;

  IF OLD.rider_id IS NOT NULL AND NEW.rider_id IS DISTINCT FROM OLD.rider_id THEN
    PERFORM pg_notify('pannier_rider_orders', OLD.rider_id::text);
  END IF;
  IF OLD.state = 'offered' AND OLD.rider_id IS NULL AND OLD.offer_expires_at > now() THEN
    PERFORM pg_notify('pannier_open_offer', NEW.id::text);
  END IF;
  PERFORM pg_notify('pannier_order', NEW.id::text);
  RETURN NULL;
END $$;

CREATE TRIGGER follow_order_change AFTER INSERT OR UPDATE ON orders
  FOR EACH ROW EXECUTE FUNCTION follow_order_change();
