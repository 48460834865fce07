import { randomUUID } from 'node:crypto';

import {
  type AgentAction,
  agentActionSchema,
  caseFileSchema,
  DONE,
  doneSchema,
  inboxQuerySchema,
  inboxSchema,
} from '@pannier/domain';

import { caller } from '../../auth';
import type { Transaction } from '../../database';
import { type ApiError, type App, idempotencyKey, idParamsSchema, writeOnce } from '../../http';
import { readCaseFile } from './caseFile';
import { readInbox } from './inbox';
import { type Actor, applyRemedy } from './remedies';
import { actOnTicket } from './ticketActions';
import { registerWatching } from './watching';

const config = { access: 'agent' } as const;

function perform(
  tx: Transaction,
  actor: Actor,
  action: AgentAction,
): Promise<ApiError | undefined | void> {
  switch (action.kind) {
    case 'cancel_order':
    case 'hand_back':
    case 'finish_order':
    case 'adjust_pay':
      return applyRemedy(tx, actor, action);
    default:
      return actOnTicket(tx, actor.agentId, actor.ticketId, action);
  }
}

export function registerConsole(app: App): void {
  registerWatching(app);

  app.get(
    '/agent/inbox',
    {
      config,
      schema: {
        summary: 'Open emergencies, then a page of tickets by longest wait',
        querystring: inboxQuerySchema,
        response: { 200: inboxSchema },
      },
    },
    (request) => readInbox(app.db, caller(request).accountId, request.query),
  );

  app.get(
    '/agent/tickets/:id',
    {
      config,
      schema: {
        summary: 'A ticket with its rider, position, orders and audit trail',
        params: idParamsSchema,
        response: { 200: caseFileSchema },
      },
    },
    (request) => readCaseFile(app.db, request.params.id),
  );

  app.post(
    '/agent/tickets/:id/actions',
    {
      config,
      schema: {
        summary: "Act on a ticket, or on its rider's order or pay",
        params: idParamsSchema,
        body: agentActionSchema,
        response: { 200: doneSchema },
      },
    },
    (request) => {
      const actor = {
        agentId: caller(request).accountId,
        ticketId: request.params.id,
        fingerprint: idempotencyKey(request) ?? randomUUID(),
      };
      return writeOnce(request, async (tx) => (await perform(tx, actor, request.body)) ?? DONE);
    },
  );
}
