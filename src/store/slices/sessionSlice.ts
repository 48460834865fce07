import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SessionEnd = 'expired' | 'deleted';

export interface SessionState {
  status: 'loading' | 'signedOut' | 'signedIn';
  /** Null after signing out by choice. */
  endedBecause: SessionEnd | null;
  /** The app started signed in. */
  restored?: boolean;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'loading', endedBecause: null } as SessionState,
  reducers: {
    sessionOpened: ({ status }): SessionState => ({
      status: 'signedIn',
      endedBecause: null,
      restored: status === 'loading',
    }),
    sessionEnded: (_state, { payload }: PayloadAction<SessionEnd | null>): SessionState => ({
      status: 'signedOut',
      endedBecause: payload,
    }),
  },
});

export const { sessionOpened, sessionEnded } = sessionSlice.actions;
