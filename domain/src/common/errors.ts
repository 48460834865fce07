import * as z from 'zod';

export const errorReplySchema = z.object({
  error: z.object({
    /** Stable, for programs. A client must cope with codes that it does not know. */
    code: z.string(),
    /** A sentence for a person, saying what to do next. */
    message: z.string(),
    retryAfterS: z.number().optional(),
    triesLeft: z.number().optional(),
  }),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
