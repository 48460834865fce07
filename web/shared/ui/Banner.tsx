import { alertCircle, checkmarkCircle, informationCircle, warning } from 'ionicons/icons';
import type { ReactElement, ReactNode } from 'react';

import styles from './Banner.module.css';
import { Icon } from './Icon';
import type { Tone } from './tone';

const ICONS: Record<Tone, string> = {
  neutral: informationCircle,
  accent: informationCircle,
  success: checkmarkCircle,
  warning,
  danger: alertCircle,
};

export interface BannerProps {
  tone?: Tone;
  icon?: string;
  title?: string;
  children?: ReactNode;
}

export function Banner({
  tone = 'accent',
  icon = ICONS[tone],
  title,
  children,
}: BannerProps): ReactElement {
  return (
    <div role={tone === 'danger' ? 'alert' : 'status'} className={styles.banner} data-tone={tone}>
      <Icon icon={icon} />
      <div className={styles.words}>
        {title && <strong>{title}</strong>}
        {children && <div>{children}</div>}
      </div>
    </div>
  );
}
