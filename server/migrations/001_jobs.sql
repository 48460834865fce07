-- Due work of every kind. A row is written in the transaction that causes it.
CREATE TABLE jobs (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  kind text NOT NULL,
  key text NOT NULL,
  payload jsonb NOT NULL DEFAULT '{}',
  -- Jobs that share a lane run one at a time, oldest first.
  lane text,
  run_at timestamptz NOT NULL DEFAULT now(),
  leased_until timestamptz,
  attempts integer NOT NULL DEFAULT 0,
  -- Grows when the job is scheduled again, so that a run under way does not swallow the new one.
  revision integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (kind, key)
) WITH (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 2000);

CREATE INDEX jobs_due ON jobs (kind, run_at);
CREATE INDEX jobs_lane ON jobs (lane, id) WHERE lane IS NOT NULL;

CREATE FUNCTION schedule_job(
  job_kind text,
  job_key text,
  job_run_at timestamptz DEFAULT now(),
  job_payload jsonb DEFAULT '{}',
  job_lane text DEFAULT NULL
) RETURNS void LANGUAGE sql AS $$
  INSERT INTO jobs (kind, key, run_at, payload, lane)
  VALUES (job_kind, job_key, job_run_at, job_payload, job_lane)
  ON CONFLICT (kind, key) DO UPDATE
    SET run_at = excluded.run_at, payload = excluded.payload, revision = jobs.revision + 1
$$;

-- A trigger that wakes every server: announce('<bus channel>', '<column holding the id>').
CREATE FUNCTION announce() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('pannier_' || TG_ARGV[0], to_jsonb(coalesce(NEW, OLD)) ->> TG_ARGV[1]);
  RETURN NULL;
END $$;
