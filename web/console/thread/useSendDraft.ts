import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { type Draft, keepDraft } from '../data/drafts';
import { KEYS } from '../data/queries';
import { refreshSoon } from '../data/refreshSoon';
import { agentRequest } from '../data/session';

/** The draft stays in its field until the server has it, so a failure loses no words. */
export function useSendDraft(ticketId: string): UseMutationResult<unknown, Error, Draft> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: ({ kind, text, clientId }) =>
      kind === 'reply'
        ? agentRequest(`/tickets/${ticketId}/messages`, { body: { clientId, text } })
        : agentRequest(`/agent/tickets/${ticketId}/actions`, {
            body: { kind, reason: text },
            idempotencyKey: clientId,
          }),
    onSuccess: (_reply, { kind }) => {
      // A second note must not go to the rider because the field changed back by itself.
      keepDraft(ticketId, kind === 'note' ? { kind, text: '' } : undefined);
      refreshSoon(client, KEYS.ticket(ticketId), KEYS.emergencies, KEYS.inbox);
    },
  });
}
