import {
  type Operator,
  operatorSchema,
  type ProfileChange,
  type Rider,
  riderSchema,
} from '@pannier/domain';

import { api } from './api';

export const { useGetOperatorQuery, useChangeProfileMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    getOperator: build.query<Operator, void>({
      query: () => ({ url: '/operator', reply: operatorSchema }),
    }),
    changeProfile: build.mutation<Rider, ProfileChange>({
      query: (body) => ({ url: '/me', method: 'PATCH', body, reply: riderSchema }),
    }),
  }),
});
