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
    // The server read its clock somewhere between question and answer. Moving the offset no
    // further than that span demands keeps a slow reply from spoiling a good one.
    serverAnswered(state, { payload }: PayloadAction<ClockReading>) {
      const least = payload.serverMs - payload.answeredAtMs;
      const most = payload.serverMs - payload.askedAtMs;
      state.clockOffsetMs = Math.max(Math.min(state.clockOffsetMs, most), least);
      state.reachable = true;
    },
  },
});

export const { connectionChanged, serverAnswered } = connectionSlice.actions;
