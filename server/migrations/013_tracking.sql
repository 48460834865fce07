-- Finds the doors that a rider has just left, which their other customer must not see.
CREATE INDEX orders_ended ON orders (rider_id, ended_at) WHERE ended_at IS NOT NULL;
