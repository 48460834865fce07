import type { ReactElement } from 'react';

import { IconTile } from '../../shared';
import styles from './FactRow.module.css';

export interface FactRowProps {
  icon: string;
  title: string;
  detail: string;
}

export function FactRow({ icon, title, detail }: FactRowProps): ReactElement {
  return (
    <div className={styles.row}>
      <IconTile icon={icon} />
      <div>
        <p className={styles.title}>{title}</p>
        <p className={styles.detail}>{detail}</p>
      </div>
    </div>
  );
}
