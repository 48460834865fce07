import { formatPoint } from '@pannier/domain';
import { afterAll, afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { clearTraffic, closeRoad, jamRoad } from '../../../dev/traffic';
import { EngineSupervisor } from '../../../server/src/routing/supervisor';
import { DOOR, inMinutes, now, openSocket, STORE } from '../harness';
import { at, AVENUE, createTownWorld, endsAt, firstRoute, lineOf, routePath } from './town';

const world = await createTownWorld();
const mapless = await world.addServer({ environment: {} });
afterAll(world.close);
afterEach(() => clearTraffic(world.db));

const arrivalsOf = (rider, server = world.server) => server.app.directions.arrivalsOf(rider.id);
const etaOf = async (rider, server?) => (await arrivalsOf(rider, server))[0].etaS;
const moveTo = (rider, { lat, lng }) => rider.post('/pings', { pings: [{ lat, lng, at: now() }] });
const journeyOf = (rider) =>
  world.db.first<any>('SELECT revision FROM journeys WHERE rider_id = $1', [rider.id]);
const choose = (rider, order, { polyline }) => rider.put(`/orders/${order.id}/route`, { polyline });

async function riderAt(position) {
  const rider = await world.rider({ vehicle: 'car' });
  await moveTo(rider, position);
  return rider;
}

async function onTheWay(from = STORE, door = DOOR) {
  const rider = await riderAt(from);
  const order = await world.orderAt('picked_up', rider, endsAt(from, door));
  return { rider, order, routes: (await rider.get(routePath(from, door))).body.routes };
}

async function sequenceOf(rider) {
  return (await rider.get('/plan')).body.stops.map((stop) => [stop.kind, stop.orderId]);
}

describe("an order's ETA", () => {
  test("is the route's, and counts down in a narrowing range without a new plan", async () => {
    const { rider, routes } = await onTheWay();
    expect(await etaOf(rider)).toBe(routes[0].durationS);
    const planned = await journeyOf(rider);

    const seen = [];
    for (const share of [0.25, 0.5, 0.75, 1]) {
      await moveTo(rider, lineOf(routes[0]).at(routes[0].distanceM * share));
      const [{ etaS, earliestAt, latestAt }] = await arrivalsOf(rider);
      seen.push({ etaS, widthMs: Date.parse(latestAt) - Date.parse(earliestAt) });
    }
    seen.slice(1).forEach((later, index) => {
      expect(later.etaS).toBeLessThan(seen[index].etaS);
      expect(later.widthMs).toBeLessThan(seen[index].widthMs);
    });
    expect(seen[3].etaS).toBe(0);
    expect(await journeyOf(rider)).toEqual(planned);
  });

  test('follows a rider who leaves the route', async () => {
    const { rider } = await onTheWay();
    await etaOf(rider);
    await moveTo(rider, AVENUE.middle);
    expect(await etaOf(rider)).toBe((await firstRoute(rider, AVENUE.middle, DOOR)).durationS);
  });

  test('lets the marker move while a new route is slow in coming, and then names the new road', async () => {
    const { rider, order, routes } = await onTheWay();
    const page = await openSocket(world.server, { trackingToken: order.trackingToken });
    const { roadId } = (await world.stranger.get(`/tracking/${order.trackingToken}`)).body;
    const latest = () => page.received('position').at(-1);
    const secondsLeft = () => (Date.parse(latest().etaAt) - Date.parse(latest().asOf)) / 1000;
    const { lat, lng } = lineOf(routes[0]).at(400);
    await moveTo(rider, { lat, lng });
    await expect.poll(latest).toMatchObject({ position: { lat, lng }, roadId });
    const leftOnRouteS = secondsLeft();

    const { ask } = EngineSupervisor.prototype;
    let answer;
    const stalled = new Promise((resolve) => (answer = resolve));
    const engine = vi.spyOn(EngineSupervisor.prototype, 'ask').mockImplementation(async function (
      ...call
    ) {
      await stalled;
      return ask.apply(this, call);
    });
    onTestFinished(() => {
      answer();
      engine.mockRestore();
    });
    await choose(rider, order, routes[1]);
    await moveTo(rider, AVENUE.middle);
    await expect.poll(latest).toMatchObject({ position: AVENUE.middle });
    expect(secondsLeft()).toBeCloseTo(leftOnRouteS, -1);
    const oldRoads = [roadId, latest().roadId, null];
    answer();
    await expect.poll(() => latest().roadId).not.toBeOneOf(oldRoads);
  });

  test('is that of the route the rider chose, on every server', async () => {
    const { rider, order, routes } = await onTheWay();
    await etaOf(rider);
    expect((await choose(rider, order, routes[2])).status).toBe(200);
    expect(routes[2].durationS).toBeGreaterThan(routes[0].durationS + 30);
    expect(await etaOf(rider)).toBeCloseTo(routes[2].durationS, -1);
    expect(await etaOf(rider, mapless)).toBeCloseTo(routes[2].durationS, -1);
  });

  test('is a straight-line estimate without a map, and unknown without a position', async () => {
    const { rider, routes } = await onTheWay();
    expect((await etaOf(rider, mapless)) / routes[0].durationS).toBeGreaterThan(1);
    expect((await etaOf(rider, mapless)) / routes[0].durationS).toBeLessThan(2);

    const unseen = await world.rider();
    await world.orderAt('picked_up', unseen);
    expect(await arrivalsOf(unseen)).toEqual([]);
  });

  test('grows with a jam on the chosen route, of which only its riders are told', async () => {
    const eastward = await onTheWay(AVENUE.west, AVENUE.east);
    const westward = await onTheWay(AVENUE.east, AVENUE.west);
    const sockets = [];
    for (const { rider, order, routes } of [eastward, westward]) {
      await choose(rider, order, routes[0]);
      sockets.push(await openSocket(world.server, { token: rider.token }));
    }
    const before = await etaOf(eastward.rider);
    const toldOfRoute = (socket) => socket.received('changed').some((e) => e.resource === 'route');

    await jamRoad(world.db, lineOf(eastward.routes[0]).slice(400, 700));
    await expect.poll(() => toldOfRoute(sockets[0])).toBe(true);
    expect(await etaOf(eastward.rider)).toBeGreaterThan(before + 200);
    expect(toldOfRoute(sockets[1])).toBe(false);
  });

  test('goes by the way round once the chosen route is closed', async () => {
    const [from, bridge, door] = [at(6, -5.5), at(6, -2.5), at(6, 0.5)];
    const { rider, order, routes } = await onTheWay(from, door);
    await choose(rider, order, routes[0]);
    await closeRoad(world.db, bridge);
    await expect.poll(() => etaOf(rider)).toBeGreaterThan(routes[0].durationS + 60);
    expect(await etaOf(rider)).toBe((await firstRoute(rider, from, door)).durationS);
  });
});

describe('choosing a route', () => {
  test("is refused for someone else's order, and for a route that leads elsewhere", async () => {
    const { rider, order, routes } = await onTheWay();
    expect((await choose(await world.rider(), order, routes[0])).status).toBe(404);
    const elsewhere = await firstRoute(rider, STORE, AVENUE.east);
    expect((await choose(rider, order, elsewhere)).code).toBe('wrong_route');
  });

  test('leaves no route to the door behind once the order has ended', async () => {
    const { rider, order, routes } = await onTheWay();
    await choose(rider, order, routes[0]);
    await world.db.run(`UPDATE orders SET state = 'cancelled' WHERE id = $1`, [order.id]);
    expect((await choose(rider, order, routes[0])).status).toBe(409);
    expect(await journeyOf(rider)).toBeUndefined();
  });
});

describe('two orders', () => {
  const onAvenue = (column: number) => at(column + 0.5, -8);

  async function carryingTwo(farDueAt = inMinutes(60)) {
    const rider = await riderAt(onAvenue(0));
    const ends = (door) => endsAt(onAvenue(0), onAvenue(door));
    const near = await world.orderAt('picked_up', rider, ends(3));
    const far = await world.orderAt('picked_up', rider, { ...ends(-10), due_at: farDueAt });
    return { rider, near, far };
  }

  test('are collected before they are dropped off, in the quickest sequence', async () => {
    const rider = await riderAt(onAvenue(-14));
    const a = await world.orderAt('accepted', rider, endsAt(onAvenue(-12), onAvenue(10)));
    const b = await world.orderAt('accepted', rider, endsAt(onAvenue(2), onAvenue(-2)));
    expect(await sequenceOf(rider)).toEqual([
      ['pickup', a.id],
      ['pickup', b.id],
      ['dropoff', b.id],
      ['dropoff', a.id],
    ]);
  });

  test('count the first stop in the ETA of the second', async () => {
    const { rider, near, far } = await carryingTwo();
    const [first, second] = await arrivalsOf(rider);
    expect(first).toMatchObject({ orderId: near.id, isNext: true, afterAnotherCustomer: false });
    expect(second).toMatchObject({ orderId: far.id, isNext: false, afterAnotherCustomer: true });
    const between = await firstRoute(rider, onAvenue(3), onAvenue(-10));
    expect(second.etaS).toBe(first.etaS + 120 + between.durationS);
  });

  test('take longer if that keeps one from being late', async () => {
    const { rider, far } = await carryingTwo(inMinutes(4));
    expect((await rider.get('/plan')).body.stops).toMatchObject([
      { orderId: far.id, lateS: 0 },
      { lateS: 0 },
    ]);
  });

  test('start with the stop that the rider navigates to', async () => {
    const { rider, far } = await carryingTwo();
    await choose(rider, far, await firstRoute(rider, onAvenue(0), onAvenue(-10)));
    expect((await sequenceOf(rider))[0]).toEqual(['dropoff', far.id]);
  });

  test('an offer says how many minutes it adds, and whether it makes the order late', async () => {
    const rider = await world.rider({ vehicle: 'car' });
    const offer = (store, door, dueIn) =>
      world.order({ rider_id: rider.id, due_at: inMinutes(dueIn), ...endsAt(store, door) });
    const onTheWayThere = await offer(onAvenue(-10), onAvenue(-6), 1);
    expect((await rider.get('/plan')).body).toEqual({ stops: [], offers: [] });

    const inHand = { ...endsAt(onAvenue(-14), onAvenue(12)), due_at: inMinutes(8) };
    await world.orderAt('picked_up', rider, inHand);
    const acrossTown = await offer(at(0, 10.5), at(-12, 8.5), 90);
    const { offers } = (await rider.get(`/plan?from=${formatPoint(onAvenue(-14))}`)).body;
    expect(offers).toEqual([
      { orderId: acrossTown.id, addedMinutes: expect.closeTo(15, -0.8), makesLate: false },
      { orderId: onTheWayThere.id, addedMinutes: 5, makesLate: true },
    ]);
  });
});
