import type { CaseFile, Message } from '@pannier/domain';
import type { ReactElement } from 'react';

import { Bubble } from './Bubble';
import styles from './Thread.module.css';
import { TrailEntry } from './TrailEntry';

interface ThreadProps {
  caseFile: CaseFile;
  messages: Message[];
}

/** The messages, with what agents did in between. */
export function Thread({ caseFile, messages }: ThreadProps): ReactElement {
  const { ticket, trail, rider } = caseFile;
  const entries = [
    ...trail.map((entry) => ({
      at: entry.at,
      element: (
        <TrailEntry key={`action ${entry.id}`} entry={entry} currency={rider.zone.currency} />
      ),
    })),
    ...messages.map((message) => ({
      at: message.at,
      element: <Bubble key={message.id} message={message} ticket={ticket} />,
    })),
  ].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));

  return (
    <div role="log" aria-label="Conversation" tabIndex={0} className={styles.thread}>
      <ol>{entries.map(({ element }) => element)}</ol>
    </div>
  );
}
