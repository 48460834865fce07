import type { AgentActionOf } from '@pannier/domain';

import type { Transaction } from '../../database';
import { ApiError } from '../../http';
import { recordAction } from '../audit';
import { acknowledgeAlert, endAlert } from '../emergencies/alerts';
import { type HeldTicket, holdTicket } from '../tickets';

type TicketAction = AgentActionOf<'take' | 'release' | 'acknowledge' | 'close' | 'reopen' | 'note'>;

/** An agent must not close over words, or a further alert, that they have not yet seen. */
async function checkNothingUnseen(
  tx: Transaction,
  ticket: HeldTicket,
  lastSeenId: number,
): Promise<void> {
  const unseen = await tx.run(
    `SELECT FROM support_messages WHERE ticket_id = $1 AND id > $2 AND author <> 'agent' LIMIT 1`,
    [ticket.id, lastSeenId],
  );
  if (unseen) {
    throw new ApiError(409, 'unseen_message', 'A new message has just arrived. Read it first.');
  }
}

/** Gives whether anything changed. */
async function apply(
  tx: Transaction,
  agentId: string,
  ticket: HeldTicket,
  action: Exclude<TicketAction, { kind: 'acknowledge' }>,
): Promise<boolean> {
  const set = async (column: 'agent_id' | 'state', value: string | null): Promise<boolean> => {
    const statement = `UPDATE support_tickets SET ${column} = $2
                        WHERE id = $1 AND ${column} IS DISTINCT FROM $2`;
    return (await tx.run(statement, [ticket.id, value])) > 0;
  };
  switch (action.kind) {
    case 'note':
      // The new version tells other agents to fetch the trail.
      await tx.run('UPDATE support_tickets SET version = version + 1 WHERE id = $1', [ticket.id]);
      return true;
    case 'take':
      return set('agent_id', agentId);
    case 'release':
      return set('agent_id', null);
    case 'reopen':
      return ticket.state === 'closed' && set('state', 'waiting_agent');
    case 'close':
      if (ticket.state === 'closed') return false;
      if (action.lastSeenId !== undefined) await checkNothingUnseen(tx, ticket, action.lastSeenId);
      await acknowledgeAlert(tx, ticket, agentId);
      await endAlert(tx, ticket);
      return set('state', 'closed');
  }
}

export async function actOnTicket(
  tx: Transaction,
  agentId: string,
  ticketId: string,
  action: TicketAction,
): Promise<void> {
  const ticket = await holdTicket(tx, ticketId);
  if (action.kind === 'acknowledge') return acknowledgeAlert(tx, ticket, agentId);
  if (await apply(tx, agentId, ticket, action)) await recordAction(tx, ticket, agentId, action);
}
