import type { Sql } from '../database';

export interface NewJob {
  kind: string;
  /** With `kind`, names the job: scheduling it again moves it and adds no second one. */
  key: string;
  /** Ids rather than personal details, which erasure would have to find. */
  payload?: object;
  delayS?: number;
  /** Jobs that share a lane run one at a time, oldest first. */
  lane?: string;
}

/** Call it in the transaction that causes the work. Triggers call `schedule_job` themselves. */
export async function scheduleJobs(sql: Sql, jobs: NewJob[]): Promise<void> {
  await sql.run(
    `SELECT schedule_job(kind, key, now() + coalesce("delayS", 0) * interval '1 second',
                         coalesce(payload, '{}'), lane)
       FROM json_to_recordset($1)
            AS (kind text, key text, "delayS" double precision, payload jsonb, lane text)`,
    [JSON.stringify(jobs)],
  );
}
