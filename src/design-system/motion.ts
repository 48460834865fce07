/** Milliseconds. */
export const motion = { quick: 160, settle: 240, pulse: 900 } as const;
