import { type InboxTicket, isSounding, type TicketCategory } from '@pannier/domain';
import {
  callOutline,
  personCircleOutline,
  phonePortraitOutline,
  storefrontOutline,
  timeOutline,
  walletOutline,
  warning,
} from 'ionicons/icons';
import type { ReactElement } from 'react';

import { Icon, IconTile } from '../../shared';
import { linkTo } from '../data/openTicket';
import { Age, StateBadge } from '../parts';
import styles from './Inbox.module.css';

const ICONS: Record<TicketCategory, string> = {
  delay: timeOutline,
  store_issue: storefrontOutline,
  customer_unreachable: callOutline,
  payment: walletOutline,
  app_problem: phonePortraitOutline,
  emergency: warning,
};

interface TicketRowProps {
  ticket: InboxTicket;
  agentId: string;
  isOpen: boolean;
  shortcut: string | undefined;
}

export function TicketRow({ ticket, agentId, isOpen, shortcut }: TicketRowProps): ReactElement {
  const { category, takenBy, alert } = ticket;
  return (
    <li>
      <a
        href={linkTo(ticket.id)}
        aria-current={isOpen}
        aria-keyshortcuts={shortcut}
        data-sounding={isSounding(ticket)}
        className={styles.row}
      >
        <IconTile icon={ICONS[category]} tone={alert ? 'danger' : 'accent'} />
        <div className={styles.lines}>
          <div>
            <strong className="one-line">{ticket.riderName}</strong>
            <span className="small">
              <Age since={alert?.raisedAt ?? ticket.queuedAt} />
            </span>
          </div>
          <div>
            <span className="one-line">{ticket.subject}</span>
            {(alert || ticket.state === 'closed') && <StateBadge ticket={ticket} />}
          </div>
          <div className="quiet">
            <span className="one-line">{ticket.preview}</span>
            {takenBy && (
              <span className={styles.taker} title={`Taken by ${takenBy.name}`}>
                <Icon icon={personCircleOutline} size={16} />
                <span className="visually-hidden">Taken by</span>
                <span className="one-line">{takenBy.id === agentId ? 'You' : takenBy.name}</span>
              </span>
            )}
          </div>
        </div>
      </a>
    </li>
  );
}
