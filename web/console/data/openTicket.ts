import { idSchema } from '@pannier/domain';
import { useSyncExternalStore } from 'react';

function watchHash(onChange: () => void): () => void {
  addEventListener('hashchange', onChange);
  return () => removeEventListener('hashchange', onChange);
}

/** The open ticket is the address's #hash, so it can be linked to and Back returns to the last. */
export function useOpenTicketId(): string | undefined {
  return useSyncExternalStore(watchHash, () => idSchema.safeParse(location.hash.slice(1)).data);
}

export function linkTo(ticketId: string): string {
  return `#${ticketId}`;
}
