import { deletionRequestSchema, doneSchema } from '@pannier/domain';

import { type ApiRequest, callServer } from '../api/transport';
import { ignoreFailure, toFailure } from '../failure';
import type { AppThunk } from '../store';
import { endSession } from './actions';

/** The socket can hear that the token is revoked before the reply to this request lands. */
function revokeToken(request: ApiRequest): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { session }) => {
    if (!session) return;
    session.leaving = true;
    try {
      await dispatch(callServer({ ...request, method: 'POST' }));
    } catch (error) {
      session.leaving = false;
      if (toFailure(error).status === 401) await session.expire();
      throw error;
    }
  };
}

/** Works without a connection too: the server then sets the silent rider offline by itself. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(revokeToken({ url: '/auth/logout', reply: doneSchema })).catch(ignoreFailure);
    await dispatch(endSession(null));
  };
}

export function deleteMyData(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(revokeToken({ url: '/deletion', reply: deletionRequestSchema }));
    await dispatch(endSession('deleted'));
  };
}
