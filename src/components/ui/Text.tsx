import { createContext, type ReactElement, useContext } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import type { TypeStyle } from '@/src/design-system';
import { classes } from '@/src/utils/classes';

import { TEXT_COLORS, type TextColor } from './tones';

export const MAX_TEXT_SCALE = 2;
export const TextScaleLimit = createContext(MAX_TEXT_SCALE);

const VARIANTS: Record<TypeStyle, string> = {
  giant: 'text-giant',
  display: 'text-display',
  title: 'text-title',
  heading: 'text-heading',
  subheading: 'text-subheading',
  strong: 'text-strong',
  body: 'text-body',
  label: 'text-label',
  detail: 'text-detail',
  caption: 'text-caption',
};

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

export interface TextProps extends NativeTextProps {
  variant?: TypeStyle;
  color?: TextColor;
  /** Digits of one width, so that money lines up and a countdown does not jitter. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'ink',
  tabular,
  className,
  style,
  ...rest
}: TextProps): ReactElement {
  const maxScale = useContext(TextScaleLimit);
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      className={classes(VARIANTS[variant], TEXT_COLORS[color], className)}
      style={tabular ? [TABULAR, style] : style}
      {...rest}
    />
  );
}
