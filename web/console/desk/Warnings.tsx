import { cloudOffline, volumeMute } from 'ionicons/icons';
import { type ReactElement, useEffect, useState } from 'react';

import { Button, Icon } from '../../shared';
import { POLL_WHILE_DOWN_S } from '../data/useFeed';
import styles from './Desk.module.css';
import { allowSound } from './useSiren';

// Neither the feed nor the sound is up in the page's first moments.
const START_UP_MS = 1500;

interface WarningsProps {
  live: boolean;
  soundBlocked: boolean;
}

/** The two ways in which an agent could miss an emergency. */
export function Warnings({ live, soundBlocked }: WarningsProps): ReactElement {
  const [started, setStarted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setStarted(true), START_UP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <div aria-live="assertive">
      {started && !live && (
        <div className={styles.strip}>
          <Icon icon={cloudOffline} />
          <p>
            <strong>The live feed is down.</strong> Emergencies and messages may be late or missing.
            Reconnecting, and checking every {POLL_WHILE_DOWN_S} seconds meanwhile.
          </p>
        </div>
      )}
      {started && soundBlocked && (
        <div className={styles.strip}>
          <Icon icon={volumeMute} />
          <p>
            <strong>Your browser has blocked sound.</strong> You will not hear emergencies.
          </p>
          <Button variant="outline" onClick={allowSound}>
            Turn sound on
          </Button>
        </div>
      )}
    </div>
  );
}
