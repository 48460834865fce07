/** Sizes and line heights in points. The face is always the system's. */
export const typeScale = {
  giant: { size: 48, lineHeight: 56, weight: 700 },
  display: { size: 36, lineHeight: 44, weight: 700 },
  title: { size: 24, lineHeight: 32, weight: 700 },
  heading: { size: 20, lineHeight: 28, weight: 700 },
  subheading: { size: 18, lineHeight: 24, weight: 700 },
  strong: { size: 16, lineHeight: 22, weight: 600 },
  body: { size: 16, lineHeight: 22, weight: 400 },
  label: { size: 14, lineHeight: 20, weight: 600 },
  detail: { size: 14, lineHeight: 20, weight: 400 },
  caption: { size: 12, lineHeight: 16, weight: 600 },
} as const;

export type TypeStyle = keyof typeof typeScale;
