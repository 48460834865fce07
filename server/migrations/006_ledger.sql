CREATE TABLE transactions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  platform_ref text UNIQUE,
  rider_id uuid NOT NULL REFERENCES riders,
  type text NOT NULL
    CHECK (type IN ('delivery', 'tip', 'bonus', 'payout', 'payout_fee', 'adjustment')),
  amount integer NOT NULL,
  order_id uuid REFERENCES orders,
  status text NOT NULL DEFAULT 'completed' CHECK (status IN ('pending', 'completed', 'failed')),
  at timestamptz NOT NULL DEFAULT now()
);

CREATE UNIQUE INDEX one_credit_per_delivery ON transactions (order_id) WHERE type = 'delivery';
