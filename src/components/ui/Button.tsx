import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, type PressableProps } from 'react-native';

import { classes } from '@/src/utils/classes';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { usePalette } from './theme';
import type { TextColor } from './tones';

const VARIANTS = {
  primary: { ground: 'bg-accent', color: 'onAccent' },
  secondary: { ground: 'bg-fill', color: 'accent' },
  outline: { ground: 'border border-edge', color: 'ink' },
  plain: { ground: 'bg-transparent', color: 'accent' },
  danger: { ground: 'bg-danger', color: 'onAccent' },
  dangerSoft: { ground: 'bg-danger-soft', color: 'danger' },
} satisfies Record<string, { ground: string; color: TextColor }>;

export interface ButtonProps extends Omit<PressableProps, 'children' | 'style'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  /** `large` is a screen's main action, and the default of the two filled variants. */
  size?: 'large' | 'regular';
  icon?: IconName;
  /** Shows a spinner and takes no further press. */
  busy?: boolean;
  /** Takes no press but keeps its look, for a moment too short to show. */
  held?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = VARIANTS[variant].color === 'onAccent' ? 'large' : 'regular',
  icon,
  busy = false,
  held = false,
  disabled,
  className,
  ...rest
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { ground, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled || busy || held}
      className={classes(
        'flex-row items-center justify-center gap-2 rounded-card px-4 py-2 active:opacity-70',
        size === 'large' ? 'min-h-action' : 'min-h-target',
        ground,
        disabled && 'opacity-40',
        className,
      )}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[color]} />
      ) : (
        icon && <Icon name={icon} size={size === 'large' ? 22 : 20} color={color} />
      )}
      <Text
        variant={size === 'large' ? 'subheading' : 'strong'}
        color={color}
        tabular
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
