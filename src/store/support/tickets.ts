import { type Ticket, ticketSchema } from '@pannier/domain';
import { createSelector } from '@reduxjs/toolkit';
import * as z from 'zod';

import { defineKept } from '../kept';
import { onSocketEvent, sendSocketEvent } from '../socket/events';
import type { AppThunk, RootState } from '../store';
import { keptDraft, keptThread } from './threads';

const keptTickets = defineKept(
  'tickets',
  z.object({
    tickets: z.array(ticketSchema),
    /** Whether the whole list has ever come, so that none means none. */
    listed: z.boolean(),
  }),
);

const isClosed = (ticket: Ticket): number => Number(ticket.state === 'closed');

/** Open ones first, each part by its last message. Undefined while nothing is known. */
export const selectTickets = createSelector(
  [(state: RootState) => keptTickets.select(state)],
  (kept) => {
    if (!kept || (!kept.listed && kept.tickets.length === 0)) return undefined;
    return [...kept.tickets].sort(
      (a, b) =>
        isClosed(a) - isClosed(b) || Date.parse(b.lastMessageAt) - Date.parse(a.lastMessageAt),
    );
  },
);

export function selectTicket(state: RootState, ticketId: string | undefined): Ticket | undefined {
  return selectTickets(state)?.find(({ id }) => id === ticketId);
}

/**
 * Keeps the newer version of each ticket. A whole list also gives `askedWith`, the tickets held
 * when it was asked for: those of them that it lacks are gone.
 */
export function ticketsReceived(arrived: Ticket[], askedWith?: Ticket[]): AppThunk {
  return (dispatch, getState) => {
    const { tickets = [], listed = false } = keptTickets.select(getState()) ?? {};
    const byId = new Map(tickets.map((ticket) => [ticket.id, ticket]));
    for (const { id } of askedWith ?? []) {
      if (arrived.some((ticket) => ticket.id === id)) continue;
      byId.delete(id);
      void dispatch(keptThread.forget(id));
      void dispatch(keptDraft.forget(id));
    }
    for (const ticket of arrived) {
      if (ticket.version > (byId.get(ticket.id)?.version ?? 0)) byId.set(ticket.id, ticket);
    }
    void dispatch(
      keptTickets.save({ tickets: [...byId.values()], listed: listed || Boolean(askedWith) }),
    );
  };
}

/** Clears the unread mark at once, even while the server cannot be told. */
export function markThreadRead(ticketId: string, messageId: number): AppThunk {
  return (dispatch, getState) => {
    dispatch(sendSocketEvent({ type: 'ack', ticketId, messageId }));
    const kept = keptTickets.select(getState());
    const read = selectTicket(getState(), ticketId);
    if (!kept || !read?.unread || read.lastMessageId > messageId) return;
    const tickets = kept.tickets.map((ticket) =>
      ticket === read ? { ...read, unread: 0 } : ticket,
    );
    void dispatch(keptTickets.save({ ...kept, tickets }));
  };
}

onSocketEvent('ticket_update', ({ ticket }) => ticketsReceived([ticket]));
