import * as z from 'zod';

import { UNTRACKED } from '../api/api';
import { ordersApi } from '../api/ordersApi';
import { refreshOrders } from '../api/refresh';
import { stampTap } from '../clock';
import { failure, ignoreFailure, toFailure } from '../failure';
import { defineKept } from '../kept';
import { capturePhoto, keepShot } from '../photos';
import { orderLane, sendLane } from '../queue';
import { ordersReceived } from '../slices/ordersSlice';
import { screenRequested } from '../slices/phoneSlice';
import type { AppThunk } from '../store';
import { type QueuedStep, queuedSteps } from './queuedSteps';
import { selectActiveOrders, selectOrder } from './selectors';
import { queueStep } from './steps';

const PIN_NEEDS_CONNECTION = 'Checking the PIN needs a connection. Take a photo instead.';

/** The name of the photo that was taken and is not yet confirmed. */
export const keptProofPhoto = defineKept('proofPhoto', z.string(), { perOrder: true });

/** Set while the camera is open, which is when Android likes to kill the app. */
const keptCameraOrderId = defineKept('cameraOrderId', z.string());

export function deliverWithPin(
  orderId: string,
  pin: string,
  note?: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const proof = { ...dispatch(stampTap()), orderId, pin, note };
    try {
      await dispatch(sendLane(orderLane(orderId)));
      const isBehind = queuedSteps.selectWaiting(getState()).some((s) => s.orderId === orderId);
      if (isBehind) throw failure('unreachable');
      const proven = dispatch(ordersApi.endpoints.proveWithPin.initiate(proof, UNTRACKED));
      dispatch(ordersReceived({ orders: [await proven.unwrap()] }));
    } catch (error) {
      void dispatch(refreshOrders());
      const cause = toFailure(error);
      throw cause.code === 'unreachable' ? { ...cause, message: PIN_NEEDS_CONNECTION } : cause;
    }
  };
}

export function deliverWithPhoto(orderId: string, note?: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const photo = keptProofPhoto.select(getState(), orderId);
    if (!photo && selectOrder(getState(), orderId)) throw failure('photo_missing');
    await dispatch(queueStep(orderId, 'delivered', { note, photo }));
    await dispatch(keptProofPhoto.forget(orderId));
  };
}

/** Removes the file of a photo that was never confirmed. */
export function discardProofPhoto(name: string | undefined): AppThunk {
  return (_dispatch, getState, { services }) => {
    const isQueued = getState().queue.entries.some(
      ({ payload }) => (payload as Partial<QueuedStep> | undefined)?.photo === name,
    );
    if (name && !isQueued) services.photos.remove(name).catch(ignoreFailure);
  };
}

export function takeProofPhoto(orderId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(keptCameraOrderId.save(orderId));
    try {
      const photo = await dispatch(capturePhoto());
      if (!photo) return;
      const earlier = keptProofPhoto.select(getState(), orderId);
      // Until the new name is on disk, a restart still needs the earlier file.
      if (await dispatch(keptProofPhoto.save(photo, orderId))) dispatch(discardProofPhoto(earlier));
    } finally {
      await dispatch(keptCameraOrderId.forget());
    }
  };
}

/** Returns to the delivery that the app was killed in, with the photo if the camera still has it. */
export function resumeProof(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const orderId = keptCameraOrderId.select(getState());
    if (!orderId) {
      const last = queuedSteps.selectWaiting(getState()).at(-1);
      const wasUploading = last?.photo && getState().orders.known[last.orderId];
      const hasOtherWork = getState().phone.screenRequest ?? selectActiveOrders(getState())[0];
      if (wasUploading && !hasOtherWork) dispatch(screenRequested(`/orders/${last.orderId}`));
      return;
    }
    void dispatch(keptCameraOrderId.forget());
    if (selectOrder(getState(), orderId)?.state !== 'near_customer') return;
    dispatch(screenRequested(`/orders/${orderId}/proof`));
    const shot = await services.camera.recoverPhoto();
    if (shot) await dispatch(keptProofPhoto.save(await dispatch(keepShot(shot)), orderId));
  };
}
