import { type RelayCall, relayCallSchema } from '@pannier/domain';

import { api } from './api';

export const { useRequestCallMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    requestCall: build.mutation<RelayCall, string>({
      query: (orderId) => ({
        url: `/orders/${orderId}/call`,
        method: 'POST',
        reply: relayCallSchema,
      }),
    }),
  }),
});
