import type { ReactElement } from 'react';

import styles from './Icon.module.css';

export interface IconProps {
  /** An export of `ionicons/icons`, or a drawing like one. It is markup, so never pass input. */
  icon: string;
  size?: number;
}

/** Decoration in the colour of the text around it. Its meaning belongs in that text. */
export function Icon({ icon, size = 20 }: IconProps): ReactElement {
  return (
    <span
      aria-hidden
      className={styles.icon}
      style={{ width: size, height: size }}
      dangerouslySetInnerHTML={{ __html: icon.slice(icon.indexOf('<svg')) }}
    />
  );
}
