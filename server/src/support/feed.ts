import { type Message, ticketSchema } from '@pannier/domain';

import { ApiError, type App } from '../http';
import { markRead, writeInThread } from './chat';
import { MESSAGE_COLUMNS, readTickets } from './tickets';

async function sendTickets({ db, sockets }: App, ticketIds: string[]): Promise<void> {
  for (const ticket of await readTickets(db.hot, 'WHERE id = ANY ($1)', [ticketIds])) {
    sockets.broadcast('agent', { type: 'ticket_update', ticket });
    const riderView = ticketSchema.parse(ticket);
    sockets.send('rider', ticket.riderId, { type: 'ticket_update', ticket: riderView });
  }
}

async function sendMessages({ db, sockets }: App, noticeIds: string[]): Promise<void> {
  const rows = await db.hot.rows<Message & { riderId: string }>(
    `SELECT ${MESSAGE_COLUMNS}, rider_id
       FROM support_messages JOIN support_tickets ticket ON ticket.id = ticket_id
      WHERE notice_id = ANY ($1) ORDER BY support_messages.id`,
    [noticeIds],
  );
  for (const { riderId, ...message } of rows) {
    sockets.broadcast('agent', { type: 'message', message });
    sockets.send('rider', riderId, { type: 'message', message });
  }
}

/** Carries threads to and from their riders and every agent, on whichever server they are. */
export function registerThreadFeed(app: App): void {
  const { bus, sockets, db } = app;
  bus.on('ticket', (ticketIds) => sendTickets(app, ticketIds));
  bus.on('message', (noticeIds) => sendMessages(app, noticeIds));

  sockets.on('message', async ({ ticketId, clientId, text }, { audience, id }) => {
    if (audience === 'customer')
      throw new ApiError(403, 'forbidden', 'Sign in to write to support.');
    try {
      const { message, isRepeat } = await db.transaction((tx) =>
        writeInThread(tx, { role: audience, accountId: id }, ticketId, { clientId, text }),
      );
      // A new message reaches its sender like everyone else. A repeat announces nothing.
      return isRepeat ? { type: 'message', message } : undefined;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return { type: 'message_refused', clientId, ...error.body };
    }
  });

  sockets.on('ack', async ({ ticketId, messageId }, { audience, id }) => {
    if (audience === 'rider' && ticketId && messageId) await markRead(db, id, ticketId, messageId);
  });
}
