import type { App } from '../../http';
import { readPositions } from './caseFile';

// One for each tab that an agent is likely to have open.
const WATCHES_PER_AGENT = 8;

interface Watch {
  agentId: string;
  ticketId: string;
  riderId: string;
}

/** An agent's `ack` of a thread asks for its rider's movements and for changes to their orders. */
export function registerWatching({ bus, sockets, db }: App): void {
  const watches = new Map<string, Watch[]>();

  function watchesOf(riderIds: string[]): Watch[] {
    const riders = new Set(riderIds);
    return sockets
      .connected('agent')
      .flatMap((agentId) => watches.get(agentId) ?? [])
      .filter(({ riderId }) => riders.has(riderId));
  }

  function announceChange(riderIds: string[]): void {
    for (const { agentId, ticketId } of watchesOf(riderIds)) {
      sockets.send('agent', agentId, { type: 'case_update', ticketId });
    }
  }

  sockets.on('ack', async ({ ticketId }, { audience, id: agentId }) => {
    if (audience !== 'agent' || !ticketId) return;
    const ticket = await db.first<Omit<Watch, 'agentId'>>(
      'SELECT id AS ticket_id, rider_id FROM support_tickets WHERE id = $1',
      [ticketId],
    );
    if (!ticket) return;
    const others =
      watches.get(agentId)?.filter((watch) => watch.ticketId !== ticket.ticketId) ?? [];
    watches.set(agentId, [...others, { ...ticket, agentId }].slice(-WATCHES_PER_AGENT));
  });

  bus.on('position', async (riderIds) => {
    const watching = watchesOf(riderIds);
    if (watching.length === 0) return;
    const ticketIds = watching.map(({ ticketId }) => ticketId);
    for (const sighting of await readPositions(db, ticketIds)) {
      for (const { agentId, ticketId } of watching) {
        if (ticketId !== sighting.ticketId) continue;
        sockets.send('agent', agentId, { type: 'position', ...sighting });
      }
    }
  });

  bus.on('rider', announceChange);
  bus.on('order', async (orderIds) => {
    if (!sockets.connected('agent').some((agentId) => watches.has(agentId))) return;
    const orders = await db.hot.rows<{ riderId: string }>(
      'SELECT rider_id FROM orders WHERE id = ANY ($1) AND rider_id IS NOT NULL',
      [orderIds],
    );
    announceChange(orders.map(({ riderId }) => riderId));
  });
}
