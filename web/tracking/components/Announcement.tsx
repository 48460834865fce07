import {
  type CustomerPushKind,
  isOnBoard,
  SECOND_MS,
  type Tracking,
  wordNotice,
} from '@pannier/domain';
import { close, notifications } from 'ionicons/icons';
import { type ReactElement, useEffect, useState } from 'react';

import { Icon } from '../../shared';
import { clockTime, riderName } from '../wording';
import styles from './Announcement.module.css';

const SHOWN_FOR_MS = 10 * SECOND_MS;

export interface AnnouncementProps {
  tracking: Tracking;
}

function latestNotice({ state, waitEndsAt, closeBy }: Tracking): CustomerPushKind | undefined {
  if (state === 'delivered') return 'delivered';
  if (!isOnBoard(state)) return undefined;
  if (waitEndsAt) return 'rider_waiting';
  return closeBy ? 'approaching' : 'en_route';
}

/** Shows each notice that is sent while the page is open, in the words of its push. */
export function Announcement({ tracking }: AnnouncementProps): ReactElement {
  const kind = latestNotice(tracking);
  const [seen, setSeen] = useState(kind);
  useEffect(() => {
    const timer = setTimeout(() => setSeen(kind), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [kind]);

  const facts = {
    storeName: tracking.storeName,
    riderName: riderName(tracking),
    waitEndsClock: tracking.waitEndsAt && clockTime(tracking.waitEndsAt, tracking),
  };
  return (
    <div role="status" aria-label="Latest news" className={styles.region}>
      {kind && kind !== seen && (
        <div key={kind} className={styles.toast}>
          <Icon icon={notifications} />
          <p>{wordNotice(kind, facts).body}</p>
          <button type="button" aria-label="Dismiss" onClick={() => setSeen(kind)}>
            <Icon icon={close} />
          </button>
        </div>
      )}
    </div>
  );
}
