import type { AgentAction } from '@pannier/domain';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import { isRefusal } from '../../shared';
import { KEYS } from './queries';
import { refreshSoon } from './refreshSoon';
import { agentRequest } from './session';

/** Trying an action again after a lost answer reuses its key, so pay is never adjusted twice. */
export function useAgentAction(ticketId: string): UseMutationResult<void, Error, AgentAction> {
  const client = useQueryClient();
  const unanswered = useRef(new Map<string, string>());

  return useMutation({
    mutationFn: async (action) => {
      const attempt = JSON.stringify([ticketId, action]);
      const idempotencyKey = unanswered.current.get(attempt) ?? crypto.randomUUID();
      unanswered.current.delete(attempt);
      try {
        await agentRequest(`/agent/tickets/${ticketId}/actions`, { body: action, idempotencyKey });
      } catch (error) {
        if (!isRefusal(error)) unanswered.current.set(attempt, idempotencyKey);
        throw error;
      }
    },
    onSettled: () => refreshSoon(client, KEYS.ticket(ticketId), KEYS.emergencies, KEYS.inbox),
  });
}
