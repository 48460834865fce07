import type { InboxTicket, Message } from '@pannier/domain';
import type { ReactElement } from 'react';

import { Clock } from '../parts';
import styles from './Thread.module.css';

interface BubbleProps {
  message: Message;
  ticket: InboxTicket;
}

export function Bubble({ message, ticket }: BubbleProps): ReactElement {
  const { id, author, agentName, text, at } = message;
  const names = { rider: ticket.riderName, agent: agentName, system: 'Automatic message' };
  return (
    <li className={styles.entry} data-from={author}>
      <p dir="auto" className={styles.bubble}>
        {text}
      </p>
      <p className="small">
        {names[author]} · <Clock at={at} />
        {author === 'agent' && (id <= ticket.riderReadId ? ' · Read' : ' · Sent')}
      </p>
    </li>
  );
}
