import './extensions';

import * as z from 'zod';

import type { PhoneServices, Stop } from '@/src/services';

import { api } from './api/api';
import { createHttp } from './api/transport';
import type { StoreContext } from './context';
import { createDisk, diskKeys } from './disk';
import { ignoreFailure } from './failure';
import { receiveFixes } from './location/fixes';
import { keepTracking } from './location/tracking';
import { readPermissions } from './permissions';
import { sweepPhotos } from './photos';
import { restoreSession } from './session/actions';
import { followTaps } from './session/push';
import { keepRevoking } from './session/revoking';
import { catchUp, startSessionWork } from './session/work';
import { connectionChanged } from './slices/connectionSlice';
import { onScreenChanged } from './slices/phoneSlice';
import { sessionEnded } from './slices/sessionSlice';
import { settingsLoaded, settingsSchema } from './slices/settingsSlice';
import { type AppStore, type AppThunk, createStore, type RootState } from './store';
import { createTurns } from './turns';
import { runWhile, stopAll, watch } from './watch';

/** The app beneath its screens. An entry starts one, at module level. */
export interface Runtime<Services extends PhoneServices = PhoneServices> {
  services: Services;
  store: AppStore;
  /** Resolves once the disk has been read. */
  ready: Promise<void>;
  /** Ends all work and changes nothing on disk, as the end of the process does. */
  stop: Stop;
}

function restore(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { disk }) => {
    const [settings, clockOffsetMs = 0] = await Promise.all([
      disk.read(diskKeys.settings, settingsSchema),
      disk.read(diskKeys.clock, z.number()),
      dispatch(readPermissions()),
    ]);
    if (settings) dispatch(settingsLoaded(settings));
    dispatch(connectionChanged({ clockOffsetMs }));
    await dispatch(restoreSession());
    dispatch(sweepPhotos()).catch(ignoreFailure);
  };
}

function untilOnScreen({ lifecycle }: PhoneServices): Promise<void> {
  return new Promise((resolve) => {
    if (lifecycle.isOnScreen()) return resolve();
    const stop = lifecycle.onChange((onScreen) => onScreen && resolve(stop()));
  });
}

function followPhone({ dispatch }: AppStore, { lifecycle, network }: PhoneServices): Stop {
  let wasConnected = true;
  dispatch(onScreenChanged(lifecycle.isOnScreen()));
  return stopAll(
    lifecycle.onChange((onScreen) => {
      dispatch(onScreenChanged(onScreen));
      if (onScreen) void dispatch(readPermissions());
    }),
    // Either way a request finds out the truth.
    network.onChange((connected) => {
      if (connected === wasConnected) return;
      wasConnected = connected;
      if (!connected) dispatch(connectionChanged({ reachable: false }));
      dispatch(catchUp());
    }),
  );
}

function startWork(store: AppStore, context: StoreContext): Stop {
  const { services, disk } = context;
  const keepOnDisk = (key: string, select: (state: RootState) => unknown): Stop =>
    watch(store, select, (value) => disk.write(key, value).catch(ignoreFailure));

  return stopAll(
    keepOnDisk(diskKeys.settings, (state) => state.settings),
    keepOnDisk(diskKeys.clock, (state) => state.connection.clockOffsetMs),
    followPhone(store, services),
    keepTracking(store, services),
    runWhile(
      store,
      (state) => state.session.status === 'signedIn' && context.session,
      (session) =>
        stopAll(
          keepOnDisk(diskKeys.notices(session.riderId), (state) => state.notices),
          startSessionWork(store, services, session),
        ),
    ),
    runWhile(
      store,
      (state) => state.session.status === 'signedOut',
      () => keepRevoking(store, services),
    ),
    followTaps(store, services),
  );
}

export function startRuntime<Services extends PhoneServices>(
  services: Services,
): Runtime<Services> {
  const context: StoreContext = {
    services,
    disk: createDisk(services.storage),
    http: createHttp(services.server),
    stepInTurn: createTurns(),
    tokenInTurn: createTurns(),
  };
  const store = createStore(context);
  let stopWork: Stop | undefined;

  const ready = store
    .dispatch(restore())
    // An iPhone that was restarted in a pocket cannot read its disk until it is unlocked.
    .catch(() => untilOnScreen(services).then(() => store.dispatch(restore())))
    // Sign-in is better than a splash without end, and reads the rider's queue again.
    .catch(() => store.dispatch(sessionEnded(null)))
    .then(() => void (stopWork = startWork(store, context)));
  // The system may have started the app for these very fixes, so this cannot wait for the disk.
  const stopFixes = services.location.onBackgroundFixes((fixes) =>
    ready.then(() => store.dispatch(receiveFixes(fixes))),
  );

  function stop(): void {
    stopFixes();
    stopWork?.();
    context.session = undefined;
    store.dispatch(api.util.resetApiState());
  }
  return { services, store, ready, stop };
}
