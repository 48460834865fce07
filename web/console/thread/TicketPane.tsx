import { type ReactElement, useState } from 'react';

import { CasePane } from '../case/CasePane';
import { useCaseFile, useMessages } from '../data/queries';
import { NotLoaded, Segments, TimeZoneContext } from '../parts';
import { BackToInbox } from './BackToInbox';
import { Composer } from './Composer';
import { Thread } from './Thread';
import { TicketHeader } from './TicketHeader';
import styles from './TicketPane.module.css';

interface TicketPaneProps {
  ticketId: string;
  agentId: string;
}

export function TicketPane({ ticketId, agentId }: TicketPaneProps): ReactElement {
  const caseFile = useCaseFile(ticketId);
  const messages = useMessages(ticketId);
  // Only a narrow window has to choose.
  const [chosenSide, setSide] = useState<'thread' | 'case'>();
  if (!caseFile.data || !messages.data) {
    return (
      <>
        <BackToInbox />
        <NotLoaded query={caseFile.data ? messages : caseFile} />
      </>
    );
  }

  const { ticket, rider } = caseFile.data;
  // Whoever answers an emergency from a phone needs the rider's place and number first.
  const side = chosenSide ?? (ticket.alert ? 'case' : 'thread');
  return (
    <TimeZoneContext value={rider.zone.timezone}>
      <div className={styles.pane} data-side={side}>
        <TicketHeader ticket={ticket} agentId={agentId} lastSeenId={messages.data.at(-1)?.id} />
        <div className={styles.sides}>
          <Segments
            label="Show"
            value={side}
            onChange={setSide}
            options={[
              { value: 'thread', label: 'Conversation' },
              { value: 'case', label: 'Rider and order' },
            ]}
          />
        </div>
        <div className={styles.conversation}>
          <Thread caseFile={caseFile.data} messages={messages.data} />
          <Composer ticket={ticket} />
        </div>
        <CasePane caseFile={caseFile.data} />
      </div>
    </TimeZoneContext>
  );
}
