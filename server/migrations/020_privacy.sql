CREATE TABLE deletion_requests (
  rider_id uuid PRIMARY KEY REFERENCES riders,
  requested_at timestamptz NOT NULL DEFAULT now(),
  state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'done')),
  completed_at timestamptz,
  CHECK ((state = 'done') = (completed_at IS NOT NULL))
);

CREATE INDEX deletion_requests_pending ON deletion_requests (requested_at) WHERE state = 'pending';

-- What erasure and retention look rows up by.
CREATE INDEX orders_customer ON orders (customer_id) WHERE customer_erased_at IS NULL;
CREATE INDEX orders_holding_customer ON orders (ended_at)
  WHERE ended_at IS NOT NULL AND customer_erased_at IS NULL;
CREATE INDEX support_tickets_order ON support_tickets (order_id) WHERE order_id IS NOT NULL;
CREATE INDEX agent_actions_left_over ON agent_actions (id)
  WHERE ticket_id IS NULL AND reason IS NOT NULL;
CREATE INDEX photos_age ON photos (created_at);
CREATE INDEX photos_rider ON photos (rider_id);
CREATE INDEX stored_replies_age ON stored_replies (created_at);
CREATE INDEX stored_replies_account ON stored_replies (account_id);
CREATE INDEX stored_replies_order ON stored_replies (order_id) WHERE order_id IS NOT NULL;

CREATE TRIGGER announce_ended_link AFTER UPDATE OF customer_erased_at ON orders
  FOR EACH ROW EXECUTE FUNCTION announce('link', 'id');
