import type { RiderEvent } from '@pannier/domain';
import { type BaseQueryApi, type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';

import { type Failure, toFailure } from '../failure';
import type { AppDispatch, AppThunk } from '../store';
import { type ApiRequest, callServer } from './transport';

export type Resource = Extract<RiderEvent, { type: 'changed' }>['resource'];

export const RESOURCES: Resource[] = ['rider', 'orders', 'route', 'earnings', 'history', 'tickets'];

/** For a mutation that a thunk awaits, whose reply would otherwise stay in the store. */
export const UNTRACKED = { track: false };

/** Makes an endpoint's `queryFn` of a thunk. */
export function thunkQuery<Arg, Result>(
  thunkOf: (arg: Arg) => AppThunk<Promise<Result>>,
): (arg: Arg, api: BaseQueryApi) => Promise<{ data: Result } | { error: Failure }> {
  return (arg, { dispatch }) =>
    (dispatch as AppDispatch)(thunkOf(arg)).then(
      (data) => ({ data }),
      (error) => ({ error: toFailure(error) }),
    );
}

const baseQuery: BaseQueryFn<ApiRequest, unknown, Failure> = thunkQuery(callServer);

/** The one root. Each resource's file injects its endpoints. */
export const api = createApi({ baseQuery, tagTypes: RESOURCES, endpoints: () => ({}) });
