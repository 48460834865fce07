/** Every gap is a multiple of this. */
export const SPACE_UNIT = 4;
export const GUTTER = 4 * SPACE_UNIT;

export const sizes = {
  /** The least that a gloved thumb can hit. */
  target: 48,
  /** The height of a screen's main action. */
  action: 56,
  header: 56,
  tabBar: 60,
  tile: 44,
} as const;
