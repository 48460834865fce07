import type { AgentActionKind, AuditEntry } from '@pannier/domain';

import type { Sql, Transaction } from '../database';
import type { HeldTicket } from './tickets';

const MAX_TRAIL_LENGTH = 500;

interface AuditedAction {
  kind: AgentActionKind;
  orderId?: string | null | undefined;
  amount?: number;
  reason?: string;
}

export async function recordAction(
  tx: Transaction,
  ticket: HeldTicket,
  agentId: string,
  { kind, orderId, amount, reason }: AuditedAction,
): Promise<void> {
  await tx.run(
    `INSERT INTO agent_actions (kind, agent_id, rider_id, ticket_id, order_id, amount, reason)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [kind, agentId, ticket.riderId, ticket.id, orderId, amount, reason],
  );
}

/** What agents have done on a ticket, oldest first. */
export async function readTrail(sql: Sql, ticketId: string): Promise<AuditEntry[]> {
  const latest = await sql.rows<AuditEntry>(
    `SELECT action.id, kind, display_name AS agent_name, platform_ref AS order_ref, amount, reason, at
       FROM agent_actions action
       JOIN agents ON agents.id = agent_id
       LEFT JOIN orders ON orders.id = order_id
      WHERE ticket_id = $1 ORDER BY action.id DESC LIMIT $2`,
    [ticketId, MAX_TRAIL_LENGTH],
  );
  return latest.reverse();
}
