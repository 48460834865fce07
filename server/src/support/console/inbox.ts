import { type Inbox, type InboxQuery, type InboxTicket, MAX_QUEUE_COUNT } from '@pannier/domain';

import type { Sql } from '../../database';
import { readTickets, wordQuery } from '../tickets';

const PAGE_SIZE = 50;
const MAX_PINNED = 200;

const PINNED = `category = 'emergency' AND state <> 'closed'`;

/** Alerts that still sound come first, so the limit can never hide one behind those that do not. */
function readPinned(sql: Sql): Promise<InboxTicket[]> {
  return readTickets(
    sql,
    `WHERE ${PINNED}
     ORDER BY (SELECT acknowledged_at IS NOT NULL FROM emergency_alerts WHERE ticket_id = id), number
     LIMIT $1`,
    [MAX_PINNED],
  );
}

/** One more ticket than a page holds: longest wait first, but closed and found ones latest first. */
function readPage(sql: Sql, agentId: string, query: InboxQuery): Promise<InboxTicket[]> {
  const { queue, category, takenBy, search, after } = query;
  const values: unknown[] = [];
  const bind = (value: unknown): string => `$${values.push(value)}`;
  const [direction, beyond] = search || queue === 'closed' ? ['DESC', '<'] : ['ASC', '>'];

  const conditions = [
    `NOT (${PINNED})`,
    search ? `words @@ ${bind(wordQuery(search))}::tsquery` : `queue = ${bind(queue)}`,
  ];
  if (category) conditions.push(`category = ${bind(category)}`);
  if (takenBy)
    conditions.push(takenBy === 'me' ? `agent_id = ${bind(agentId)}` : 'agent_id IS NULL');
  if (after) {
    const [queuedMs, number] = after.split('_').map(Number);
    conditions.push(
      `(queued_at, number) ${beyond} (${bind(new Date(queuedMs ?? 0))}, ${bind(number)})`,
    );
  }
  return readTickets(
    sql,
    `WHERE ${conditions.join(' AND ')}
     ORDER BY queued_at ${direction}, number ${direction} LIMIT ${PAGE_SIZE + 1}`,
    values,
  );
}

function countQueues(sql: Sql): Promise<Inbox['counts']> {
  const countOf = (queue: string): string =>
    `(SELECT count(*) FROM (SELECT FROM support_tickets WHERE queue = '${queue}' AND NOT (${PINNED})
                             ORDER BY queued_at LIMIT $1) counted) AS ${queue}`;
  return sql.one(`SELECT ${countOf('agent')}, ${countOf('rider')}`, [MAX_QUEUE_COUNT]);
}

export async function readInbox(sql: Sql, agentId: string, query: InboxQuery): Promise<Inbox> {
  const [emergencies, page, counts] = await Promise.all([
    readPinned(sql),
    readPage(sql, agentId, query),
    countQueues(sql),
  ]);
  const last = page.length > PAGE_SIZE ? page[PAGE_SIZE - 1] : undefined;
  return {
    emergencies,
    tickets: page.slice(0, PAGE_SIZE),
    counts,
    next: last ? `${Date.parse(last.queuedAt)}_${last.number}` : null,
  };
}
