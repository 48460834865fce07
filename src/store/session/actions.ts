import { type SignedIn, signedInSchema, type Verify } from '@pannier/domain';
import * as z from 'zod';

import { api } from '../api/api';
import { callServer } from '../api/transport';
import type { Session } from '../context';
import { diskKeys } from '../disk';
import { failure, ignoreFailure } from '../failure';
import { UNSENT_FOLDER } from '../kept';
import { restoreOrders } from '../orders/upkeep';
import { sweepPhotos } from '../photos';
import { keptLoaded } from '../slices/keptSlice';
import { noticeSchema, noticesLoaded } from '../slices/noticesSlice';
import { entrySchema, queueLoaded } from '../slices/queueSlice';
import { type SessionEnd, sessionEnded, sessionOpened } from '../slices/sessionSlice';
import type { AppThunk } from '../store';
import { revokeLeftToken } from './revoking';

/** Forgets the rider on this phone, all but the unsent work and notices that they may come back to. */
export function endSession(reason: SessionEnd | null): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    const { session, disk, services } = context;
    if (!session) return;
    context.session = undefined;
    dispatch(sessionEnded(reason));
    dispatch(api.util.resetApiState());
    const forGood = reason === 'deleted';
    await Promise.allSettled([
      // With both the name and the token left, the next start would be signed in.
      disk.remove(diskKeys.session).catch(() => services.keychain.clear()),
      disk.removeFolder(diskKeys.kept(session.riderId), forGood ? undefined : UNSENT_FOLDER),
      // After a sign-out by choice the token stays, until the server has revoked it.
      reason && services.keychain.clear(),
      services.notifications.dismissAll(),
      forGood && disk.removeFolder(diskKeys.queue(session.riderId)),
      forGood && disk.remove(diskKeys.notices(session.riderId)),
    ]);
    await dispatch(sweepPhotos()).catch(ignoreFailure);
  };
}

function beginSession(riderId: string, knownToken: string | null): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    const { disk, services } = context;
    const [kept, queue, notices] = await Promise.all([
      disk.readFolder(diskKeys.kept(riderId)),
      disk.readFolder(diskKeys.queue(riderId)),
      disk.read(diskKeys.notices(riderId), z.array(noticeSchema)),
    ]);

    let token = knownToken;
    const session: Session = {
      riderId,
      lanes: new Map(),
      async token() {
        token ??= await services.keychain.read();
        if (!token) await session.expire();
        if (!token || context.session !== session) throw failure('signed_out');
        return token;
      },
      async expire() {
        if (context.session === session && !session.leaving) await dispatch(endSession('expired'));
      },
    };
    context.session = session;
    dispatch(keptLoaded(kept));
    dispatch(queueLoaded(Object.values(queue).flatMap((e) => entrySchema.safeParse(e).data ?? [])));
    dispatch(noticesLoaded(notices ?? []));
    dispatch(restoreOrders());
    dispatch(sessionOpened());
  };
}

/** Opens as the rider who was last signed in. It waits for neither the keychain nor the server. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { disk }) => {
    const riderId = await disk.read(diskKeys.session, z.string());
    if (riderId) await dispatch(beginSession(riderId, null));
    else dispatch(sessionEnded(null));
  };
}

export function openSession({
  token,
  accountId,
}: Pick<SignedIn, 'token' | 'accountId'>): AppThunk<Promise<void>> {
  return (dispatch, _getState, { disk, services, tokenInTurn }) =>
    tokenInTurn(async () => {
      await dispatch(endSession(null));
      // In this order, a crash never leaves one rider's name beside another's token. A phone that
      // cannot store them still signs in, or a full disk would lock the rider away from their queue.
      await disk
        .remove(diskKeys.session)
        .then(() => services.keychain.write(token))
        .then(() => disk.write(diskKeys.session, accountId))
        .catch(ignoreFailure);
      await dispatch(beginSession(accountId, token));
    });
}

// Not an endpoint, so that the token never passes through the store.
export function verifyCode(body: Verify): AppThunk<Promise<void>> {
  return async (dispatch) => {
    // The new token takes the old one's place in the keychain.
    await dispatch(revokeLeftToken());
    const request = { url: '/auth/verify', method: 'POST', body, reply: signedInSchema } as const;
    await dispatch(openSession(await dispatch(callServer(request))));
  };
}
