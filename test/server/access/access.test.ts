import { clientEventSchema, CLOSE_NOT_ALLOWED } from '@pannier/domain';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';

import { clientOf, openSocket, startServer } from '../harness';
import { ROUTE_TABLE } from './routeTable';
import { FEED_TABLE, SENT_TABLE } from './socketTable';
import { CALLERS, createStage, CUSTOMER_PHONE } from './stage';

const stage = await createStage();
const { server, db, databaseUrl, gateways } = stage.world;
afterAll(stage.close);

const byCaller = (values, callers: readonly string[] = CALLERS) =>
  Object.fromEntries(callers.map((caller, column) => [caller, values[column]]));

test('every route and every socket event has an entry', () => {
  const routes = server.app.declaredRoutes
    .filter(({ method }) => method !== 'HEAD')
    .map(({ method, url }) => `${method} ${url}`);
  const events = clientEventSchema.options.map(({ shape }) => shape.type.value);
  expect(Object.keys(ROUTE_TABLE).sort()).toEqual(routes.sort());
  expect(Object.keys(SENT_TABLE).sort()).toEqual(events.sort());
});

test.each(Object.entries(ROUTE_TABLE))('%s', async (route, entry) => {
  const scene = await stage.scene(entry);
  const { rider, order, ticket, tokens } = scene;
  const [method, pattern] = route.split(' ');
  const address = (entry.url ?? pattern).replace(':id', (await entry.id?.(scene)) ?? order.id);
  const ridersOwn = [rider.id, rider.name, rider.phone, ticket.id];
  const customersOwn = [order.trackingToken, `"${order.deliveryPin}"`];
  const everything = [...ridersOwn, ...customersOwn, CUSTOMER_PHONE, order.id];
  const hiddenFrom = {
    stranger: everything,
    link: ridersOwn,
    otherRider: everything,
    rider: [...customersOwn, CUSTOMER_PHONE],
    agent: customersOwn,
  };

  const statuses = {};
  for (const caller of CALLERS) {
    const url = address.replace(':token', tokens[caller] ?? order.id.replaceAll('-', ''));
    const reply = await clientOf(server, tokens[caller]).call(method, url, entry.body?.(scene));
    const text = JSON.stringify(reply.body);
    const leaked = hiddenFrom[caller].filter((secret) => text.includes(secret));
    expect(leaked, caller).toEqual([]);
    statuses[caller] = reply.status;
  }
  expect(statuses).toEqual(byCaller(entry.gives));
});

describe('sockets', () => {
  const HOLDERS = CALLERS.filter((caller) => caller !== 'stranger');

  /** A server started after the scene was set has none of its events still on the way. */
  async function connect({ tokens }) {
    const quiet = await startServer(databaseUrl, { gateways });
    onTestFinished(quiet.stop);
    const helloOf = (caller) => ({
      [caller === 'link' ? 'trackingToken' : 'token']: tokens[caller],
    });
    const sockets = await Promise.all(HOLDERS.map((caller) => openSocket(quiet, helloOf(caller))));
    return byCaller(sockets, HOLDERS);
  }

  /** A socket's events are handled in order, so a pong shows that all before it are done. */
  async function drain(socket) {
    const pongs = socket.received('pong').length;
    socket.send({ type: 'ping' });
    await expect.poll(() => socket.received('pong').length, { interval: 5 }).toBeGreaterThan(pongs);
  }

  const news = (socket) =>
    socket.events
      .map(({ type, position }) => (position === null ? 'time only' : type))
      .filter((type) => type !== 'ready' && type !== 'pong');

  test.each(Object.entries(FEED_TABLE))('who hears of %s', async (_name, entry) => {
    const scene = await stage.scene({ ...entry, ownPeople: true });
    const sockets = await connect(scene);
    for (const socket of Object.values(sockets)) {
      socket.send({ type: 'ack', ticketId: scene.ticket.id, orderId: scene.order.id });
      await drain(socket);
    }

    await entry.cause(scene);
    for (const [caller, type] of Object.entries(entry.heardBy)) {
      await expect.poll(() => news(sockets[caller]), { message: caller }).toContain(type);
    }
    for (const caller of ['link', 'otherRider'].filter((outsider) => !entry.heardBy[outsider])) {
      await drain(sockets[caller]);
      expect(news(sockets[caller]), caller).toEqual([]);
    }
  });

  test.each(Object.entries(SENT_TABLE))('who may send %s', async (type, entry) => {
    const scene = await stage.scene({ ownPeople: true });
    const sockets = await connect(scene);
    const versionNow = async () =>
      (await db.one<any>('SELECT version FROM support_tickets WHERE id = $1', [scene.ticket.id]))
        .version;

    const changers: string[] = [];
    for (const caller of HOLDERS) {
      const before = await versionNow();
      sockets[caller].send({ type, ...entry.event(scene) });
      await drain(sockets[caller]);
      if ((await versionNow()) > before) changers.push(caller);
    }
    expect(changers).toEqual(entry.changesTicketFor);
    expect(news(sockets.link)).toEqual(entry.refusals?.link ?? []);
    expect(news(sockets.otherRider)).toEqual(entry.refusals?.otherRider ?? []);
  });

  test('a stranger is turned away, as is a link or a token in the wrong place', async () => {
    const { tokens } = await stage.scene();
    for (const hello of [{}, { token: tokens.link }, { trackingToken: tokens.rider }]) {
      expect(await (await openSocket(server, hello)).closed).toBe(CLOSE_NOT_ALLOWED);
    }
  });

  test.each(['rider', 'agent'])('a revoked token closes the socket of its %s', async (role) => {
    const scene = await stage.scene({ ownPeople: true });
    const sockets = await connect(scene);
    await scene[role].post('/auth/logout');
    expect(await sockets[role].closed).toBe(CLOSE_NOT_ALLOWED);
    await drain(sockets.otherRider);
  });
});
