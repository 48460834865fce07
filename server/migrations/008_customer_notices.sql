CREATE TABLE customer_notices (
  order_id uuid NOT NULL REFERENCES orders,
  kind text NOT NULL CHECK (kind IN ('en_route', 'approaching', 'rider_waiting', 'delivered')),
  created_at timestamptz NOT NULL DEFAULT now(),
  wait_ends_at timestamptz CHECK ((wait_ends_at IS NOT NULL) = (kind = 'rider_waiting')),
  -- When the push gateway, and when the SMS gateway, accepted it.
  sent_at timestamptz,
  texted_at timestamptz,
  PRIMARY KEY (order_id, kind)
);

-- Each channel has a lane per order: notices keep their sequence, and neither holds up the other.
CREATE FUNCTION queue_customer_notice() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM schedule_job(job, NEW.order_id || '_' || NEW.kind, now(),
                       jsonb_build_object('orderId', NEW.order_id, 'kind', NEW.kind),
                       job || ':' || NEW.order_id)
     FROM orders, unnest('{notice.push, notice.sms}'::text[]) AS job
    WHERE id = NEW.order_id AND (job = 'notice.push' OR customer_phone IS NOT NULL);
  RETURN NULL;
END $$;

CREATE TRIGGER queue_customer_notice AFTER INSERT ON customer_notices
  FOR EACH ROW EXECUTE FUNCTION queue_customer_notice();

CREATE TRIGGER announce_customer_notice AFTER INSERT ON customer_notices
  FOR EACH ROW EXECUTE FUNCTION announce('customer_notice', 'order_id');

CREATE FUNCTION notice_order_step() RETURNS trigger
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO customer_notices (order_id, kind)
  VALUES (NEW.id, CASE NEW.state WHEN 'picked_up' THEN 'en_route'
                                 WHEN 'near_customer' THEN 'approaching'
                                 ELSE 'delivered' END)
  ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;

CREATE TRIGGER notice_order_step AFTER UPDATE ON orders
  FOR EACH ROW
  WHEN (NEW.state <> OLD.state AND NEW.state IN ('picked_up', 'near_customer', 'delivered'))
  EXECUTE FUNCTION notice_order_step();
