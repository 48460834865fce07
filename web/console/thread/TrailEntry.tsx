import { type AgentActionKind, type AuditEntry, formatMoneyChange } from '@pannier/domain';
import type { ReactElement } from 'react';

import { Clock } from '../parts';
import styles from './Thread.module.css';

const DEEDS: Record<AgentActionKind, string> = {
  take: 'took the ticket',
  release: 'released the ticket',
  acknowledge: 'acknowledged the alert',
  close: 'closed the ticket',
  reopen: 'reopened the ticket',
  note: 'left a note',
  cancel_order: 'cancelled the order',
  hand_back: 'handed the order back',
  finish_order: 'finished the order by PIN',
  adjust_pay: 'adjusted pay',
};

interface TrailEntryProps {
  entry: AuditEntry;
  currency: string;
}

export function TrailEntry({ entry, currency }: TrailEntryProps): ReactElement {
  const { kind, agentName, orderRef, amount, reason, at } = entry;
  const change = amount === null ? '' : ` by ${formatMoneyChange(amount, currency)}`;
  const deed = `${agentName} ${DEEDS[kind]}${change}${orderRef ? ` (${orderRef})` : ''}`;
  return (
    <li className={styles.entry} data-from={reason ? 'note' : 'trail'}>
      {reason && (
        <p className={styles.bubble}>
          <strong>{deed}</strong>
          {`\n${reason}`}
        </p>
      )}
      <p className="small">
        {reason ? 'Only agents see this' : deed} · <Clock at={at} />
      </p>
    </li>
  );
}
