import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';

import { sessionEnded } from './sessionSlice';

/** Something that the rider must not miss. It stays, across restarts, until they dismiss it. */
export const noticeSchema = z.object({
  /** One lane has one notice, so one cancellation is told once. */
  lane: z.string(),
  title: z.string(),
  reason: z.string(),
  /** The labels of the queued work that was refused, by entry id. */
  refused: z.record(z.string(), z.string()),
  /** That work is handed to support. */
  forSupport: z.boolean().optional(),
});
export type Notice = z.infer<typeof noticeSchema>;

export const noticesSlice = createSlice({
  name: 'notices',
  initialState: [] as Notice[],
  reducers: {
    noticesLoaded: (_state, { payload }: PayloadAction<Notice[]>) => payload,
    noticeRaised(state, { payload }: PayloadAction<Notice>) {
      const earlier = state.find(({ lane }) => lane === payload.lane);
      if (!earlier) state.push(payload);
      else if (Object.keys(payload.refused).length > 0) {
        Object.assign(earlier, payload, { refused: { ...earlier.refused, ...payload.refused } });
      }
    },
    noticeDismissed: (state, { payload }: PayloadAction<string>) =>
      state.filter(({ lane }) => lane !== payload),
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => []),
});

export const { noticesLoaded, noticeRaised, noticeDismissed } = noticesSlice.actions;
