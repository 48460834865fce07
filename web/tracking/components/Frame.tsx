import { type ReactElement, type ReactNode, useEffect } from 'react';

import { Brand } from '../../shared';
import styles from './Frame.module.css';

export interface FrameProps {
  /** For the browser's tab, where it shows news while the customer looks elsewhere. */
  title: string;
  badge?: ReactNode;
  map?: ReactNode;
  children: ReactNode;
}

/** A phone has the map above the panel, and a wide screen has it at the side. */
export function Frame({ title, badge, map, children }: FrameProps): ReactElement {
  useEffect(() => {
    document.title = `${title} · Pannier`;
  }, [title]);

  return (
    <div className={styles.page}>
      <header className={styles.header}>
        <Brand />
        {badge}
      </header>
      <main className={map ? styles.withMap : styles.main}>
        {map && <div className={styles.map}>{map}</div>}
        <div className={styles.panel}>{children}</div>
      </main>
    </div>
  );
}
