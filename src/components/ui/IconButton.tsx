import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import type { ColorName } from '@/src/design-system';
import { classes } from '@/src/utils/classes';

import { Icon, type IconName } from './Icon';

const VARIANTS = {
  plain: { ground: 'bg-transparent', color: 'ink' },
  primary: { ground: 'bg-accent', color: 'onAccent' },
  secondary: { ground: 'bg-fill', color: 'accent' },
  /** For buttons that float over a map. */
  outline: { ground: 'border border-edge bg-card', color: 'ink' },
} satisfies Record<string, { ground: string; color: ColorName }>;

export interface IconButtonProps extends Omit<PressableProps, 'children' | 'style'> {
  icon: IconName;
  /** Read out in place of the icon. */
  label: string;
  variant?: keyof typeof VARIANTS;
  /** As high as a main action, to stand beside one. */
  large?: boolean;
  /** Takes no press but keeps its look, for a moment too short to show. */
  held?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  large,
  held,
  disabled,
  className,
  ...rest
}: IconButtonProps): ReactElement {
  const { ground, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled || held}
      className={classes(
        'items-center justify-center rounded-card active:opacity-60',
        large ? 'h-action w-action' : 'h-target w-target',
        ground,
        disabled && 'opacity-40',
        className,
      )}
      {...rest}
    >
      <Icon name={icon} size={24} color={color} />
    </Pressable>
  );
}
