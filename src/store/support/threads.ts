import { mergeMessages, type Message, messageSchema } from '@pannier/domain';
import * as z from 'zod';

import { defineKept } from '../kept';
import type { AppThunk } from '../store';

const unsentSchema = z.object({
  ticketId: z.string(),
  clientId: z.string(),
  text: z.string(),
  state: z.enum(['sending', 'failed']),
});
export type UnsentMessage = z.infer<typeof unsentSchema>;

/** These two are kept under their ticket's id. */
export const keptThread = defineKept('thread', z.array(messageSchema));
export const keptDraft = defineKept('draft', z.string(), { unsent: true });

/** What the rider has written and the server does not have yet, oldest first. */
export const keptOutbox = defineKept('outbox', z.array(unsentSchema), { unsent: true });

export function changeOutbox(change: (outbox: UnsentMessage[]) => UnsentMessage[]): AppThunk {
  return (dispatch, getState) =>
    void dispatch(keptOutbox.save(change(keptOutbox.select(getState()) ?? [])));
}

/** However one of the rider's own messages comes back, it leaves the outbox. */
export function messagesReceived(ticketId: string, arrived: Message[]): AppThunk {
  return (dispatch, getState) => {
    const held = keptThread.select(getState(), ticketId);
    if (held && arrived.length === 0) return;
    void dispatch(keptThread.save(mergeMessages(held ?? [], arrived), ticketId));
    const stored = new Set(arrived.map(({ clientId }) => clientId));
    dispatch(changeOutbox((outbox) => outbox.filter(({ clientId }) => !stored.has(clientId))));
  };
}
