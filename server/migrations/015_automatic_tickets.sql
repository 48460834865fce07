-- Work that a rider may not have been paid for goes to an agent. The dispatcher's role can fire
-- the first trigger, hence SECURITY DEFINER.
CREATE FUNCTION ask_support_to_settle() RETURNS trigger
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  order_id CONSTANT text := to_jsonb(NEW) ->> TG_ARGV[1];
BEGIN
  PERFORM schedule_job(TG_ARGV[0], NEW.id::text, job_lane => 'settle:' || order_id);
  RETURN NULL;
END $$;

CREATE TRIGGER settle_ended_order AFTER UPDATE OF state ON orders
  FOR EACH ROW
  WHEN (
    (NEW.state = 'failed' AND is_active(OLD.state))
    OR (NEW.state = 'cancelled' AND OLD.state IN ('picked_up', 'near_customer'))
  )
  EXECUTE FUNCTION ask_support_to_settle('support.ended_order', 'id');

CREATE TRIGGER settle_refused_work AFTER INSERT ON refused_work
  FOR EACH ROW EXECUTE FUNCTION ask_support_to_settle('support.refused_work', 'order_id');

CREATE INDEX payouts_failed_closing ON payouts (id) WHERE closing AND status = 'failed';
