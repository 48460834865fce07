import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';

import { sessionEnded } from './sessionSlice';

export const entrySchema = z.object({
  /** Also its Idempotency-Key. */
  id: z.string(),
  /** Its place in the queue. */
  position: z.number(),
  kind: z.string(),
  lane: z.string(),
  /** What the rider sees in the list. Pings have none, and are not counted. */
  label: z.string().nullable(),
  /** What it is about, such as the order's store. */
  subject: z.string().optional(),
  /** On the server's clock. */
  queuedAtMs: z.number(),
  payload: z.unknown(),
  /** The refusal's code. The entry then waits only to be handed to support. */
  refusedAs: z.string().optional(),
});
export type QueueEntry = z.infer<typeof entrySchema>;

interface QueueState {
  /** Oldest first. */
  entries: QueueEntry[];
  /** Entries that are neither shown nor sent until they are on disk. */
  unsavedIds: string[];
}

const initialState: QueueState = { entries: [], unsavedIds: [] };

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    queueLoaded(state, { payload }: PayloadAction<QueueEntry[]>) {
      state.entries = [...payload].sort((a, b) => a.position - b.position);
    },
    entryAdded(state, { payload }: PayloadAction<{ entry: QueueEntry; held: boolean }>) {
      state.entries.push(payload.entry);
      if (payload.held) state.unsavedIds.push(payload.entry.id);
    },
    entryReleased(state, { payload }: PayloadAction<string>) {
      state.unsavedIds = state.unsavedIds.filter((id) => id !== payload);
    },
    entryChanged({ entries }, { payload }: PayloadAction<QueueEntry>) {
      const index = entries.findIndex(({ id }) => id === payload.id);
      if (index >= 0) entries[index] = payload;
    },
    entryRemoved(state, { payload }: PayloadAction<string>) {
      state.entries = state.entries.filter(({ id }) => id !== payload);
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const { queueLoaded, entryAdded, entryReleased, entryChanged, entryRemoved } =
  queueSlice.actions;
