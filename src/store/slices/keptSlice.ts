import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded } from './sessionSlice';

type KeptValues = Record<string, unknown>;

export const keptSlice = createSlice({
  name: 'kept',
  initialState: {} as KeptValues,
  reducers: {
    keptLoaded: (_state, { payload }: PayloadAction<KeptValues>) => payload,
    valueKept(state, { payload }: PayloadAction<{ key: string; value: unknown }>) {
      state[payload.key] = payload.value;
    },
    valueForgotten(state, { payload }: PayloadAction<string>) {
      delete state[payload];
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => ({})),
});

export const { keptLoaded, valueKept, valueForgotten } = keptSlice.actions;
