import { setTimeout as sleep } from 'node:timers/promises';

import type { Database } from '../database';
import type { Logger } from '../logging';
import { claimDueJobs, createJobFinisher, type Job, releaseJob } from './leases';

const POLL_MS = 250;
// Jobs that end close together then share one claim.
const SHORTEST_PAUSE_MS = 20;
// With a last try that hangs until its timeout, work still resumes within a minute.
const MAX_BACKOFF_S = 45;
const DEFAULT_CONCURRENCY = 8;

/**
 * Returning nothing ends the job, and throwing retries it without end. A job can run twice when
 * a server dies in between, so its effect must be safe to repeat.
 */
export type JobHandler<Payload> = (job: Job<Payload>) => Promise<{ againInS: number } | void>;

interface Kind {
  handler: JobHandler<unknown>;
  /** Each kind has slots of its own, so a hanging gateway holds up no other work. */
  freeSlots: number;
  /** More jobs may be waiting, so a slot that comes free is filled without waiting for the poll. */
  isShortOfSlots?: boolean;
  recurring: boolean;
}

/** Runs the due rows of `jobs`. Any number of servers share the work. */
export class JobRunner {
  private readonly kinds = new Map<string, Kind>();
  private readonly runs = new Set<Promise<void>>();
  private readonly finish: (job: Job) => Promise<void>;
  private pause = new AbortController();
  private loop: Promise<void> | undefined;
  private stopped = false;

  constructor(
    private readonly db: Database,
    private readonly log: Logger,
  ) {
    this.finish = createJobFinisher(db);
  }

  handle<Payload>(
    kind: string,
    handler: JobHandler<Payload>,
    concurrency = DEFAULT_CONCURRENCY,
  ): void {
    const untyped = handler as JobHandler<unknown>;
    this.kinds.set(kind, { handler: untyped, freeSlots: concurrency, recurring: false });
  }

  /** Work that one server does every `intervalS`, or sooner where the handler asks. */
  every(kind: string, intervalS: number, handler: JobHandler<unknown>): void {
    this.kinds.set(kind, {
      handler: async (job) => (await handler(job)) ?? { againInS: intervalS },
      freeSlots: 1,
      recurring: true,
    });
  }

  async start(): Promise<void> {
    const recurring = [...this.kinds].filter(([, kind]) => kind.recurring).map(([name]) => name);
    await this.db.run(
      `INSERT INTO jobs (kind, key) SELECT unnest($1::text[]), 'recurring' ON CONFLICT DO NOTHING`,
      [recurring],
    );
    this.loop = this.poll();
  }

  async stop(): Promise<void> {
    this.stopped = true;
    this.pause.abort();
    await this.loop;
    await Promise.all(this.runs);
  }

  private async poll(): Promise<void> {
    let reachable = true;
    while (!this.stopped) {
      this.pause = new AbortController();
      try {
        await this.claim();
        reachable = true;
      } catch (err) {
        if (reachable) this.log.error({ err }, 'cannot claim jobs');
        reachable = false;
      }
      const { signal } = this.pause;
      await Promise.allSettled([sleep(SHORTEST_PAUSE_MS), sleep(POLL_MS, undefined, { signal })]);
    }
  }

  private async claim(): Promise<void> {
    const room = new Map([...this.kinds].map(([name, kind]) => [name, kind.freeSlots]));
    const claimed = await claimDueJobs(this.db.hot, room);
    for (const [name, kind] of this.kinds) {
      const jobs = claimed.filter((job) => job.kind === name);
      kind.isShortOfSlots = jobs.length === room.get(name);
      for (const job of jobs) this.launch(job, kind);
    }
  }

  private launch(job: Job, kind: Kind): void {
    const run = this.attempt(job, kind)
      .catch((err) => this.log.error({ err, kind: job.kind }, 'job waits for its lease to end'))
      .finally(() => this.runs.delete(run));
    this.runs.add(run);
  }

  private async runInSlot(job: Job, kind: Kind): ReturnType<Kind['handler']> {
    kind.freeSlots -= 1;
    try {
      return await kind.handler(job);
    } finally {
      kind.freeSlots += 1;
      if (kind.isShortOfSlots) this.pause.abort();
    }
  }

  private async attempt(job: Job, kind: Kind): Promise<void> {
    try {
      const outcome = await this.runInSlot(job, kind);
      if (outcome) await releaseJob(this.db, job, { delayS: outcome.againInS, failed: false });
      else await this.finish(job);
    } catch (err) {
      this.log.warn({ err, kind: job.kind, attempts: job.attempts }, 'job failed');
      const delayS = Math.min(MAX_BACKOFF_S, 2 ** (job.attempts - 1)) * (1 - Math.random() / 4);
      await releaseJob(this.db, job, { delayS, failed: true });
    }
  }
}
