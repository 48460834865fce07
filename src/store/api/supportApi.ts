import {
  type IssueReport,
  lastUnbrokenId,
  type LinkableOrders,
  linkableOrdersSchema,
  messagePageSchema,
  type NewTicket,
  type Ticket,
  type TicketList,
  ticketListSchema,
  ticketSchema,
} from '@pannier/domain';

import { ignoreFailure, isRefusal, toFailure } from '../failure';
import type { AppThunk, RootState } from '../store';
import { keptThread, messagesReceived, selectTickets, ticketsReceived } from '../support';
import { api, thunkQuery } from './api';
import { callServer } from './transport';

function fetchMissedMessages(ticketId: string): AppThunk<Promise<null>> {
  return async (dispatch, getState) => {
    const after = lastUnbrokenId(keptThread.select(getState(), ticketId) ?? []);
    const url = `/tickets/${encodeURIComponent(ticketId)}/messages`;
    const page = await dispatch(callServer({ url, params: { after }, reply: messagePageSchema }));
    dispatch(messagesReceived(ticketId, page.messages));
    return page.more ? dispatch(fetchMissedMessages(ticketId)) : null;
  };
}

/** Tickets and threads land in the copies on disk, which the socket also feeds and screens read. */
const supportApi = api.injectEndpoints({
  endpoints: (build) => ({
    syncTickets: build.query<TicketList, { only?: 'news' }>({
      query: (params) => ({ url: '/tickets', params, reply: ticketListSchema }),
      providesTags: ['tickets'],
      async onQueryStarted({ only }, { dispatch, getState, queryFulfilled }) {
        const held = selectTickets(getState() as RootState) ?? [];
        const reply = await queryFulfilled.catch(ignoreFailure);
        if (reply) dispatch(ticketsReceived(reply.data.tickets, only ? undefined : held));
      },
    }),
    syncThread: build.query<null, string>({
      queryFn: thunkQuery(fetchMissedMessages),
      providesTags: ['tickets'],
    }),
    getLinkableOrders: build.query<LinkableOrders, void>({
      query: () => ({ url: '/tickets/orders', reply: linkableOrdersSchema }),
      providesTags: ['tickets'],
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useSyncTicketsQuery, useSyncThreadQuery, useGetLinkableOrdersQuery } = supportApi;

/** The keys of requests whose answer was lost. Sent again unchanged, one must not count twice. */
const unanswered = new Map<string, string>();

function postForTicket(url: string, body: object): AppThunk<Promise<Ticket>> {
  return async (dispatch, _getState, { services }) => {
    const attempt = JSON.stringify([url, body]);
    const idempotencyKey = unanswered.get(attempt) ?? services.newId();
    unanswered.set(attempt, idempotencyKey);
    const ticket = await dispatch(
      callServer({ url, method: 'POST', body, reply: ticketSchema, idempotencyKey }),
    ).catch((error: unknown) => {
      if (isRefusal(toFailure(error))) unanswered.delete(attempt);
      throw error;
    });
    unanswered.delete(attempt);
    dispatch(ticketsReceived([ticket]));
    return ticket;
  };
}

export function askSupport(ticket: NewTicket): AppThunk<Promise<Ticket>> {
  return postForTicket('/tickets', ticket);
}

export function reportIssue(orderId: string, report: IssueReport): AppThunk<Promise<Ticket>> {
  return postForTicket(`/orders/${orderId}/issues`, report);
}
