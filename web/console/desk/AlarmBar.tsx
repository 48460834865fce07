import type { InboxTicket } from '@pannier/domain';
import { warning } from 'ionicons/icons';
import type { ReactElement } from 'react';

import { Button, Icon } from '../../shared';
import { linkTo } from '../data/openTicket';
import { useAgentAction } from '../data/useAgentAction';
import styles from './Desk.module.css';

interface AlarmBarProps {
  ticket: InboxTicket;
  /** How many more alerts are sounding. */
  others: number;
}

export function AlarmBar({ ticket, others }: AlarmBarProps): ReactElement {
  const action = useAgentAction(ticket.id);

  function acknowledge(): void {
    action.mutate({ kind: 'acknowledge' });
    location.assign(linkTo(ticket.id));
  }

  return (
    <div className={styles.alarm}>
      <Icon icon={warning} size={24} />
      <p role="alert">
        <a href={linkTo(ticket.id)}>
          <strong>{ticket.riderName} pressed Emergency</strong>
        </a>
        {ticket.alert?.safeAt && ', and has since said that they are safe'}.
        {others > 0 && ` ${others} more waiting.`} {action.error?.message}
      </p>
      <Button
        variant="dangerSoft"
        aria-keyshortcuts="a"
        busy={action.isPending}
        onClick={acknowledge}
      >
        Acknowledge
      </Button>
    </div>
  );
}
