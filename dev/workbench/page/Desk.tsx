import type { ReactElement } from 'react';

import { Controls } from './controls/Controls';
import { Guide } from './guide/Guide';
import { Handset } from './Handset';
import { useRide } from './useRide';
import { InboxPanel } from './watch/InboxPanel';
import { RowsPanel } from './watch/RowsPanel';

export function Desk(): ReactElement {
  const ride = useRide();
  return (
    <main className="desk" aria-label="Workbench">
      <div className="column">
        <Guide ride={ride} />
        <Controls ride={ride} />
      </div>
      <Handset />
      <div className="column watch">
        <InboxPanel />
        <RowsPanel />
      </div>
    </main>
  );
}
