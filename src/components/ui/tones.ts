import type { ColorName } from '@/src/design-system';

export const TEXT_COLORS = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  onAccent: 'text-on-accent',
  page: 'text-page',
} satisfies Partial<Record<ColorName, string>>;
export type TextColor = keyof typeof TEXT_COLORS;

export const TONES = {
  neutral: { color: 'muted', soft: 'bg-fill', solid: 'bg-muted' },
  accent: { color: 'accent', soft: 'bg-accent-soft', solid: 'bg-accent' },
  success: { color: 'success', soft: 'bg-success-soft', solid: 'bg-success' },
  warning: { color: 'warning', soft: 'bg-warning-soft', solid: 'bg-warning' },
  danger: { color: 'danger', soft: 'bg-danger-soft', solid: 'bg-danger' },
} satisfies Record<string, { color: TextColor; soft: string; solid: string }>;
export type Tone = keyof typeof TONES;
