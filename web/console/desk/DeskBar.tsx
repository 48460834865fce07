import {
  cloudOfflineOutline,
  keypadOutline,
  radioOutline,
  volumeHighOutline,
} from 'ionicons/icons';
import { type ReactElement, useState } from 'react';

import { Badge, Brand, Button } from '../../shared';
import { signOut } from '../data/session';
import styles from './Desk.module.css';
import { ShortcutsDialog } from './ShortcutsDialog';

interface DeskBarProps {
  agentName: string;
  live: boolean;
  onTestSound: () => void;
}

export function DeskBar({ agentName, live, onTestSound }: DeskBarProps): ReactElement {
  const [showingShortcuts, setShowingShortcuts] = useState(false);
  return (
    <>
      <div className={styles.bar}>
        <Brand />
        <h1>Support</h1>
        <Badge tone={live ? 'success' : 'warning'} icon={live ? radioOutline : cloudOfflineOutline}>
          {live ? 'Live' : 'Not live'}
        </Badge>
        <div className={styles.tools}>
          <Button variant="plain" icon={volumeHighOutline} onClick={onTestSound}>
            Test sound
          </Button>
          <Button
            variant="plain"
            icon={keypadOutline}
            aria-keyshortcuts="?"
            onClick={() => setShowingShortcuts(true)}
          >
            Shortcuts
          </Button>
          <span className="quiet one-line">{agentName}</span>
          <Button variant="plain" onClick={signOut}>
            Sign out
          </Button>
        </div>
      </div>
      {showingShortcuts && <ShortcutsDialog onClose={() => setShowingShortcuts(false)} />}
    </>
  );
}
