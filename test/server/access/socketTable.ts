import { randomUUID } from 'node:crypto';

import { now, STORE } from '../harness';
import { say } from '../support/helpers';

interface FeedEntry {
  state?: string;
  cause: (scene) => Promise<unknown>;
  /** The event that each caller gets. The link and another rider get none unless named. */
  heardBy: Record<string, string>;
}

const ping = ({ rider }) => rider.post('/pings', { pings: [{ ...STORE, at: now() }] });

/** What the server sends about the rider, once every socket has asked for their ticket and order. */
export const FEED_TABLE: Record<string, FeedEntry> = {
  'a named offer': {
    cause: ({ world, rider }) => world.order({ rider_id: rider.id }),
    heardBy: { rider: 'offer', agent: 'case_update' },
  },
  'a step of the order': {
    state: 'accepted',
    cause: ({ rider, order }) =>
      rider.post(`/orders/${order.id}/state`, { state: 'at_store', at: now() }),
    heardBy: { link: 'order_update', rider: 'order_update', agent: 'case_update' },
  },
  'a position before pick-up': {
    state: 'at_store',
    cause: ping,
    heardBy: { link: 'time only', agent: 'position' },
  },
  'a position with the order on board': {
    state: 'picked_up',
    cause: ping,
    heardBy: { link: 'position', agent: 'position' },
  },
  'a position after the delivery': { cause: ping, heardBy: { agent: 'position' } },
  'a tip': {
    cause: ({ world, rider }) => world.credit(rider.id, 'tip', 200),
    heardBy: { rider: 'changed' },
  },
  'a message': {
    cause: ({ agent, ticket }) => say(agent, ticket, 'Hello'),
    heardBy: { rider: 'message', agent: 'message' },
  },
  'an emergency': {
    cause: ({ rider }) => rider.post('/emergency', { at: now() }),
    heardBy: { rider: 'ticket_update', agent: 'ticket_update' },
  },
};

interface SentEntry {
  event: (scene) => object;
  changesTicketFor: string[];
  /** All that the link and another rider get back. */
  refusals?: Record<string, string[]>;
}

/** Every event that a client can send, aimed at the rider's ticket. */
export const SENT_TABLE: Record<string, SentEntry> = {
  ping: { event: () => ({}), changesTicketFor: [] },
  hello: { event: () => ({}), changesTicketFor: [] },
  ack: {
    event: ({ ticket }) => ({ ticketId: ticket.id, messageId: 1 }),
    changesTicketFor: ['rider'],
  },
  message: {
    event: ({ ticket }) => ({ ticketId: ticket.id, clientId: randomUUID(), text: 'Hello' }),
    changesTicketFor: ['rider', 'agent'],
    refusals: { link: ['error'], otherRider: ['message_refused'] },
  },
};
