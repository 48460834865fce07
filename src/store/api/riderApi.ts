import {
  type Device,
  type Done,
  doneSchema,
  type Duty,
  type Rider,
  riderSchema,
} from '@pannier/domain';

import { ignoreFailure } from '../failure';
import { defineKept } from '../kept';
import type { AppThunk, RootState } from '../store';
import { api } from './api';

const keptRider = defineKept('rider', riderSchema);

export function selectRider(state: RootState): Rider | undefined {
  return keptRider.select(state);
}

export function riderReceived(rider: Rider): AppThunk<Promise<boolean>> {
  return keptRider.save(rider);
}

export const riderApi = api.injectEndpoints({
  endpoints: (build) => ({
    getRider: build.query<Rider, void>({
      query: () => ({ url: '/me', reply: riderSchema }),
      providesTags: ['rider'],
      async onQueryStarted(_arg, { dispatch, getState, queryFulfilled }) {
        const before = selectRider(getState() as RootState);
        const reply = await queryFulfilled.catch(ignoreFailure);
        if (!reply) return;
        // When a write's reply came meanwhile, there is no telling which of the two is newer.
        if (selectRider(getState() as RootState) === before) dispatch(riderReceived(reply.data));
        else dispatch(api.util.invalidateTags(['rider']));
      },
    }),
    putDuty: build.mutation<Rider, Duty>({
      query: (body) => ({ url: '/me/status', method: 'PUT', body, reply: riderSchema }),
    }),
    putDevice: build.mutation<Done, Device>({
      query: (body) => ({ url: '/me/device', method: 'PUT', body, reply: doneSchema }),
    }),
  }),
});
