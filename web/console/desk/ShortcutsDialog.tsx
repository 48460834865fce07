import type { ReactElement } from 'react';

import { Button, Dialog } from '../../shared';
import { useStored } from '../data/stored';
import { Facts } from '../parts';
import { storedShortcutsOn } from './shortcuts';

const SHORTCUTS = {
  'Next ticket': 'J',
  'Previous ticket': 'K',
  'Switch queue': '1 2 3',
  Search: '/',
  'Acknowledge an emergency': 'A',
  'Take the ticket': 'T',
  'Write a reply': 'R',
  'Write a note': 'N',
  Send: 'Enter',
  'Start a new line': 'Shift+Enter',
  'Leave a field': 'Esc',
  'Close the ticket': 'E',
};

interface ShortcutsDialogProps {
  onClose: () => void;
}

export function ShortcutsDialog({ onClose }: ShortcutsDialogProps): ReactElement {
  const on = useStored(storedShortcutsOn);
  const keys = Object.entries(SHORTCUTS).map(([does, key]) => [does, <kbd key={key}>{key}</kbd>]);
  return (
    <Dialog title="Keyboard shortcuts" onClose={onClose}>
      <Facts spread facts={Object.fromEntries(keys)} />
      <label className="cluster">
        <input type="checkbox" checked={on} onChange={() => storedShortcutsOn.set(!on)} />
        Use single-key shortcuts
      </label>
      <Button variant="secondary" onClick={onClose}>
        Done
      </Button>
    </Dialog>
  );
}
