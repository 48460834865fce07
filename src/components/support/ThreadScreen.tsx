import type { ReactElement } from 'react';

import { OpenAlertBanner } from '@/src/components/emergency';
import { QueryView, Screen } from '@/src/components/layout';
import { useAppSelector } from '@/src/store';
import { useSyncTicketsQuery } from '@/src/store/api/supportApi';
import { selectTicket } from '@/src/store/support';

import { STATE_BADGES } from './looks';
import { MessageField } from './MessageField';
import { MessageList } from './MessageList';
import { useThread } from './useThread';

export interface ThreadScreenProps {
  ticketId: string;
}

export function ThreadScreen({ ticketId }: ThreadScreenProps): ReactElement {
  const ticket = useAppSelector((state) => selectTicket(state, ticketId));
  const thread = useThread(ticketId);
  // A notification can open a ticket that the phone has not yet heard of.
  useSyncTicketsQuery({}, { skip: ticket !== undefined, refetchOnMountOrArgChange: true });
  return (
    <Screen
      title={ticket ? `Ticket ${ticket.number}` : 'Ticket'}
      subtitle={ticket && STATE_BADGES[ticket.state].label}
      scroll={false}
      footer={
        (ticket ?? thread.data) && (
          <MessageField ticketId={ticketId} isClosed={ticket?.state === 'closed'} />
        )
      }
    >
      {ticket && <OpenAlertBanner ticket={ticket} />}
      <QueryView padded query={thread}>
        {(lines) => <MessageList ticket={ticket} lines={lines} />}
      </QueryView>
    </Screen>
  );
}
