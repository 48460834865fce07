-- A ticket is locked last: after any order, and after its rider.
CREATE TABLE support_tickets (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  number bigint NOT NULL UNIQUE GENERATED ALWAYS AS IDENTITY (START WITH 1001),
  version integer NOT NULL DEFAULT 1,
  rider_id uuid NOT NULL REFERENCES riders,
  order_id uuid REFERENCES orders,
  payout_id uuid REFERENCES payouts ON DELETE CASCADE,
  category text NOT NULL CHECK (category IN (
    'delay', 'store_issue', 'customer_unreachable', 'payment', 'app_problem', 'emergency'
  )),
  subject text NOT NULL,
  state text NOT NULL DEFAULT 'open'
    CHECK (state IN ('open', 'waiting_agent', 'waiting_rider', 'closed')),
  channel_id text NOT NULL GENERATED ALWAYS AS ('ticket:' || id::text) STORED,
  -- What caused it, such as one order's failure. More news of the same occasion joins this ticket.
  occasion text UNIQUE,
  -- Whom it waits for, and since when. Milliseconds, since the inbox's cursor holds this time.
  queue text NOT NULL GENERATED ALWAYS AS (
    CASE state WHEN 'closed' THEN 'closed' WHEN 'waiting_rider' THEN 'rider' ELSE 'agent' END
  ) STORED,
  queued_at timestamptz(3) NOT NULL DEFAULT now(),
  agent_id uuid REFERENCES agents,
  last_message_id integer NOT NULL DEFAULT 0,
  last_message_at timestamptz NOT NULL DEFAULT now(),
  rider_read_id integer NOT NULL DEFAULT 0 CHECK (rider_read_id BETWEEN 0 AND last_message_id),
  wait_ends_at timestamptz,
  -- What agents can find it by: its number, rider, order and messages.
  words tsvector NOT NULL DEFAULT '',
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX support_tickets_rider ON support_tickets (rider_id, last_message_at);
CREATE INDEX support_tickets_payout ON support_tickets (payout_id) WHERE payout_id IS NOT NULL;
CREATE INDEX support_tickets_queue ON support_tickets (queue, queued_at, number);
CREATE INDEX support_tickets_category ON support_tickets (category, queue, queued_at, number);
CREATE INDEX support_tickets_agent ON support_tickets (agent_id, queue, queued_at, number);
CREATE INDEX support_tickets_pinned ON support_tickets (number)
  WHERE category = 'emergency' AND state <> 'closed';
CREATE INDEX support_tickets_words ON support_tickets USING gin (words);

CREATE FUNCTION stamp_ticket_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.version := OLD.version + 1;
  -- A rider who writes again keeps their place in the agents' queue.
  IF NEW.state <> OLD.state AND (OLD.state, NEW.state) <> ('open', 'waiting_agent') THEN
    NEW.queued_at := now();
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER stamp_ticket_change BEFORE UPDATE ON support_tickets
  FOR EACH ROW EXECUTE FUNCTION stamp_ticket_change();

CREATE TRIGGER announce_ticket AFTER UPDATE ON support_tickets
  FOR EACH ROW EXECUTE FUNCTION announce('ticket', 'id');

CREATE TABLE support_messages (
  ticket_id uuid NOT NULL REFERENCES support_tickets ON DELETE CASCADE,
  -- Counted on the locked ticket, not by a sequence, so ids commit in order and leave no gap.
  id integer NOT NULL CHECK (id > 0),
  -- Names the message to other servers, whose notices carry one id each.
  notice_id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  client_id text NOT NULL,
  author text NOT NULL CHECK (author IN ('rider', 'agent', 'system')),
  agent_id uuid REFERENCES agents CHECK ((agent_id IS NOT NULL) = (author = 'agent')),
  text text NOT NULL CHECK (text <> ''),
  at timestamptz NOT NULL,
  PRIMARY KEY (ticket_id, id),
  UNIQUE (ticket_id, client_id)
);

CREATE TRIGGER announce_message AFTER INSERT ON support_messages
  FOR EACH ROW EXECUTE FUNCTION announce('message', 'notice_id');

CREATE TABLE emergency_alerts (
  ticket_id uuid PRIMARY KEY REFERENCES support_tickets ON DELETE CASCADE,
  -- The latest tap: as the phone sent it, which tells a repeat, and on the server's clock.
  tapped_at timestamptz NOT NULL,
  raised_at timestamptz NOT NULL,
  lat latitude,
  lng longitude,
  fix_at timestamptz CHECK (num_nulls(lat, lng, fix_at) IN (0, 3)),
  acknowledged_at timestamptz,
  safe_at timestamptz
);

-- Clients see an alert as a part of its ticket.
CREATE FUNCTION touch_alert_ticket() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE support_tickets SET version = version + 1 WHERE id = NEW.ticket_id;
  RETURN NULL;
END $$;

CREATE TRIGGER touch_alert_ticket AFTER UPDATE ON emergency_alerts
  FOR EACH ROW WHEN (OLD IS DISTINCT FROM NEW) EXECUTE FUNCTION touch_alert_ticket();

-- The audit trail. It outlives the tickets of an erased rider, without its reasons.
CREATE TABLE agent_actions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN (
    'take', 'release', 'acknowledge', 'close', 'reopen', 'note',
    'cancel_order', 'hand_back', 'finish_order', 'adjust_pay'
  )),
  agent_id uuid NOT NULL REFERENCES agents,
  rider_id uuid NOT NULL REFERENCES riders,
  ticket_id uuid REFERENCES support_tickets ON DELETE SET NULL,
  order_id uuid REFERENCES orders,
  amount integer CHECK ((amount IS NOT NULL) = (kind = 'adjust_pay')),
  reason text,
  at timestamptz NOT NULL DEFAULT clock_timestamp()
);

CREATE INDEX agent_actions_ticket ON agent_actions (ticket_id);
CREATE INDEX agent_actions_rider ON agent_actions (rider_id, order_id);
