import type { InboxTicket } from '@pannier/domain';
import { checkmarkDoneOutline, searchOutline } from 'ionicons/icons';
import { type ReactElement, useState } from 'react';

import { Button, Notice } from '../../shared';
import { type InboxFilter, useInbox } from '../data/queries';
import { NotLoaded } from '../parts';
import styles from './Inbox.module.css';
import { InboxFilters } from './InboxFilters';
import { TicketRow } from './TicketRow';

const QUEUES = {
  agent: { heading: 'Longest wait first', empty: 'No tickets to answer' },
  rider: { heading: 'Waiting for the rider', empty: 'No ticket waits for a rider' },
  closed: { heading: 'Last closed first', empty: 'Nothing has been closed yet' },
};

interface InboxPaneProps {
  emergencies: InboxTicket[];
  openTicketId: string | undefined;
  agentId: string;
}

export function InboxPane({ emergencies, openTicketId, agentId }: InboxPaneProps): ReactElement {
  const [filter, setFilter] = useState<InboxFilter>({ queue: 'agent' });
  const inbox = useInbox(filter);
  const tickets = inbox.data?.pages.flatMap((page) => page.tickets) ?? [];
  const isNarrowed = Boolean(filter.search || filter.category || filter.takenBy);

  // An answered ticket leaves the list, and J then opens the first.
  const listed = [...emergencies, ...tickets];
  const place = listed.findIndex(({ id }) => id === openTicketId);
  const shortcuts = new Map([
    [listed[place - 1], 'k'],
    [listed[place + 1], 'j'],
  ]);
  const group = (heading: string, members: InboxTicket[]): ReactElement | false =>
    members.length > 0 && (
      <section aria-label={heading}>
        <h2 className={styles.heading}>{heading}</h2>
        <ul>
          {members.map((ticket) => (
            <TicketRow
              key={ticket.id}
              ticket={ticket}
              agentId={agentId}
              isOpen={ticket.id === openTicketId}
              shortcut={shortcuts.get(ticket)}
            />
          ))}
        </ul>
      </section>
    );

  return (
    <nav aria-label="Inbox" className={styles.pane}>
      <InboxFilters
        filter={filter}
        counts={inbox.data?.pages[0]?.counts}
        onChange={(change) => setFilter((current) => ({ ...current, ...change }))}
      />
      <div className={styles.list}>
        {group('Emergencies', emergencies)}
        {group(filter.search ? 'Found in all queues' : QUEUES[filter.queue].heading, tickets)}
        {!inbox.data && <NotLoaded query={inbox} />}
        {inbox.data &&
          tickets.length === 0 &&
          (isNarrowed ? (
            <Notice
              icon={searchOutline}
              title="No ticket matches"
              message="Try other words or fewer filters."
            />
          ) : (
            emergencies.length === 0 && (
              <Notice
                icon={checkmarkDoneOutline}
                tone="success"
                title={QUEUES[filter.queue].empty}
              />
            )
          ))}
        {inbox.hasNextPage && (
          <Button
            variant="secondary"
            busy={inbox.isFetchingNextPage}
            onClick={() => inbox.fetchNextPage()}
          >
            Show more
          </Button>
        )}
      </div>
    </nav>
  );
}
