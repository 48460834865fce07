import { chevronBack } from 'ionicons/icons';
import type { ReactElement } from 'react';

import { Icon } from '../../shared';
import { linkTo } from '../data/openTicket';
import styles from './TicketPane.module.css';

/** Shows only in a window too narrow for the inbox to stand beside the ticket. */
export function BackToInbox(): ReactElement {
  return (
    <a href={linkTo('')} aria-label="Back to the inbox" className={styles.back}>
      <Icon icon={chevronBack} size={24} />
    </a>
  );
}
