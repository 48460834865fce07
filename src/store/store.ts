import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { api } from './api/api';
import type { StoreContext } from './context';
import { connectionSlice } from './slices/connectionSlice';
import { keptSlice } from './slices/keptSlice';
import { noticesSlice } from './slices/noticesSlice';
import { ordersSlice } from './slices/ordersSlice';
import { phoneSlice } from './slices/phoneSlice';
import { queueSlice } from './slices/queueSlice';
import { sessionSlice } from './slices/sessionSlice';
import { settingsSlice } from './slices/settingsSlice';

const reducer = combineSlices(
  api,
  connectionSlice,
  keptSlice,
  noticesSlice,
  ordersSlice,
  phoneSlice,
  queueSlice,
  sessionSlice,
  settingsSlice,
);

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreContext, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

/** What a listener gives back to have it dispatched. */
export type Reaction = UnknownAction | AppThunk<unknown>;

// These development checks walk the whole state on every action, hours of pings included.
const NO_STATE_CHECKS = { immutableCheck: false, serializableCheck: false };

export function createStore(context: StoreContext): AppStore {
  return configureStore({
    reducer,
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: context }, ...NO_STATE_CHECKS }).concat(api.middleware),
    // The default waits for an animation frame, and a phone in a pocket draws none.
    enhancers: (defaults) => defaults({ autoBatch: { type: 'tick' } }),
    devTools: false,
  });
}
