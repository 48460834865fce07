import { cloudOfflineOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';

import { Button, Notice } from '../../shared';
import styles from './NotLoaded.module.css';

interface NotLoadedProps {
  query: { error: Error | null; refetch: () => unknown };
}

/** Stands in for a query that has no data: a skeleton, or why it failed. */
export function NotLoaded({ query }: NotLoadedProps): ReactElement {
  if (!query.error) {
    return (
      <div role="progressbar" aria-label="Loading" className={styles.skeleton}>
        <span />
        <span />
        <span />
      </div>
    );
  }
  return (
    <Notice
      icon={cloudOfflineOutline}
      tone="warning"
      title="This did not load"
      message={query.error.message}
    >
      <Button variant="secondary" onClick={() => query.refetch()}>
        Try again
      </Button>
    </Notice>
  );
}
