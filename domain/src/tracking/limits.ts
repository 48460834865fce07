/** A tracking link works for this long after its order has ended. */
export const LINK_LIFE_H = 48;

/** A position older than this is shown as "last seen", and sends no notice. */
export const FRESH_POSITION_S = 60;

export const MAX_STARS = 5;
export const MAX_FEEDBACK_LENGTH = 1000;
