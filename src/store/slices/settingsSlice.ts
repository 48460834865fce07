import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';

export const settingsSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  /** True until the rider has been through the Permissions screen. */
  firstRun: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;
export type Appearance = Settings['appearance'];

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: { appearance: 'system', firstRun: true } as Settings,
  reducers: {
    settingsLoaded: (_state, { payload }: PayloadAction<Settings>) => payload,
    appearanceChosen(state, { payload }: PayloadAction<Appearance>) {
      state.appearance = payload;
    },
    permissionsExplained(state) {
      state.firstRun = false;
    },
  },
});

export const { settingsLoaded, appearanceChosen, permissionsExplained } = settingsSlice.actions;
