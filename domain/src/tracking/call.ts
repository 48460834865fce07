import * as z from 'zod';

/** `POST /orders/:id/call`: the relay's number, which rings the customer and hides both phones. */
export const relayCallSchema = z.object({ dialNumber: z.string() });
export type RelayCall = z.infer<typeof relayCallSchema>;
