import type { RiderEvent } from '@pannier/domain';
import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';

import { type Failure, toFailure } from '../failure';
import type { AppDispatch } from '../store';
import { type ApiRequest, callServer } from './transport';

export type Resource = Extract<RiderEvent, { type: 'changed' }>['resource'];

export const RESOURCES: Resource[] = ['rider', 'orders', 'route', 'earnings', 'history', 'tickets'];

/** For a mutation that a thunk awaits, whose reply would otherwise stay in the store. */
export const UNTRACKED = { track: false };

const baseQuery: BaseQueryFn<ApiRequest, unknown, Failure> = async (request, { dispatch }) => {
  try {
    return { data: await (dispatch as AppDispatch)(callServer(request)) };
  } catch (error) {
    return { error: toFailure(error) };
  }
};

/** The one root. Each resource's file injects its endpoints. */
export const api = createApi({ baseQuery, tagTypes: RESOURCES, endpoints: () => ({}) });
