import type { ReactElement, ReactNode } from 'react';

import styles from './Badge.module.css';
import { Icon } from './Icon';
import type { Tone } from './tone';

export interface BadgeProps {
  tone?: Tone;
  icon?: string;
  children: ReactNode;
}

export function Badge({ tone = 'neutral', icon, children }: BadgeProps): ReactElement {
  return (
    <span className={styles.badge} data-tone={tone}>
      {icon && <Icon icon={icon} size={14} />}
      {children}
    </span>
  );
}
