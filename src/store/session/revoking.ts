import { doneSchema, SECOND_MS } from '@pannier/domain';

import type { PhoneServices, Stop } from '@/src/services';

import { callServer } from '../api/transport';
import { ignoreFailure, toFailure } from '../failure';
import type { AppStore, AppThunk } from '../store';
import { every, stopAll } from '../watch';

const RETRY_EVERY_MS = 30 * SECOND_MS;

/**
 * A token in the keychain while nobody is signed in is a sign-out that the server has yet to hear
 * of. Rejects if the server cannot be told now.
 */
export function revokeLeftToken(): AppThunk<Promise<void>> {
  return (dispatch, _getState, context) =>
    context.tokenInTurn(async () => {
      if (context.session) return;
      const { keychain } = context.services;
      const token = context.leftToken ?? (await keychain.read().catch(ignoreFailure));
      if (!token) return;
      const request = { url: '/auth/logout', method: 'POST', token, reply: doneSchema } as const;
      await dispatch(callServer(request, 0)).catch((error) => {
        if (toFailure(error).status !== 401) throw error;
      });
      context.leftToken = undefined;
      await keychain.clear().catch(ignoreFailure);
    });
}

/** The server goes on pushing to this phone until its token is revoked. */
export function keepRevoking({ dispatch }: AppStore, { lifecycle, network }: PhoneServices): Stop {
  const tryNow = (): void => void dispatch(revokeLeftToken()).catch(ignoreFailure);
  tryNow();
  return stopAll(
    every(RETRY_EVERY_MS, tryNow),
    network.onChange((connected) => connected && tryNow()),
    lifecycle.onChange((onScreen) => onScreen && tryNow()),
  );
}
