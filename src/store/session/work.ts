import type { PhoneServices, Stop } from '@/src/services';

import { keepFresh, refresh, refreshOrders } from '../api/refresh';
import type { Session } from '../context';
import { ignoreFailure } from '../failure';
import { resumeProof } from '../orders/proof';
import { ringOffers } from '../orders/ringing';
import { keepOrders } from '../orders/upkeep';
import { sendQueue } from '../queue';
import { keepSocket } from '../socket/connection';
import type { AppStore, AppThunk, RootState } from '../store';
import { stopAll, watch } from '../watch';
import { registerForPushes } from './push';

const selectOnScreen = (state: RootState): boolean => state.phone.onScreen;

/** Sends what waits and fetches what changed. It never rejects. */
export function catchUp(): AppThunk<Promise<unknown>> {
  return (dispatch) => {
    const work = [dispatch(sendQueue()), dispatch(refreshOrders())];
    dispatch(refresh(['rider']));
    return Promise.all(work);
  };
}

/** The system may start the app for a location long before the rider looks at it. */
function onFirstSight(store: AppStore, work: () => void): Stop {
  const stop = watch(store, selectOnScreen, () => stopAll(stop, work)());
  if (selectOnScreen(store.getState())) stopAll(stop, work)();
  return stop;
}

/** What the app does for a signed-in rider, whether or not a screen is mounted. */
export function startSessionWork(store: AppStore, services: PhoneServices, session: Session): Stop {
  const { dispatch } = store;
  void dispatch(sendQueue());
  return stopAll(
    keepOrders(store),
    ringOffers(store, services),
    keepFresh(store),
    keepSocket(store, services, session),
    registerForPushes(store, services),
    onFirstSight(store, () => dispatch(resumeProof()).catch(ignoreFailure)),
    watch(store, selectOnScreen, (onScreen) => onScreen && dispatch(catchUp())),
    watch(
      store,
      (state) => state.connection.live,
      (live) => live && dispatch(sendQueue()),
    ),
    watch(
      store,
      (state) => state.connection.reachable,
      (reachable) => reachable && dispatch(sendQueue()),
    ),
    () => session.lanes.forEach(({ pause }) => clearTimeout(pause?.timer)),
  );
}
