import {
  type AgentEvent,
  type CaseFile,
  type ConnectionEvent,
  type InboxTicket,
  type Message,
  SECOND_MS,
} from '@pannier/domain';
import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useLiveSocket } from '../../shared';
import { KEYS } from './queries';
import { refreshSoon } from './refreshSoon';
import { noteRevoked } from './session';

export const POLL_WHILE_DOWN_S = 5;
// Ratings, tips and late photos announce nothing to agents.
const POLL_WHILE_LIVE_S = 30;

function refreshEverything(client: QueryClient): void {
  refreshSoon(client, KEYS.emergencies, KEYS.inbox, KEYS.tickets);
}

/** An alert shows and sounds without waiting for a fetch. */
function showTicket(client: QueryClient, ticket: InboxTicket): void {
  client.setQueryData<CaseFile>(KEYS.caseFile(ticket.id), (held) =>
    held && held.ticket.version < ticket.version ? { ...held, ticket } : undefined,
  );
  refreshSoon(client, KEYS.ticket(ticket.id), KEYS.inbox);
  if (ticket.category !== 'emergency') return;
  client.setQueryData<InboxTicket[]>(KEYS.emergencies, (held = []) => {
    const byId = new Map([...held, ticket].map((each) => [each.id, each]));
    return [...byId.values()].filter(({ state }) => state !== 'closed');
  });
  refreshSoon(client, KEYS.emergencies);
}

function apply(client: QueryClient, event: AgentEvent | ConnectionEvent): void {
  switch (event.type) {
    case 'ready':
      return refreshEverything(client);
    case 'ticket_update':
      return showTicket(client, event.ticket);
    case 'case_update':
      return refreshSoon(client, KEYS.caseFile(event.ticketId));
    case 'message': {
      const { message } = event;
      client.setQueryData<Message[]>(KEYS.messages(message.ticketId), (held) => held && [message]);
      return;
    }
    case 'position': {
      const { ticketId, position } = event;
      client.setQueryData<CaseFile>(
        KEYS.caseFile(ticketId),
        (held) => held && { ...held, position },
      );
    }
  }
}

/** Keeps every query current, and follows the open ticket's rider. Gives whether the feed is up. */
export function useFeed(token: string, openTicketId: string | undefined): boolean {
  const client = useQueryClient();
  const { live, send } = useLiveSocket<AgentEvent>(
    { token },
    { onEvent: (event) => apply(client, event), onRefused: () => noteRevoked(token) },
  );

  useEffect(() => {
    if (live && openTicketId) send({ type: 'ack', ticketId: openTicketId });
  }, [live, openTicketId, send]);

  useEffect(() => {
    const everyS = live ? POLL_WHILE_LIVE_S : POLL_WHILE_DOWN_S;
    const timer = setInterval(() => refreshEverything(client), everyS * SECOND_MS);
    return () => clearInterval(timer);
  }, [client, live]);

  return live;
}
