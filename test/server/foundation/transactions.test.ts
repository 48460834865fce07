import { afterAll, beforeEach, expect, test } from 'vitest';

import { openDatabase } from '../../../server/src/database';
import { vacuumBusyTables } from '../../../server/src/operations/vacuum';
import { createScratchDatabase } from '../harness/database';

const database = await createScratchDatabase();
// One connection, so that each test also shows it to be fit for the next.
const db = openDatabase(database.url, 1);
afterAll(() => db.close().finally(database.drop));
await db.run('CREATE TABLE "Kept things" (id integer PRIMARY KEY) WITH (autovacuum_enabled = off)');
beforeEach(() => db.run('DELETE FROM "Kept things"'));

const KEEP = 'INSERT INTO "Kept things" VALUES ($1)';
const kept = async (sql = db as any) =>
  (await sql.rows('SELECT id FROM "Kept things" WHERE id > $1 ORDER BY id', [0])).map(
    ({ id }) => id,
  );

test('a queued write is seen by the next statement, and commits though nothing waited for it', async () => {
  const seen = await db.transaction(async (tx) => {
    tx.queue(KEEP, [1]);
    const ids = await kept(tx);
    tx.queue(KEEP, [2]);
    return ids;
  });
  expect([seen, await kept()]).toEqual([[1], [1, 2]]);
});

test.each([
  ['the commit', async () => undefined],
  ['a statement that is new to the connection', (tx) => tx.one('SELECT $1::text AS fresh', ['a'])],
  ['a read whose failure is swallowed', (tx) => kept(tx).catch(() => undefined)],
])('a queued write that fails before %s undoes everything, and is named', async (_, next) => {
  const attempt = (secondId) =>
    db.transaction((tx) => {
      tx.queue(KEEP, [1]);
      tx.queue(KEEP, [secondId]);
      return next(tx);
    });
  await expect(attempt(1)).rejects.toThrow('duplicate key');
  expect(await kept()).toEqual([]);
  await attempt(2);
  expect(await kept()).toEqual([1, 2]);
});

test('work that outlives its transaction writes nothing', async () => {
  let straggler;
  const failing = db.transaction(async (tx) => {
    straggler = tx.run(KEEP, [1]).then(() => tx.run(KEEP, [2]));
    straggler.catch(() => undefined);
    throw new Error('refused');
  });
  await expect(failing).rejects.toThrow('refused');
  await expect(straggler).rejects.toThrow('has ended');
  expect(await kept()).toEqual([]);
});

test('a table that keeps turning over stops growing, even without autovacuum', async () => {
  async function turnOver() {
    await db.run('INSERT INTO "Kept things" SELECT generate_series(1, 5000)');
    await db.run('DELETE FROM "Kept things"');
    await db.run('SELECT pg_stat_force_next_flush()');
    await vacuumBusyTables(db);
    return (await db.one<any>(`SELECT pg_relation_size('"Kept things"') AS bytes`)).bytes;
  }
  const sizes = [await turnOver(), await turnOver(), await turnOver()];
  expect(sizes[2]).toBeLessThan(1.5 * sizes[0]);
});
