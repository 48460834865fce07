import {
  type Earnings,
  earningsSchema,
  type History,
  type HistoryQuery,
  historySchema,
  type Payout,
  payoutSchema,
} from '@pannier/domain';

import { ignoreFailure } from '../failure';
import { defineKept } from '../kept';
import { api } from './api';

export const keptEarnings = defineKept('earnings', earningsSchema);
export const keptHistory = defineKept('history', historySchema);

export interface PayoutAttempt {
  amount: number;
  /** The same for every try of one payout, so that a lost reply cannot pay twice. */
  idempotencyKey: string;
}

const infiniteQueryOptions = {
  initialPageParam: null,
  getNextPageParam: (page: { nextBefore: string | null }) => page.nextBefore,
};

const moneyApi = api.injectEndpoints({
  endpoints: (build) => ({
    getEarnings: build.infiniteQuery<Earnings, void, string | null>({
      infiniteQueryOptions,
      query: ({ pageParam }) => ({
        url: '/earnings',
        params: { before: pageParam ?? undefined },
        reply: earningsSchema,
      }),
      providesTags: ['earnings'],
    }),
    getHistory: build.infiniteQuery<History, HistoryQuery, string | null>({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        url: '/history',
        params: { ...queryArg, before: pageParam ?? undefined },
        reply: historySchema,
      }),
      providesTags: ['history'],
    }),
    getPayout: build.query<Payout, string>({
      query: (id) => ({ url: `/payouts/${id}`, reply: payoutSchema }),
      providesTags: ['earnings'],
    }),
    requestPayout: build.mutation<Payout, PayoutAttempt>({
      query: ({ amount, idempotencyKey }) => ({
        url: '/payouts',
        method: 'POST',
        body: { amount },
        idempotencyKey,
        reply: payoutSchema,
      }),
      invalidatesTags: ['earnings'],
      // The reply is the first thing that the progress sheet shows.
      async onQueryStarted(_attempt, { dispatch, queryFulfilled }): Promise<void> {
        const value = (await queryFulfilled.catch(ignoreFailure))?.data;
        if (!value) return;
        dispatch(
          moneyApi.util.upsertQueryEntries([{ endpointName: 'getPayout', arg: value.id, value }]),
        );
      },
    }),
  }),
});

export const {
  useGetEarningsInfiniteQuery,
  useGetHistoryInfiniteQuery,
  useGetPayoutQuery,
  useRequestPayoutMutation,
} = moneyApi;
