import { once } from 'node:events';
import { createServer } from 'node:net';

import { expect, test } from 'vitest';

import { runDev } from './devCommand';

test('with no database, npm run dev says in one sentence what to start or set', async () => {
  const notPostgres = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(notPostgres, 'listening');
  const dev = runDev([], { DATABASE_URL: `postgres://127.0.0.1:${notPostgres.address().port}/x` });

  expect(await dev.exitCode).toBe(1);
  expect(dev.output()).toMatch(/^Start PostgreSQL .* DATABASE_URL .*\.\n$/);
  notPostgres.close();
});

test('npm run dev names a map file that is missing', async () => {
  const dev = runDev([], { MAP_FILE: 'nowhere.osm.pbf' });

  expect(await dev.exitCode).toBe(1);
  expect(dev.output()).toMatch(/nowhere\.osm\.pbf.*MAP_FILE.*no such file/);
});
