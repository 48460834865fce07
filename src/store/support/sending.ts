import { messageSchema, SECOND_MS } from '@pannier/domain';

import { callServer } from '../api/transport';
import type { Session } from '../context';
import { isRefusal, toFailure } from '../failure';
import { onSocketEvent, sendSocketEvent } from '../socket/events';
import type { AppThunk } from '../store';
import {
  changeOutbox,
  keptDraft,
  keptOutbox,
  messagesReceived,
  type UnsentMessage,
} from './threads';

const ECHO_WITHIN_MS = 4 * SECOND_MS;

/** By client id: told whether the socket confirmed the message. */
const awaitedEchoes = new Map<string, (confirmed: boolean) => void>();
const sessionsSending = new WeakSet<Session>();

onSocketEvent('message', ({ message }) => (dispatch) => {
  dispatch(messagesReceived(message.ticketId, [message]));
  awaitedEchoes.get(message.clientId)?.(true);
});
onSocketEvent(
  'message_refused',
  ({ clientId }) =>
    () =>
      awaitedEchoes.get(clientId)?.(false),
);

function sendOnSocket({ ticketId, clientId, text }: UnsentMessage): AppThunk<Promise<boolean>> {
  return (dispatch) =>
    new Promise((resolve) => {
      const timer = setTimeout(() => settle(false), ECHO_WITHIN_MS);
      function settle(confirmed: boolean): void {
        clearTimeout(timer);
        awaitedEchoes.delete(clientId);
        resolve(confirmed);
      }
      awaitedEchoes.set(clientId, settle);
      if (!dispatch(sendSocketEvent({ type: 'message', ticketId, clientId, text }))) settle(false);
    });
}

/** A socket can die unnoticed, so what it does not confirm goes again over HTTP, under the same id. */
function deliver(unsent: UnsentMessage): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    const { session } = context;
    const { ticketId, clientId, text } = unsent;
    if ((await dispatch(sendOnSocket(unsent))) || context.session !== session) return;
    try {
      const url = `/tickets/${ticketId}/messages`;
      const message = await dispatch(
        callServer({ url, method: 'POST', body: { clientId, text }, reply: messageSchema }),
      );
      dispatch(messagesReceived(ticketId, [message]));
    } catch (error) {
      // With no connection the later ones wait too, so that they cannot overtake this one.
      const fails = (each: UnsentMessage): boolean =>
        each.clientId === clientId || !isRefusal(toFailure(error));
      dispatch(
        changeOutbox((outbox) =>
          outbox.map((each) => (fails(each) ? { ...each, state: 'failed' } : each)),
        ),
      );
    }
  };
}

/** Sends all that is unsent, failed messages included, in the order written. */
export function sendOutbox(): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    const { session } = context;
    if (!session || !keptOutbox.select(getState())?.length) return;
    dispatch(changeOutbox((outbox) => outbox.map((unsent) => ({ ...unsent, state: 'sending' }))));
    if (sessionsSending.has(session)) return;

    sessionsSending.add(session);
    while (context.session === session) {
      const next = keptOutbox.select(getState())?.find(({ state }) => state === 'sending');
      if (!next) break;
      await dispatch(deliver(next));
    }
    sessionsSending.delete(session);
  };
}

export function sendDraft(ticketId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const text = keptDraft.select(getState(), ticketId)?.trim();
    if (!text) return;
    const clientId = services.newId();
    dispatch(changeOutbox((outbox) => [...outbox, { ticketId, clientId, text, state: 'sending' }]));
    void dispatch(keptDraft.forget(ticketId));
    await dispatch(sendOutbox());
  };
}

export function discardUnsent(clientId: string): AppThunk {
  return changeOutbox((outbox) => outbox.filter((unsent) => unsent.clientId !== clientId));
}

onSocketEvent('ready', sendOutbox);
