import { stored, useStored } from './stored';

export interface Draft {
  /** A reply goes to the rider, and a note stays among agents. */
  kind: 'reply' | 'note';
  text: string;
  /** Changes with the text, so sending the same words again after a lost answer stores them once. */
  clientId: string;
}

const NO_DRAFT: Draft = { kind: 'reply', text: '', clientId: '' };

export const storedDrafts = stored<Record<string, Draft | undefined>>(sessionStorage, 'drafts', {});

export function useDraft(ticketId: string): Draft {
  return useStored(storedDrafts)[ticketId] ?? NO_DRAFT;
}

export function keepDraft(ticketId: string, draft: Omit<Draft, 'clientId'> | undefined): void {
  const named = draft && { ...draft, clientId: crypto.randomUUID() };
  storedDrafts.set({ ...storedDrafts.get(), [ticketId]: named });
}
