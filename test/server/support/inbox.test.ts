import { afterAll, expect, test } from 'vitest';

import { createWorld, now } from '../harness';
import { act, askSupport, say } from './helpers';

const world = await createWorld();
afterAll(world.close);

const [agent, colleague] = [await world.agent(), await world.agent()];
const zoe = await world.rider({ name: 'Zoë Lefèvre', phone: '+33612345678' });
const sam = await world.rider();
const order = await world.orderAt('accepted', zoe, { platform_ref: 'GR-77120' });

const oldest = await askSupport(zoe, { category: 'delay', text: 'Flat tyre', orderId: order.id });
const newer = await askSupport(sam, { category: 'payment', text: "Where's my 100% bonus?" });
const answered = await askSupport(sam);
const closed = await askSupport(sam, { text: 'Another flat battery' });
const emergency = (await sam.post('/emergency', { at: now() })).body;
await say(zoe, oldest, 'Anyone there?');
await say(colleague, answered, 'Try again');
await act(agent, newer, { kind: 'take' });
await act(agent, closed, { kind: 'close' });

const inbox = async (query = {}) =>
  (await agent.get(`/agent/inbox?${new URLSearchParams(query)}`)).body;
const idsOf = (tickets) => tickets.map(({ id }) => id);

test('pins emergencies, then lists by longest wait, which writing again does not reset', async () => {
  expect(await inbox()).toMatchObject({
    emergencies: [{ id: emergency.id }],
    tickets: [
      { id: oldest.id, riderName: 'Zoë Lefèvre', takenBy: null },
      { id: newer.id, takenBy: { name: agent.name } },
    ],
    counts: { agent: 2, rider: 1 },
    next: null,
  });
});

test.each([
  [{ queue: 'rider' }, [answered]],
  [{ queue: 'closed' }, [closed]],
  [{ category: 'payment' }, [newer]],
  [{ takenBy: 'me' }, [newer]],
  [{ takenBy: 'nobody' }, [oldest]],
  [{ search: 'ZOE lefe' }, [oldest]],
  [{ search: 'marche' }, [oldest]],
  [{ search: '06 12 34 56 78' }, [oldest]],
  [{ search: '0033 6.12.34.56.78' }, [oldest]],
  [{ search: 'gr-77120' }, [oldest]],
  [{ search: `#${newer.number}` }, [newer]],
  [{ search: "where's 100%" }, [newer]],
  [{ search: 'flat' }, [closed, oldest]],
  [{ search: "') | !:* \\" }, []],
])('%j narrows the list and leaves the emergency pinned', async (query, expected) => {
  const { tickets, emergencies } = await inbox(query);
  expect(idsOf(tickets)).toEqual(idsOf(expected));
  expect(idsOf(emergencies)).toEqual([emergency.id]);
});

test('pages through tickets that have waited equally long, each once', async () => {
  await world.db.run(
    `INSERT INTO support_tickets (rider_id, category, subject)
     SELECT $1, 'store_issue', 'Store problem' FROM generate_series(1, 120)`,
    [sam.id],
  );
  const pages = [await inbox({ category: 'store_issue' })];
  while (pages.at(-1).next) {
    pages.push(await inbox({ category: 'store_issue', after: pages.at(-1).next }));
  }
  expect(pages.map(({ tickets }) => tickets.length)).toEqual([50, 50, 20]);
  expect(new Set(pages.flatMap(({ tickets }) => idsOf(tickets))).size).toBe(120);
  expect(pages[0].counts.agent).toBe(100);
});
