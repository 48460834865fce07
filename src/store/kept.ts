import { weakMapMemoize } from '@reduxjs/toolkit';
import * as z from 'zod';

import { serverNowMs } from './clock';
import { diskKeys } from './disk';
import { ignoreFailure } from './failure';
import { valueForgotten, valueKept } from './slices/keptSlice';
import type { AppThunk, RootState } from './store';

const ORDER_FOLDER = 'order';
export const UNSENT_FOLDER = 'unsent/';

/** A value of the signed-in rider that is still there after a restart. Sign-out wipes it. */
export interface Kept<Value> {
  select(state: RootState, id?: string): Value | undefined;
  /** On the server's clock. */
  selectSavedAtMs(state: RootState, id?: string): number | undefined;
  /** Shows at once, and resolves to whether it also reached the disk. */
  save(value: Value, id?: string): AppThunk<Promise<boolean>>;
  forget(id?: string): AppThunk<Promise<void>>;
}

interface KeptOptions {
  /** The id is an active order's, and the value is forgotten when that order ends. */
  perOrder?: boolean;
  /** The server has no copy, so it outlasts a sign-out and waits for the same rider. */
  unsent?: boolean;
}

function forgetKey(key: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { disk, session }) => {
    if (!session) return;
    dispatch(valueForgotten(key));
    await disk.remove(diskKeys.kept(session.riderId) + key).catch(ignoreFailure);
  };
}

export function defineKept<Value>(
  name: string,
  schema: z.ZodType<Value>,
  { perOrder, unsent }: KeptOptions = {},
): Kept<Value> {
  const keyOf = (id = ''): string =>
    perOrder ? `${ORDER_FOLDER}/${id}/${name}` : `${unsent ? UNSENT_FOLDER : ''}${name}/${id}`;
  const recordSchema = z.object({ value: schema, savedAtMs: z.number() });
  const parse = weakMapMemoize((record: unknown) => recordSchema.safeParse(record).data);

  return {
    select: (state, id) => parse(state.kept[keyOf(id)])?.value,
    selectSavedAtMs: (state, id) => parse(state.kept[keyOf(id)])?.savedAtMs,
    forget: (id) => forgetKey(keyOf(id)),
    save:
      (value, id = '') =>
      async (dispatch, getState, { disk, session }) => {
        if (!session || (perOrder && !getState().orders.known[id])) return false;
        const key = keyOf(id);
        const record = { value, savedAtMs: dispatch(serverNowMs()) };
        const written = disk.write(diskKeys.kept(session.riderId) + key, record);
        dispatch(valueKept({ key, value: record }));
        return written.then(
          () => true,
          () => false,
        );
      },
  };
}

export function forgetEndedOrders(): AppThunk {
  return (dispatch, getState) => {
    const { kept, orders } = getState();
    for (const key of Object.keys(kept)) {
      const [folder, orderId = ''] = key.split('/');
      if (folder === ORDER_FOLDER && !orders.known[orderId]) void dispatch(forgetKey(key));
    }
  };
}
