import { describe, expect, test } from 'vitest';

import { palettes, type ColorName } from '../../src/design-system';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first: string, second: string) {
  const [darker, lighter] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const TONES = ['accent', 'success', 'warning', 'danger'] as const;
const GROUNDS = ['page', 'card', 'fill'] as const;

const TEXT_PAIRS = [
  ...GROUNDS.flatMap((ground) => ['ink', 'muted', ...TONES].map((text) => [text, ground])),
  ...TONES.flatMap((tone) => ['ink', 'muted', tone].map((text) => [text, `${tone}Soft`])),
  ...TONES.map((tone) => ['onAccent', tone]),
  ['page', 'ink'],
] as [ColorName, ColorName][];

test('black on white is 21:1', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(Object.entries(palettes))('the %s palette', (_, palette) => {
  test.each(TEXT_PAIRS)('%s on %s reads in sunlight', (text, ground) => {
    expect(contrast(palette[text], palette[ground])).toBeGreaterThanOrEqual(5);
  });

  test.each(GROUNDS)("a control's edge and a star show on %s", (ground) => {
    expect(contrast(palette.edge, palette[ground])).toBeGreaterThanOrEqual(3);
    expect(contrast(palette.star, palette[ground])).toBeGreaterThanOrEqual(3);
  });
});
