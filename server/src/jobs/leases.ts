import { batched, type Database, type Sql, UNHURRIED } from '../database';

/** A killed server's jobs are free again after this. A run must end well within it. */
const LEASE_S = 60;

export interface Job<Payload = unknown> {
  id: number;
  kind: string;
  key: string;
  payload: Payload;
  /** Runs since the last success, this one included. */
  attempts: number;
  revision: number;
  createdAt: string;
}

/** Leases due jobs, at most `room.get(kind)` of each kind. */
export function claimDueJobs(sql: Sql, room: Map<string, number>): Promise<Job[]> {
  return sql.rows(
    `UPDATE jobs SET leased_until = now() + $3 * interval '1 second', attempts = attempts + 1
      WHERE id = ANY (ARRAY(
        SELECT due.id
          FROM unnest($1::text[], $2::integer[]) AS wanted (kind, room),
               LATERAL (
                 SELECT id FROM jobs job
                  WHERE kind = wanted.kind AND run_at <= now()
                    AND (leased_until IS NULL OR leased_until < now())
                    AND (lane IS NULL OR id = (SELECT min(id) FROM jobs WHERE lane = job.lane))
                  ORDER BY run_at LIMIT wanted.room
                    FOR UPDATE SKIP LOCKED
               ) due
      ))
      RETURNING id, kind, key, payload, attempts, revision, created_at`,
    [[...room.keys()], [...room.values()], LEASE_S],
  );
}

/**
 * Frees a job to run in `delayS`, unless it was scheduled anew while it ran. The rest of its lane
 * waits as long, so that no claim has to pass over all that an outage holds up.
 */
export async function releaseJob(
  sql: Sql,
  job: Job,
  { delayS, failed }: { delayS: number; failed: boolean },
): Promise<void> {
  await sql.run(
    `WITH freed AS (
       UPDATE jobs
          SET leased_until = NULL,
              attempts = CASE WHEN $4 THEN attempts ELSE 0 END,
              run_at = CASE WHEN revision = $2 THEN now() + $3 * interval '1 second' ELSE run_at END
        WHERE id = $1 RETURNING lane, run_at
     )
     UPDATE jobs SET run_at = greatest(jobs.run_at, freed.run_at)
       FROM freed WHERE jobs.lane = freed.lane AND id > $1`,
    [job.id, job.revision, delayS, failed],
  );
}

/** Removes a job that is done, unless it was scheduled anew while it ran. */
export function createJobFinisher(db: Database): (job: Job) => Promise<void> {
  const remove = (
    sql: Sql,
    jobs: Job[],
    whenLocked: '' | 'SKIP LOCKED',
  ): Promise<{ id: number }[]> =>
    sql.rows(
      `DELETE FROM jobs WHERE id = ANY (ARRAY(
         SELECT id FROM jobs
          WHERE id = ANY ($1) AND revision = ($2::integer[])[array_position($1, id)]
            FOR UPDATE ${whenLocked}
       )) RETURNING id`,
      [jobs.map((job) => job.id), jobs.map((job) => job.revision)],
    );
  // Waiting for one row while holding others could deadlock, so only a lone job waits.
  const removeTogether = batched((jobs: Job[]) => remove(db.hot, jobs, 'SKIP LOCKED'), UNHURRIED);
  return async (job) => {
    if ((await removeTogether(job)).some(({ id }) => id === job.id)) return;
    if ((await remove(db, [job], '')).length > 0) return;
    await releaseJob(db, job, { delayS: 0, failed: false });
  };
}
