CREATE FUNCTION local_day(moment timestamptz, timezone text) RETURNS date LANGUAGE sql IMMUTABLE
  RETURN (moment AT TIME ZONE timezone)::date;

-- The range lets an index find the rows. It is padded, and the last test decides, because clocks
-- in some places go back at 01:00, which gives a day two midnights.
CREATE FUNCTION within_days(moment timestamptz, first_day date, last_day date, timezone text)
  RETURNS boolean LANGUAGE sql STABLE
  RETURN moment >= (first_day - interval '3 hours') AT TIME ZONE timezone
     AND moment < (last_day + interval '27 hours') AT TIME ZONE timezone
     AND local_day(moment, timezone) BETWEEN first_day AND last_day;

CREATE TRIGGER announce_history AFTER INSERT OR UPDATE OR DELETE ON ratings
  FOR EACH ROW EXECUTE FUNCTION announce('history', 'rider_id');
