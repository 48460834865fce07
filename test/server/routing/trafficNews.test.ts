import { afterAll, expect, test, vi } from 'vitest';

import { createTrafficNews } from '../../../server/src/routing/trafficNews';
import { createWorld, openSocket } from '../harness';

const world = await createWorld();
afterAll(world.close);

test('riders on a jammed road are told a few at a time, and all of them even by a busy engine', async () => {
  const phones = [];
  while (phones.length < 5) {
    const { id, token } = await world.rider();
    await world.db.run(
      `INSERT INTO journeys (rider_id, revision, road_marks, outdated) VALUES ($1, $1, '{7}', false)`,
      [id],
    );
    phones.push(await openSocket(world.server, { token }));
  }
  const sent = vi.spyOn(world.server.app.sockets, 'sendToEach');
  createTrafficNews(world.server.app, () => 40)([7]);

  const news = { type: 'changed', resource: 'route' };
  for (const phone of phones) await expect.poll(() => phone.events).toContainEqual(news);
  const rounds = sent.mock.calls.filter(([, , event]: any) => event.resource === 'route');
  expect(rounds.map(([, ids]) => [...ids].length)).toEqual([3, 2]);
});
