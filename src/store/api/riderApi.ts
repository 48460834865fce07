import {
  type Device,
  type Done,
  doneSchema,
  type Duty,
  type Rider,
  riderSchema,
} from '@pannier/domain';
import { createSelector } from '@reduxjs/toolkit';

import { ignoreFailure } from '../failure';
import { defineKept } from '../kept';
import { defineQueuedCall } from '../queue';
import type { AppThunk, RootState } from '../store';
import { api } from './api';
import type { ApiRequest } from './transport';

const keptRider = defineKept('rider', riderSchema);

export function riderReceived(rider: Rider): AppThunk<Promise<boolean>> {
  return keptRider.save(rider);
}

export const DUTY_LANE = 'duty';

function dutyRequest(body: Duty): ApiRequest<Rider> {
  return { url: '/me/status', method: 'PUT', body, reply: riderSchema };
}

/** A rider with no signal can still stop sharing their position. */
export const queuedSwitchOff = defineQueuedCall({
  kind: 'switch off',
  lane: () => DUTY_LANE,
  label: () => 'Went offline',
  request: () => dutyRequest({ status: 'offline' }),
  onSent: riderReceived,
});

export const selectRider = createSelector(
  [(state: RootState) => keptRider.select(state), queuedSwitchOff.selectWaiting],
  (rider, switches): Rider | undefined => {
    if (!rider || switches.length === 0) return rider;
    return { ...rider, onDuty: false, status: rider.status === 'busy' ? 'busy' : 'offline' };
  },
);

export const riderApi = api.injectEndpoints({
  endpoints: (build) => ({
    getRider: build.query<Rider, void>({
      query: () => ({ url: '/me', reply: riderSchema }),
      providesTags: ['rider'],
      async onQueryStarted(_arg, { dispatch, getState, queryFulfilled }) {
        const before = keptRider.select(getState() as RootState);
        const reply = await queryFulfilled.catch(ignoreFailure);
        if (!reply) return;
        // When a write's reply came meanwhile, there is no telling which of the two is newer.
        if (keptRider.select(getState() as RootState) === before)
          dispatch(riderReceived(reply.data));
        else dispatch(api.util.invalidateTags(['rider']));
      },
    }),
    putDuty: build.mutation<Rider, Duty>({
      query: dutyRequest,
    }),
    putDevice: build.mutation<Done, Device>({
      query: (body) => ({ url: '/me/device', method: 'PUT', body, reply: doneSchema }),
    }),
  }),
});
