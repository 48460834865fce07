import { canMove, type OrderState, stepSchema } from '@pannier/domain';

import { stampTap } from '../clock';
import { failure } from '../failure';
import type { AppThunk } from '../store';
import { queuedSteps } from './queuedSteps';
import { selectEnding, selectOrder } from './selectors';

interface StepDetails {
  note?: string | undefined;
  photo?: string;
}

/** Every status change goes through the queue, online or not. A repeated tap changes nothing. */
export function queueStep(
  orderId: string,
  state: OrderState,
  { note, photo }: StepDetails = {},
): AppThunk<Promise<void>> {
  return (dispatch, getState, { stepInTurn }) =>
    stepInTurn(async () => {
      const order = selectOrder(getState(), orderId);
      if ((order ?? selectEnding(getState(), orderId))?.state === state) return;
      if (!order || order.state === 'offered' || !canMove(order.state, state)) {
        throw failure('order_moved_on');
      }
      const { data: step, error } = stepSchema.safeParse({ ...dispatch(stampTap()), state, note });
      if (!step) throw { code: 'invalid_request', message: error.issues[0]?.message };
      await dispatch(queuedSteps.enqueue({ orderId, storeName: order.storeName, step, photo }));
    });
}

export function takeStep(
  orderId: string,
  state: 'at_store' | 'picked_up' | 'near_customer',
): AppThunk<Promise<void>> {
  return queueStep(orderId, state);
}

export function failOrder(orderId: string, reason: string): AppThunk<Promise<void>> {
  return queueStep(orderId, 'failed', { note: reason });
}
