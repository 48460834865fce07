import {
  issueReportSchema,
  linkableOrdersSchema,
  messagePageSchema,
  messageSchema,
  newMessageSchema,
  newTicketSchema,
  ticketListSchema,
  ticketSchema,
} from '@pannier/domain';
import * as z from 'zod';

import { caller } from '../auth';
import { type App, idParamsSchema, writeOnce } from '../http';
import { startThread, writeInThread } from './chat';
import { reportIssue } from './issues';
import {
  checkMayRead,
  linkableOrders,
  messagesAfter,
  readMessage,
  readTicket,
  ticketsOfRider,
} from './tickets';

const LISTED_TICKETS = 100;

const riderConfig = { access: 'rider' } as const;
const openingConfig = { access: 'rider', rateLimit: { max: 60 } } as const;
const threadConfig = { access: 'signed-in' } as const;

export function registerTicketRoutes(app: App): void {
  app.get(
    '/tickets',
    {
      config: riderConfig,
      schema: {
        summary: "The rider's latest tickets, open ones first",
        querystring: z.object({
          only: z.literal('news').optional().describe('Unread, or written in within a day'),
        }),
        response: { 200: ticketListSchema },
      },
    },
    async (request) => {
      const { accountId } = caller(request);
      const onlyNews = request.query.only === 'news';
      return { tickets: await ticketsOfRider(app.db, accountId, LISTED_TICKETS, onlyNews) };
    },
  );

  app.post(
    '/tickets',
    {
      config: openingConfig,
      schema: { summary: 'Open a ticket', body: newTicketSchema, response: { 200: ticketSchema } },
    },
    (request) =>
      writeOnce(request, async (tx) =>
        readTicket(tx, await startThread(tx, caller(request).accountId, request.body)),
      ),
  );

  app.get(
    '/tickets/orders',
    {
      config: riderConfig,
      schema: {
        summary: 'The latest orders that a new ticket can be about',
        response: { 200: linkableOrdersSchema },
      },
    },
    async (request) => ({ orders: await linkableOrders(app.db, caller(request).accountId) }),
  );

  app.get(
    '/tickets/:id/messages',
    {
      config: threadConfig,
      schema: {
        summary: "A thread's messages after the last one held, for its rider and for agents",
        params: idParamsSchema,
        querystring: z.object({
          after: z.coerce.number().pipe(z.int32().nonnegative()).default(0),
        }),
        response: { 200: messagePageSchema },
      },
    },
    async (request) => {
      await checkMayRead(app.db, caller(request), request.params.id);
      return messagesAfter(app.db, request.params.id, request.query.after);
    },
  );

  app.post(
    '/tickets/:id/messages',
    {
      config: threadConfig,
      schema: {
        summary: 'Write in a thread without the socket',
        params: idParamsSchema,
        body: newMessageSchema,
        response: { 200: messageSchema },
      },
    },
    async (request) => {
      // The stored reply holds only the id: erasure would not find a copy of the text.
      const messageId = await writeOnce(request, async (tx) => {
        const stored = await writeInThread(tx, caller(request), request.params.id, request.body);
        return stored.message.id;
      });
      return readMessage(app.db, request.params.id, messageId);
    },
  );

  app.post(
    '/orders/:id/issues',
    {
      config: openingConfig,
      schema: {
        summary: 'Report a delay, a problem at the store or an unreachable customer',
        params: idParamsSchema,
        body: issueReportSchema,
        response: { 200: ticketSchema },
      },
    },
    (request) =>
      writeOnce(request, async (tx) => {
        const { accountId } = caller(request);
        return readTicket(tx, await reportIssue(tx, accountId, request.params.id, request.body));
      }),
  );
}
