-- Where each busy rider is going. It is all worked out again when it is lost.
CREATE TABLE journeys (
  rider_id uuid PRIMARY KEY REFERENCES riders,
  -- New with every write, so that a server can tell whether its own copy is current.
  revision uuid NOT NULL,
  -- The stops in sequence with the time of each leg, and the route to the first.
  plan jsonb,
  -- The route that the rider chose, and the stop that it leads to.
  choice jsonb,
  -- Names the roads ridden, to find the journeys that a change in traffic touches.
  road_marks bigint[] NOT NULL,
  -- The plan no longer reflects the traffic or the choice.
  outdated boolean NOT NULL
) WITH (fillfactor = 70);

-- A route leads to a customer's door, so it goes when the order does.
CREATE FUNCTION forget_journey() RETURNS trigger
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  DELETE FROM journeys
   WHERE rider_id = OLD.rider_id AND coalesce(choice ->> 'orderId' = OLD.id::text, true);
  UPDATE journeys SET plan = NULL, road_marks = '{}', revision = gen_random_uuid()
   WHERE rider_id = OLD.rider_id;
  RETURN NULL;
END $$;

CREATE TRIGGER forget_journey AFTER UPDATE OF state ON orders
  FOR EACH ROW WHEN (is_active(OLD.state) AND NOT is_active(NEW.state))
  EXECUTE FUNCTION forget_journey();
