import { SECOND_MS } from '@pannier/domain';

import type { Stop } from '@/src/services';

import type { AppStore, AppThunk, RootState } from '../store';
import { every, runWhile, stopAll } from '../watch';
import { api, type Resource, RESOURCES } from './api';
import { ordersApi } from './ordersApi';
import { riderApi } from './riderApi';

const POLL_INTERVAL_MS = 15 * SECOND_MS;
const AFRESH = { subscribe: false, forceRefetch: true };

// Invalidating a tag would wait for every other request, and an offer cannot wait for a route.
// A request that is already under way may have been answered before the change, so a new one follows.
export function refreshOrders(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    await dispatch(ordersApi.util.getRunningQueryThunk('getOrders', undefined));
    if (context.session) await dispatch(ordersApi.endpoints.getOrders.initiate(undefined, AFRESH));
  };
}

export function refresh(resources: Resource[] = RESOURCES): AppThunk {
  return (dispatch) => {
    dispatch(api.util.invalidateTags(resources));
    if (resources.includes('orders')) void dispatch(refreshOrders());
  };
}

const LAST_FETCHES = [ordersApi.endpoints.getOrders.select(), riderApi.endpoints.getRider.select()];

/** A socket tells only what is new, so it cannot make up for a fetch that a busy server refused. */
function isInStep(state: RootState): boolean {
  return state.connection.live && !LAST_FETCHES.some((select) => select(state).isError);
}

function needsPolling(state: RootState): boolean {
  const { onScreen, permissions } = state.phone;
  return onScreen && (!isInStep(state) || permissions.notifications !== 'granted');
}

/** Fetches the rider and their orders, whichever screen is open, and polls when nothing else tells. */
export function keepFresh(store: AppStore): Stop {
  const { dispatch } = store;
  return stopAll(
    dispatch(riderApi.endpoints.getRider.initiate()).unsubscribe,
    dispatch(ordersApi.endpoints.getOrders.initiate()).unsubscribe,
    runWhile(store, needsPolling, () =>
      every(POLL_INTERVAL_MS, () =>
        dispatch(refresh(isInStep(store.getState()) ? ['orders'] : ['orders', 'rider'])),
      ),
    ),
  );
}
