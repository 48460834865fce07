export type Scheme = 'light' | 'dark';

const light = {
  page: '#FFFFFF',
  card: '#FFFFFF',
  /** Quiet ground for tiles, tracks and secondary buttons. */
  fill: '#EEF5F7',
  ink: '#082129',
  muted: '#45626C',
  accent: '#07506B',
  /** Text on a ground of accent, success, warning or danger. */
  onAccent: '#FFFFFF',
  success: '#1F6B45',
  warning: '#8A5A00',
  /** Kept for urgent, emergency, heavy traffic and errors. */
  danger: '#B42318',
  /** Rating stars. They are no text, so they can be brighter than `warning`. */
  star: '#C27C00',
  accentSoft: '#E0F0F6',
  successSoft: '#E6F5EC',
  warningSoft: '#FFF6E0',
  dangerSoft: '#FDEEEC',
  /** Card outlines and dividers. */
  line: '#D2E1E6',
  /** The edge of a control, which must be found in sunlight. */
  edge: '#708E99',
  scrim: 'rgba(8, 33, 41, 0.55)',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  page: '#061217',
  card: '#0D1E25',
  fill: '#152C35',
  ink: '#F3F9FB',
  muted: '#A9C3CC',
  accent: '#62C6E8',
  onAccent: '#04212C',
  success: '#62C996',
  warning: '#EDBB52',
  danger: '#FF8074',
  star: '#EDBB52',
  accentSoft: '#10333F',
  successSoft: '#102F25',
  warningSoft: '#30280F',
  dangerSoft: '#381A18',
  line: '#24424D',
  edge: '#5C7F8C',
  scrim: 'rgba(0, 0, 0, 0.68)',
};

export const palettes: Record<Scheme, Palette> = { light, dark };

/** `accentSoft` is `accent-soft` in a class and `--color-accent-soft` in CSS. */
export function kebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);
}

export function colorVariables(scheme: Scheme): Record<`--${string}`, string> {
  return Object.fromEntries(
    Object.entries(palettes[scheme]).map(([name, color]) => [`--color-${kebabCase(name)}`, color]),
  );
}
