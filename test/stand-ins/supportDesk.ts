import { randomUUID } from 'node:crypto';

import type { Message, Ticket } from '@pannier/domain';

/** Adds tickets and their threads to the in-memory server, over HTTP and its socket. */
export function addSupportDesk(server) {
  const tickets: Ticket[] = [];
  const messages: Message[] = [];

  function store(ticketId, author, text, clientId = randomUUID()) {
    const repeat = messages.find((message) => message.clientId === clientId);
    if (repeat) return repeat;
    const ticket = tickets.find(({ id }) => id === ticketId)!;
    const [id, at] = [ticket.lastMessageId + 1, new Date().toISOString()];
    const fromAgent = author === 'agent';
    Object.assign(ticket, {
      version: ticket.version + 1,
      state: fromAgent ? 'waiting_rider' : 'waiting_agent',
      lastMessageId: id,
      lastMessageAt: at,
      preview: text,
      unread: ticket.unread + Number(fromAgent),
    });
    messages.push({
      id,
      ticketId,
      clientId,
      author,
      agentName: fromAgent ? 'Noor' : null,
      text,
      at,
    });
    return messages.at(-1);
  }

  function open({ category = 'delay', text = 'I am late', orderId = null } = {}) {
    const createdAt = new Date().toISOString();
    const alert = { raisedAt: createdAt, acknowledgedAt: null, safeAt: null };
    const ticket = {
      id: randomUUID(),
      number: tickets.length + 1,
      version: 1,
      riderId: server.rider.id,
      orderId,
      storeName: null,
      category,
      subject: category,
      channelId: 'channel',
      createdAt,
      lastMessageId: 0,
      unread: 0,
      alert: category === 'emergency' ? alert : null,
      waitEndsAt: null,
    } as Ticket;
    tickets.push(ticket);
    store(ticket.id, 'rider', text);
    return ticket;
  }

  server.route('GET /tickets', () => ({ tickets }));
  server.route('POST /tickets', ({ body }) => open(body));
  server.route('GET /tickets/orders', () => ({ orders: [] }));
  server.route('POST /emergency', () => open({ category: 'emergency' }));
  server.route('POST /emergency/safe', () => ({ done: true }));
  server.route('GET /tickets/:id/messages', ({ params, query }) => ({
    messages: messages.filter(
      ({ ticketId, id }) => ticketId === params.id && id > Number(query.after),
    ),
    more: false,
  }));
  server.route('POST /tickets/:id/messages', ({ params, body }) =>
    store(params.id, 'rider', body.text, body.clientId),
  );
  server.socket.answer('message', ({ ticketId, text, clientId }) => ({
    type: 'message',
    message: store(ticketId, 'rider', text, clientId),
  }));

  return {
    open,
    tickets,
    texts: () => messages.map(({ text }) => text),
    /** An agent writes. With `unheard`, the socket says nothing of it. */
    reply(ticket: Ticket, text: string, { unheard = false } = {}) {
      const message = store(ticket.id, 'agent', text);
      if (unheard) return;
      server.socket.emit({ type: 'message', message });
      server.socket.emit({ type: 'ticket_update', ticket });
    },
  };
}
