import { deletionRequestSchema } from '@pannier/domain';

import { callServer } from '../api/transport';
import { ignoreFailure, toFailure } from '../failure';
import type { AppThunk } from '../store';
import { endSession } from './actions';

/** Waits for no connection: `keepRevoking` tells the server. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    context.leftToken = await context.session?.token().catch(ignoreFailure);
    await dispatch(endSession(null));
  };
}

export function deleteMyData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { session }) => {
    if (!session) return;
    // The socket can hear that the token is revoked before the reply to this request lands.
    session.leaving = true;
    try {
      await dispatch(
        callServer({ url: '/deletion', method: 'POST', reply: deletionRequestSchema }),
      );
    } catch (error) {
      session.leaving = false;
      if (toFailure(error).status === 401) await session.expire();
      throw error;
    }
    await dispatch(endSession('deleted'));
  };
}
