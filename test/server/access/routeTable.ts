import { randomUUID } from 'node:crypto';

import { encodeLine } from '@pannier/domain';

import { DOOR, now, STORE } from '../harness';

// Statuses for: a stranger, the customer's link, another rider, the rider, an agent.
const anyone = (status = 200) => Array(5).fill(status);
const riders = (status = 200) => [401, 401, status, status, 403];
const SIGNED_IN = [401, 401, 200, 200, 200];
const ITS_RIDER = [401, 401, 404, 200, 403];
const ITS_RIDER_AND_AGENTS = [401, 401, 404, 200, 200];
const AGENTS = [401, 401, 403, 403, 200];
const ITS_CUSTOMER = [404, 200, 404, 404, 404];

interface RouteEntry {
  gives: number[];
  /** The order's state beforehand. Delivered with a photo, unless said otherwise. */
  state?: string;
  ownPeople?: boolean;
  /** Fills `:id`, which is otherwise the order's. `:token` is whatever token the caller holds. */
  id?: (scene) => string | Promise<string>;
  /** The whole address, where the route's own does not do. */
  url?: string;
  body?: (scene) => object;
}

const ticketId = ({ ticket }) => ticket.id;
const unknownAccount = () => ({
  identifier: `${randomUUID()}@pannier.test`,
  password: 'not the password',
  passwordCode: 'WRONG',
});
const straightLine = () => ({ polyline: encodeLine([STORE, DOOR]) });
const noChallenge = () => ({ challengeId: randomUUID(), code: '123456' });

export const ROUTE_TABLE: Record<string, RouteEntry> = {
  'GET /ws': { gives: anyone(426) },
  'GET /t/:token': { gives: anyone() },
  'GET /t/:token/': { gives: anyone() },
  'GET /console': { gives: anyone() },
  'GET /console/': { gives: anyone() },
  'GET /static/:name': { gives: anyone(), url: '/static/page.js' },
  'GET /health/live': { gives: anyone() },
  'GET /health/ready': { gives: anyone() },
  'GET /openapi.json': { gives: anyone() },
  'GET /metrics': { gives: anyone(404) },
  'GET /operator': { gives: anyone() },
  'GET /tiles/base-map': { gives: anyone() },
  'GET /tiles/:version/:z/:x/:y': { gives: anyone(404), url: '/tiles/0123456789abcdef/14/1/1' },

  'POST /auth/login': { gives: anyone(422), body: unknownAccount },
  'POST /auth/password': { gives: anyone(422), body: unknownAccount },
  'POST /auth/resend': { gives: anyone(410), body: noChallenge },
  'POST /auth/verify': { gives: anyone(410), body: noChallenge },
  'POST /auth/logout': { gives: SIGNED_IN, ownPeople: true },

  'GET /me': { gives: riders() },
  'PATCH /me': { gives: riders(), body: () => ({ vehicleType: 'bike' }) },
  'PUT /me/status': { gives: riders(), body: () => ({ status: 'online' }) },
  'PUT /me/device': { gives: riders(), body: () => ({ platform: 'ios', token: randomUUID() }) },
  'POST /pings': { gives: riders(), body: () => ({ pings: [{ ...STORE, at: now() }] }) },
  'POST /deletion': { gives: riders(), ownPeople: true },

  'GET /orders': { gives: riders(), state: 'accepted' },
  // An order that could have been offered to the whole zone says that it was taken, and no more.
  'GET /orders/:id': { gives: [401, 401, 409, 200, 403], state: 'accepted' },
  'POST /orders/:id/accept': { gives: ITS_RIDER, state: 'offered' },
  'POST /orders/:id/decline': { gives: ITS_RIDER, state: 'offered' },
  'POST /orders/:id/state': {
    gives: ITS_RIDER,
    state: 'accepted',
    body: () => ({ state: 'at_store', at: now() }),
  },
  'POST /orders/:id/call': { gives: ITS_RIDER, state: 'picked_up' },
  'POST /orders/:id/issues': {
    gives: ITS_RIDER,
    state: 'accepted',
    body: () => ({ kind: 'running_late' }),
  },
  'POST /orders/:id/refused-work': {
    gives: ITS_RIDER,
    body: () => ({ state: 'failed', reason: 'order_ended', at: now() }),
  },
  'POST /proof': {
    gives: ITS_RIDER,
    state: 'near_customer',
    body: ({ order }) => ({ orderId: order.id, pin: order.deliveryPin, at: now() }),
  },
  'GET /photos/:id': {
    gives: ITS_RIDER_AND_AGENTS,
    id: async ({ world, order }) =>
      (await world.db.one('SELECT id FROM photos WHERE order_id = $1', [order.id])).id,
  },

  // This server has no map, so a rider who is let in finds routing unavailable.
  'GET /route': { gives: riders(503), url: '/route?from=48.85,2.35&to=48.86,2.33' },
  'POST /route/traffic': { gives: riders(503), body: straightLine },
  'PUT /orders/:id/route': { gives: ITS_RIDER, state: 'picked_up', body: straightLine },
  'GET /plan': { gives: riders(), state: 'accepted', url: '/plan?from=48.85,2.35' },

  'GET /tracking/:token': { gives: ITS_CUSTOMER },
  'GET /tracking/:token/road': { gives: ITS_CUSTOMER },
  'GET /tracking/:token/photo': { gives: ITS_CUSTOMER },
  'POST /tracking/:token/rating': { gives: ITS_CUSTOMER, body: () => ({ stars: 5 }) },
  'POST /tracking/:token/erasure': { gives: ITS_CUSTOMER },

  'GET /earnings': { gives: riders() },
  'GET /history': { gives: riders(), url: '/history?period=day' },
  'POST /payouts': { gives: riders(), body: () => ({ amount: 1000 }) },
  'GET /payouts/:id': {
    gives: ITS_RIDER,
    id: async ({ rider }) => (await rider.withdraw(1000)).body.id,
  },

  'POST /emergency': { gives: riders(), body: () => ({ ...DOOR, at: now() }) },
  'POST /emergency/safe': { gives: riders() },
  'GET /tickets': { gives: riders() },
  'GET /tickets/orders': { gives: riders() },
  'POST /tickets': {
    gives: ITS_RIDER,
    body: ({ order }) => ({ category: 'payment', text: 'Hello', orderId: order.id }),
  },
  'GET /tickets/:id/messages': { gives: ITS_RIDER_AND_AGENTS, id: ticketId },
  'POST /tickets/:id/messages': {
    gives: ITS_RIDER_AND_AGENTS,
    id: ticketId,
    body: () => ({ clientId: randomUUID(), text: 'Hello' }),
  },
  'GET /agent/inbox': { gives: AGENTS },
  'GET /agent/tickets/:id': { gives: AGENTS, id: ticketId },
  'POST /agent/tickets/:id/actions': {
    gives: AGENTS,
    id: ticketId,
    body: () => ({ kind: 'adjust_pay', amount: 100, reason: 'Goodwill' }),
  },
};
