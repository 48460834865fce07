import type { Config } from 'tailwindcss';

import { kebabCase, palettes } from './colors';
import { corners } from './corners';
import { GUTTER, sizes, SPACE_UNIT } from './space';
import { typeScale } from './typeScale';

const STEPS = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20, 24, 28, 32, 36, 40, 44,
  48, 56, 64, 72, 80, 96,
];

function inPixels(points: Record<string, number>): Record<string, string> {
  return Object.fromEntries(Object.entries(points).map(([name, value]) => [name, `${value}px`]));
}

/** Lengths are in pixels because a rem is 14 points on a phone and 16 in a browser. */
export const tailwindPreset: Partial<Config> = {
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(palettes.light)
          .map(kebabCase)
          .map((name) => [name, `var(--color-${name})`]),
      ),
    },
    spacing: inPixels({
      ...Object.fromEntries(STEPS.map((step) => [step, step * SPACE_UNIT])),
      ...sizes,
      px: 1,
      gutter: GUTTER,
    }),
    borderRadius: inPixels({ ...corners, none: 0, DEFAULT: SPACE_UNIT, full: 9999 }),
    fontSize: Object.fromEntries(
      Object.entries(typeScale).map(([name, { size, lineHeight, weight }]) => [
        name,
        [`${size}px`, { lineHeight: `${lineHeight}px`, fontWeight: weight }],
      ]),
    ),
  },
};
