import type { SignedIn } from '@pannier/domain';

import { request, RequestError, type RequestOptions } from '../../shared';
import { storedDrafts } from './drafts';
import { stored } from './stored';

interface Session {
  agent?: SignedIn;
  /** The server ended it, not the agent. */
  revoked?: boolean;
}

// An account has one token, so the browser's tabs must share it.
export const storedSession = stored<Session>(localStorage, 'session', {});

export function noteRevoked(token: string | undefined): void {
  if (token && storedSession.get().agent?.token === token) storedSession.set({ revoked: true });
}

export async function agentRequest<Reply>(path: string, options?: RequestOptions): Promise<Reply> {
  const token = storedSession.get().agent?.token;
  try {
    return await request<Reply>(path, { ...options, token });
  } catch (error) {
    if (error instanceof RequestError && error.status === 401) noteRevoked(token);
    throw error;
  }
}

/** The browser forgets the token even when the server cannot be told. */
export function signOut(): void {
  agentRequest('/auth/logout', { method: 'POST' }).catch(() => undefined);
  storedSession.set({});
  storedDrafts.set({});
}
