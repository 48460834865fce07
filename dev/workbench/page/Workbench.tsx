import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';

import { handset } from '../../handset';
import { send } from './commands';
import { Desk } from './Desk';
import { Masthead } from './Masthead';
import { SnapshotContext } from './scene';
import { type Outcome, ReportContext } from './useTask';

const REFRESH_EVERY_MS = 1000;
const OUTCOME_SHOWN_MS = 5000;
const STOPPED: Outcome = {
  text: 'The demo is not running. Start it with npm run dev.',
  failed: true,
};

export function Workbench(): ReactElement {
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const { data: snapshot, error } = useQuery({
    queryKey: ['snapshot'],
    queryFn: () => send('snapshot', { token: handset.get('token') }),
    refetchInterval: REFRESH_EVERY_MS,
    retry: false,
  });

  useEffect(() => {
    const timer = setTimeout(() => setOutcome(null), OUTCOME_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [outcome]);

  // `fetch` rejects with a TypeError when nothing answers.
  const fault =
    error instanceof TypeError ? STOPPED : error && { text: error.message, failed: true };
  const shown = fault ?? outcome;
  return (
    <ReportContext value={setOutcome}>
      {snapshot && (
        <SnapshotContext value={snapshot}>
          <Masthead />
          <Desk />
        </SnapshotContext>
      )}
      <div role="status">
        {shown && <p className={shown.failed ? 'toast failed' : 'toast'}>{shown.text}</p>}
      </div>
    </ReportContext>
  );
}
