import type { InboxTicket } from '@pannier/domain';
import { checkmark } from 'ionicons/icons';
import { type ReactElement, useState } from 'react';

import { Button, Dialog } from '../../shared';
import { useAgentAction } from '../data/useAgentAction';
import { Problem, StateBadge } from '../parts';
import { BackToInbox } from './BackToInbox';
import styles from './TicketPane.module.css';

interface TicketHeaderProps {
  ticket: InboxTicket;
  agentId: string;
  lastSeenId: number | undefined;
}

export function TicketHeader({ ticket, agentId, lastSeenId }: TicketHeaderProps): ReactElement {
  const { takenBy, alert, riderName } = ticket;
  const { mutate: act, error } = useAgentAction(ticket.id);
  const [confirming, setConfirming] = useState(false);
  const isMine = takenBy?.id === agentId;

  function close(): void {
    setConfirming(false);
    act({ kind: 'close', lastSeenId });
  }

  return (
    <div className={`stack ${styles.header}`}>
      <div className="cluster">
        <BackToInbox />
        <div className={styles.title}>
          <div className="cluster">
            <h2>{ticket.subject}</h2>
            <StateBadge ticket={ticket} />
          </div>
          <p className="quiet">
            {riderName} · #{ticket.number}
            {takenBy && ` · Taken by ${isMine ? 'you' : takenBy.name}`}
          </p>
        </div>
        <div className="cluster">
          <Button
            variant="secondary"
            aria-keyshortcuts={isMine ? undefined : 't'}
            onClick={() => act({ kind: isMine ? 'release' : 'take' })}
          >
            {isMine ? 'Release' : `Take${takenBy ? ' over' : ''}`}
          </Button>
          {ticket.state === 'closed' ? (
            <Button variant="outline" onClick={() => act({ kind: 'reopen' })}>
              Reopen
            </Button>
          ) : (
            <Button
              variant="outline"
              icon={checkmark}
              aria-keyshortcuts="e"
              onClick={alert && !alert.safeAt ? () => setConfirming(true) : close}
            >
              Close ticket
            </Button>
          )}
        </div>
      </div>
      <Problem error={error} />
      {confirming && (
        <Dialog title="Close this emergency?" onClose={() => setConfirming(false)}>
          <p className="quiet">{riderName} has not said that they are safe.</p>
          <Button variant="secondary" onClick={() => setConfirming(false)}>
            Keep it open
          </Button>
          <Button variant="danger" onClick={close}>
            Close the emergency
          </Button>
        </Dialog>
      )}
    </div>
  );
}
