import {
  type Earnings,
  earningsSchema,
  type History,
  type HistoryQuery,
  historySchema,
  type Payout,
  payoutSchema,
} from '@pannier/domain';
import * as z from 'zod';

import { failure, ignoreFailure, isRefusal, toFailure } from '../failure';
import { defineKept } from '../kept';
import type { AppThunk } from '../store';
import { api, thunkQuery } from './api';
import { callServer } from './transport';

export const keptEarnings = defineKept('earnings', earningsSchema);
export const keptHistory = defineKept('history', historySchema);

/**
 * The Idempotency-Key of a payout that the server has not answered. Every request carries it until
 * one is answered, so a rider who was told nothing cannot be paid out twice.
 */
export const keptPayoutKey = defineKept('payoutKey', z.string(), { unsent: true });

function payOutOnce(amount: number): AppThunk<Promise<Payout>> {
  return async (dispatch, getState, { services }) => {
    const unanswered = keptPayoutKey.select(getState());
    const idempotencyKey = unanswered ?? services.newId();
    if (!unanswered && !(await dispatch(keptPayoutKey.save(idempotencyKey)))) {
      await dispatch(keptPayoutKey.forget());
      throw failure('not_saved');
    }
    try {
      const request = { url: '/payouts', body: { amount }, idempotencyKey, reply: payoutSchema };
      const payout = await dispatch(callServer({ ...request, method: 'POST' }));
      void dispatch(keptPayoutKey.forget());
      return payout;
    } catch (error) {
      if (isRefusal(toFailure(error))) void dispatch(keptPayoutKey.forget());
      throw error;
    }
  };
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
    requestPayout: build.mutation<Payout, number>({
      queryFn: thunkQuery(payOutOnce),
      invalidatesTags: ['earnings'],
      // The reply is the first thing that the progress sheet shows.
      async onQueryStarted(_amount, { dispatch, queryFulfilled }): Promise<void> {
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
