import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { clientEventSchema, formatPoint, MAX_PHOTO_BYTES } from '@pannier/domain';
import sharp from 'sharp';
import { afterAll, afterEach, expect, test } from 'vitest';
import * as z from 'zod';

import { TOWN, writeTown } from '../../../dev/town';
import { ROUTE_TABLE } from '../access/routeTable';
import { createStage } from '../access/stage';
import { clientOf, now, openSocket, photoForm, samplePhoto } from '../harness';
import { exampleOf, spoil, toJson, variantsOf } from './spoil';

const stage = await createStage();
const mapFolder = mkdtempSync(join(tmpdir(), 'pannier-test-'));
const MAP_FILE = await writeTown(mapFolder, { buildings: false });
const server = await stage.world.addServer({ environment: { MAP_FILE } });
await server.app.directions.ready();
afterAll(() => stage.close().finally(() => rmSync(mapFolder, { recursive: true })));

// Also covers sockets and jobs, whose faults no status shows.
afterEach(() => {
  const lines = [server, stage.world.server].flatMap(({ logLines }) => logLines.splice(0));
  expect(lines.filter((line) => line.includes('"err":'))).toEqual([]);
});

const JSON_TYPE = { 'content-type': 'application/json' };
const ODD_QUERIES = ['?%', '?a=%ED%A0%80&a=%00', '?__proto__[a]=1&constructor=1'];
const ODD_PARAMETERS = ['%00', '%zz', '%ED%A0%80', '..%2F..', '-1', '1e400', 'x'.repeat(5000)];
const ODD_HEADERS = [
  { 'content-type': 'text/plain' },
  { 'content-type': 'multipart/form-data' },
  { 'content-type': 'multipart/form-data; boundary=x' },
  { 'content-type': ';;', 'content-length': '1' },
  { 'idempotency-key': 'k'.repeat(5000) },
  { 'idempotency-key': `ÿ\\'"` },
  { authorization: `Bearer ÿ'` },
  { range: 'bytes=99-1', 'if-match': '"', 'accept-encoding': ';q=', 'content-encoding': 'gzip' },
  { range: 'bytes=9999-' },
];

function knownFields({ order, ticket }) {
  const [from, to] = [TOWN.stores[0], TOWN.addresses[0]].map(formatPoint);
  return { orderId: order.id, pin: order.deliveryPin, ticketId: ticket.id, from, to };
}

function queryString(query) {
  const pairs = Object.entries(query ?? {}).flatMap(([name, value]) =>
    // A repeated name is how a query spells a list.
    (Array.isArray(value) ? [1, 2] : [value ?? []].flat()).map((each) => [name, toJson(each)]),
  );
  const plain = pairs.map(([name, json]) => [name, json[0] === '"' ? JSON.parse(json) : json]);
  return `?${new URLSearchParams(plain)}`;
}

/** A route's good request, followed by copies of it with one part spoiled. */
function* requestsTo(method: string, pattern: string, known) {
  const path = pattern.replace(/:(\w+)/g, '{$1}');
  const operation = server.app.swagger().paths[path]?.[method.toLowerCase()];
  const inQuery = operation?.parameters?.filter((parameter) => parameter.in === 'query') ?? [];
  const querySchema = { properties: Object.fromEntries(inQuery.map((p) => [p.name, p.schema])) };
  const query = Object.fromEntries(inQuery.map(({ name }) => [name, known[name]]));
  const address = (values) => pattern.replace(/:(\w+)/g, (_, name) => values[name] ?? '14');
  const bodySchema = operation?.requestBody?.content['application/json'].schema;

  for (const schema of variantsOf(bodySchema ?? {})) {
    const body = bodySchema && exampleOf(schema, known);
    const good = { url: address(known) + queryString(query), body, headers: {} };
    yield { ...good, isGood: true };
    for (const odd of body ? spoil(schema, body) : []) yield { ...good, body: odd };
    if (schema !== variantsOf(bodySchema ?? schema)[0]) continue;
    const queries = inQuery.length > 0 ? [...spoil(querySchema, query)].map(queryString) : [];
    for (const odd of [...queries, ...ODD_QUERIES]) yield { ...good, url: address(known) + odd };
    for (const headers of ODD_HEADERS) yield { ...good, headers };
    for (const [, name] of pattern.matchAll(/:(\w+)/g)) {
      for (const odd of ODD_PARAMETERS) yield { ...good, url: address({ ...known, [name]: odd }) };
    }
  }
}

const routes = server.app.declaredRoutes
  .filter(({ method }) => method !== 'HEAD')
  .map(({ method, url, access }) => [method, url, access]);

test.each(routes)('%s %s', { timeout: 120_000 }, async (method, url, access) => {
  const entry = ROUTE_TABLE[`${method} ${url}`];
  const usesUpOrder = /state|proof|rating/.test(url);
  let scene;
  async function setUp({ newPeople }) {
    if (newPeople) scene = await stage.scene({ ...entry, ownPeople: method !== 'GET' });
    else {
      await stage.world.db.run(`UPDATE orders SET state = 'cancelled' WHERE ended_at IS NULL`);
      scene.order = await stage.world.orderAt(entry.state ?? 'delivered', scene.rider);
    }
    const known = {
      ...{ id: (await entry.id?.(scene)) ?? scene.order.id, token: scene.order.trackingToken },
      ...{ name: 'page.js', version: '0123456789abcdef', phone: '06 39 98 00 00' },
      ...knownFields(scene),
      ...entry.body?.(scene),
    };
    const { call } = clientOf(server, scene.tokens[access === 'agent' ? 'agent' : 'rider']);
    const send = ({ url, body, headers }) =>
      call(method, url, toJson(body), { ...JSON_TYPE, ...headers });
    return { send, requests: [...requestsTo(method, url, known)] };
  }

  let { send, requests } = await setUp({ newPeople: true });
  for (const nth of requests.keys()) {
    let reply = await send(requests[nth]);
    // A spent limit would keep the rest from reaching the handler.
    if (reply.code === 'too_many_requests' || reply.code === 'too_many_reports') {
      ({ send, requests } = await setUp({ newPeople: true }));
      reply = await send(requests[nth]);
    }
    const request = requests[nth];
    const told = `${toJson(request).slice(0, 400)} gave ${reply.status} ${reply.code}`;
    expect.soft(reply.status, told).toBeLessThan(500);
    if (reply.status >= 400) expect.soft(reply.code, told).toBeDefined();
    if ('isGood' in request) expect.soft(reply.status, told).not.toBe(400);
    if (reply.status === 200 && usesUpOrder) ({ requests } = await setUp({ newPeople: false }));
  }
});

test('bogus and oversized photos are refused', async () => {
  const { rider, order } = await stage.scene({ state: 'near_customer', ownPeople: true });
  const jpeg = await samplePhoto();
  const vast = Buffer.from(await sharp(jpeg).jpeg().toBuffer());
  // The frame header's height and width.
  vast.fill(0x7f, vast.indexOf('ffc0', 0, 'hex') + 5, vast.indexOf('ffc0', 0, 'hex') + 9);
  const photos = [
    [Buffer.alloc(0), 422],
    [Buffer.from('not a photo'), 422],
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 422],
    [jpeg.subarray(0, 200), 422],
    [vast, 422],
    [await sharp(jpeg).tiff().toBuffer(), 422],
    [Buffer.alloc(MAX_PHOTO_BYTES + 1), 413],
  ] as const;
  const fields = { orderId: order.id, at: now(), state: 'delivered', reason: 'order_ended' };
  for (const url of ['/proof', `/orders/${order.id}/refused-work`]) {
    for (const [photo, status] of photos) {
      expect((await rider.post(url, photoForm(fields, photo))).status).toBe(status);
    }
    for (const odd of [{ lat: 'north' }, { note: 'a\0b' }, { ['__proto__']: 'x' }]) {
      expect((await rider.post(url, photoForm({ ...fields, ...odd }, jpeg))).status).toBe(400);
    }
    const cutShort = '--x\r\ncontent-disposition: form-data; name="photo"; filename="a"\r\n\r\nab';
    const asForm = { 'content-type': 'multipart/form-data; boundary=x' };
    expect((await rider.post(url, cutShort, asForm)).status).toBe(400);
  }
});

test.each(['rider', 'agent', 'link'])('socket events from the %s', async (caller) => {
  const scene = await stage.scene({ state: 'offered' });
  const hello = { [caller === 'link' ? 'trackingToken' : 'token']: scene.tokens[caller] };
  for (const schema of variantsOf(z.toJSONSchema(clientEventSchema, { io: 'input' }))) {
    const good = exampleOf(schema, knownFields(scene));
    const odd = [...spoil(schema, good)];
    const { socket, send, received } = await openSocket(server, hello);
    for (const event of odd) socket.send(toJson(event) ?? Buffer.from([0xff, 0]));
    send({ type: 'ping' });
    await expect.poll(() => received('pong')).toHaveLength(1);
    // Only a socket's first hello is looked at.
    const greetings = odd.filter((event) => event?.type === 'hello');
    for (const event of greetings) (await openSocket(server, event)).socket.close();
  }
});

test('whatever was accepted can be read back', async () => {
  const { db, agent } = stage.world;
  await expect.poll(() => db.run(`SELECT FROM jobs WHERE lane LIKE 'settle:%'`)).toBe(0);
  const { get } = await agent();
  for (const { id } of await db.rows<any>('SELECT id FROM support_tickets')) {
    expect((await get(`/agent/tickets/${id}`)).status).toBe(200);
    expect((await get(`/tickets/${id}/messages`)).status).toBe(200);
  }
});
