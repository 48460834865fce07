import {
  doneSchema,
  type Emergency,
  MINUTE_MS,
  SECOND_MS,
  type Ticket,
  ticketSchema,
} from '@pannier/domain';
import * as z from 'zod';

import type { Fix, Stop } from '@/src/services';

import { api } from '../api/api';
import { bothClocks } from '../clock';
import { defineKept } from '../kept';
import { selectCanLocate } from '../permissions';
import { defineQueuedCall, EMERGENCY_LANE } from '../queue';
import { selectLatestFix } from '../slices/phoneSlice';
import type { AppThunk, RootState } from '../store';
import { selectTicket, ticketsReceived } from './tickets';

const FRESH_FIX_MS = 15 * SECOND_MS;
const LOOK_FOR_FIX_MS = 2 * MINUTE_MS;

/** The ticket that the server gave for the latest tap. */
const keptAlertId = defineKept('alert', z.string());

interface QueuedAlert {
  tap: Emergency;
  /** The same tap again with a better position, which is no work of the rider's own. */
  isFollowUp: boolean;
}

const queuedAlert = defineQueuedCall({
  kind: 'emergency',
  lane: () => EMERGENCY_LANE,
  label: ({ isFollowUp }: QueuedAlert) => (isFollowUp ? null : 'Emergency alert'),
  request: ({ tap }) => ({ url: '/emergency', method: 'POST', body: tap, reply: ticketSchema }),
  onSent: (ticket: Ticket) => (dispatch) => {
    dispatch(ticketsReceived([ticket]));
    void dispatch(keptAlertId.save(ticket.id));
  },
});

const queuedSafe = defineQueuedCall({
  kind: 'safe',
  lane: () => EMERGENCY_LANE,
  label: () => "I'm safe",
  request: () => ({ url: '/emergency/safe', method: 'POST', reply: doneSchema }),
  onSent: () => api.util.invalidateTags(['tickets']),
});

/** The GPS is off, or slow, for a rider with no order. This runs it until its first fix. */
function findFreshFix(): AppThunk<Promise<Fix | undefined>> {
  return async (_dispatch, _getState, { services }) => {
    let watching: Promise<Stop | void> | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const fix = await new Promise<Fix | undefined>((resolve) => {
      const giveUp = (): void => resolve(undefined);
      timer = setTimeout(giveUp, LOOK_FOR_FIX_MS);
      watching = services.location.watch('active', resolve).catch(giveUp);
    });
    clearTimeout(timer);
    (await watching)?.();
    return fix;
  };
}

/** Saves the alert and starts sending it, with whatever position the phone already has. */
export function raiseAlert(): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    const { session, services } = context;
    const tappedMs = services.clock.nowMs();
    const times = bothClocks(getState(), tappedMs);
    const tapAt = (fix: Fix | null): Emergency => ({
      ...times,
      ...(fix && { lat: fix.lat, lng: fix.lng, fixAgeS: (tappedMs - fix.takenAtMs) / SECOND_MS }),
    });

    const known = selectLatestFix(getState());
    const saving = dispatch(queuedAlert.enqueue({ tap: tapAt(known), isFollowUp: false }));
    void dispatch(keptAlertId.forget());
    await saving;

    const isFresh = known && tappedMs - known.takenAtMs <= FRESH_FIX_MS;
    const found = !isFresh && selectCanLocate(getState()) && (await dispatch(findFreshFix()));
    if (!found || context.session !== session) return;
    await dispatch(queuedAlert.enqueue({ tap: tapAt(found), isFollowUp: true }));
  };
}

export function reportSafe(): AppThunk<Promise<void>> {
  return queuedSafe.enqueue(null);
}

export function selectIsSafeWaiting(state: RootState): boolean {
  return queuedSafe.selectWaiting(state).length > 0;
}

export function selectIsAlertWaiting(state: RootState): boolean {
  return queuedAlert.selectWaiting(state).length > 0;
}

/** The latest tap's ticket, and only once the server has confirmed that tap. */
export function selectConfirmedAlert(state: RootState): Ticket | undefined {
  return selectIsAlertWaiting(state) ? undefined : selectTicket(state, keptAlertId.select(state));
}
