import type { ComponentProps, ReactElement } from 'react';

import styles from './Button.module.css';
import { Icon } from './Icon';

export interface ButtonProps extends ComponentProps<'button'> {
  variant?: 'primary' | 'secondary' | 'outline' | 'plain' | 'danger' | 'dangerSoft';
  icon?: string;
  /** Shows a spinner and takes no further press. */
  busy?: boolean;
}

export function Button({
  variant = 'primary',
  icon,
  busy = false,
  disabled,
  className = '',
  children,
  ...rest
}: ButtonProps): ReactElement {
  return (
    <button
      type="button"
      aria-busy={busy}
      disabled={disabled || busy}
      className={`${styles.button} ${styles[variant]} ${className}`}
      {...rest}
    >
      {busy ? <span className={styles.spinner} /> : icon && <Icon icon={icon} />}
      {children}
    </button>
  );
}
