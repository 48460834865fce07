import { appLink, type Device } from '@pannier/domain';

import type { PhoneServices, Stop } from '@/src/services';

import { UNTRACKED } from '../api/api';
import { riderApi } from '../api/riderApi';
import { ignoreFailure } from '../failure';
import { connectionChanged } from '../slices/connectionSlice';
import { screenRequested } from '../slices/phoneSlice';
import type { AppStore } from '../store';
import { runWhile, stopAll, watch } from '../watch';

function keepRegistered(store: AppStore, { notifications }: PhoneServices): Stop {
  const { dispatch } = store;
  let sentToken: string | undefined;

  async function register(device: Device): Promise<void> {
    if (device.token === sentToken) return;
    sentToken = device.token;
    const { error } = await dispatch(riderApi.endpoints.putDevice.initiate(device, UNTRACKED));
    if (error) sentToken = undefined;
    dispatch(connectionChanged({ pushable: !error }));
  }
  function tryAgain(): void {
    if (!sentToken) notifications.device().then(register, ignoreFailure);
  }

  tryAgain();
  return stopAll(
    notifications.onDeviceChange(register),
    () => dispatch(connectionChanged({ pushable: false })),
    watch(
      store,
      (state) => state.connection.live,
      (live) => live && tryAgain(),
    ),
  );
}

/** Tells the server where to push, once the rider allows notifications and whenever that changes. */
export function registerForPushes(store: AppStore, services: PhoneServices): Stop {
  return runWhile(
    store,
    (state) => state.phone.permissions.notifications === 'granted',
    () => keepRegistered(store, services),
  );
}

/** A tap opens its screen once, and only ever a screen of this app. */
export function followTaps({ dispatch }: AppStore, { notifications }: PhoneServices): Stop {
  const followedIds = new Set<string>();
  const linkPattern = new RegExp(`^${appLink('')}(\\w[\\w/-]*)?$`);
  return notifications.onTap(({ id, url }) => {
    const link = linkPattern.exec(url);
    if (!link || followedIds.has(id)) return;
    followedIds.add(id);
    dispatch(screenRequested(`/${link[1] ?? ''}`));
  });
}
