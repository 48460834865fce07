import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ConnectionState {
  /** Whether the last request got through. */
  reachable: boolean;
  /** Whether the socket is up and has been greeted. */
  live: boolean;
  /** Whether the server can push to this phone. */
  pushable: boolean;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
}

interface ClockReading {
  serverMs: number;
  askedAtMs: number;
  answeredAtMs: number;
}

const initialState: ConnectionState = {
  reachable: true,
  live: false,
  pushable: false,
  clockOffsetMs: 0,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<Partial<ConnectionState>>) {
      Object.assign(state, payload);
    },
    // The server read its clock somewhere between question and answer. An offset that fits that
    // span stays, so a slow reply spoils nothing. A new one errs early: no ping is from the future.
    serverAnswered(state, { payload }: PayloadAction<ClockReading>) {
      const least = payload.serverMs - payload.answeredAtMs;
      const most = payload.serverMs - payload.askedAtMs;
      if (state.clockOffsetMs < least || state.clockOffsetMs > most) state.clockOffsetMs = least;
      state.reachable = true;
    },
  },
});

export const { connectionChanged, serverAnswered } = connectionSlice.actions;
