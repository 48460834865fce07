import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SessionEnd = 'expired' | 'deleted';

export interface SessionState {
  status: 'loading' | 'signedOut' | 'signedIn';
  /** Null after signing out by choice. */
  endedBecause: SessionEnd | null;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'loading', endedBecause: null } as SessionState,
  reducers: {
    sessionOpened: (): SessionState => ({ status: 'signedIn', endedBecause: null }),
    sessionEnded: (_state, { payload }: PayloadAction<SessionEnd | null>): SessionState => ({
      status: 'signedOut',
      endedBecause: payload,
    }),
  },
});

export const { sessionOpened, sessionEnded } = sessionSlice.actions;
