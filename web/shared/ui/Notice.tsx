import type { ReactElement, ReactNode } from 'react';

import { IconTile } from './IconTile';
import styles from './Notice.module.css';
import type { Tone } from './tone';

export interface NoticeProps {
  icon: string;
  tone?: Tone;
  title: string;
  /** `h1` where the notice is the whole page. */
  heading?: 'h1' | 'h2';
  message?: string;
  children?: ReactNode;
}

/** Stands where content would: why there is none, and what to do next. */
export function Notice({
  icon,
  tone,
  title,
  heading: Heading = 'h2',
  message,
  children,
}: NoticeProps): ReactElement {
  return (
    <div className={styles.notice}>
      <IconTile icon={icon} tone={tone} large />
      <div className={styles.words}>
        <Heading>{title}</Heading>
        {message && <p>{message}</p>}
      </div>
      {children}
    </div>
  );
}
