import { afterAll, afterEach, expect, test } from 'vitest';

import { openDatabase } from '../../../server/src/database';
import { JobRunner, scheduleJobs } from '../../../server/src/jobs';
import { claimDueJobs } from '../../../server/src/jobs/leases';
import { createLogger } from '../../../server/src/logging';
import { createScratchDatabase } from '../harness';

const database = await createScratchDatabase();
const db = openDatabase(database.url, 5);
const runners: JobRunner[] = [];

afterEach(async () => {
  await Promise.all(runners.splice(0).map((runner) => runner.stop()));
  await db.run('DELETE FROM jobs');
});
afterAll(async () => {
  await db.close();
  await database.drop();
});

async function startRunner(handlers) {
  const runner = new JobRunner(db, createLogger('silent'));
  for (const [kind, handler] of Object.entries<any>(handlers)) runner.handle(kind, handler, 2);
  runners.push(runner);
  await runner.start();
}

function gate() {
  let open;
  const opened = new Promise<void>((resolve) => (open = resolve));
  return { open, opened };
}

const waitingJobs = () => db.run('SELECT FROM jobs');
const numbered = (kind, count, more = {}) =>
  Array.from({ length: count }, (_, key) => ({ kind, key: String(key), ...more }));

test('two servers run each job once', async () => {
  const done = [];
  const work = async ({ key }) => void done.push(key);
  await scheduleJobs(db, numbered('work', 40));
  await Promise.all([startRunner({ work }), startRunner({ work })]);
  await expect.poll(waitingJobs).toBe(0);
  expect(done).toHaveLength(40);
  expect(new Set(done).size).toBe(40);
});

test('a failing job holds up its lane, and its backoff stays under a minute', async () => {
  const done = [];
  let down = true;
  await scheduleJobs(db, numbered('send', 3, { lane: 'one order' }));
  await db.run('UPDATE jobs SET attempts = 2000');
  await startRunner({
    async send({ key }) {
      if (down && key === '0') throw new Error('down');
      done.push(key);
    },
  });
  const backedOff = `SELECT FROM jobs WHERE leased_until IS NULL
                        AND run_at BETWEEN now() + interval '20 s' AND now() + interval '60 s'`;
  await expect.poll(() => db.run(backedOff)).toBe(3);
  expect(done).toEqual([]);

  down = false;
  await db.run('UPDATE jobs SET run_at = now()');
  await expect.poll(() => done).toEqual(['0', '1', '2']);
});

test('a hanging kind of work holds up no other', async () => {
  const hang = gate();
  const done = [];
  await scheduleJobs(db, [...numbered('slow', 10), ...numbered('quick', 1)]);
  await startRunner({ slow: () => hang.opened, quick: async ({ key }) => void done.push(key) });
  await expect.poll(() => done).toEqual(['0']);
  hang.open();
});

test("a killed server's job runs elsewhere once its lease ends", async () => {
  await scheduleJobs(db, numbered('work', 1));
  const room = new Map([['work', 1]]);
  expect(await claimDueJobs(db, room)).toHaveLength(1);
  expect(await claimDueJobs(db, room)).toHaveLength(0);
  await db.run(`UPDATE jobs SET leased_until = leased_until - interval '61 seconds'`);
  expect(await claimDueJobs(db, room)).toMatchObject([{ attempts: 2 }]);
});

test('a job scheduled again while it runs is run again', async () => {
  const firstRun = gate();
  let runs = 0;
  await scheduleJobs(db, numbered('work', 1));
  await startRunner({
    async work() {
      runs += 1;
      await firstRun.opened;
    },
  });
  await expect.poll(() => runs).toBe(1);
  await scheduleJobs(db, numbered('work', 1));
  firstRun.open();
  await expect.poll(waitingJobs).toBe(0);
  expect(runs).toBe(2);
});
