import { countOf, isSounding, type SignedIn } from '@pannier/domain';
import { chatbubblesOutline } from 'ionicons/icons';
import { type ReactElement, useEffect } from 'react';

import { Notice } from '../../shared';
import { useOpenTicketId } from '../data/openTicket';
import { useEmergencies } from '../data/queries';
import { useFeed } from '../data/useFeed';
import { InboxPane } from '../inbox/InboxPane';
import { TicketPane } from '../thread/TicketPane';
import { AlarmBar } from './AlarmBar';
import styles from './Desk.module.css';
import { DeskBar } from './DeskBar';
import { useShortcuts } from './shortcuts';
import { useSiren } from './useSiren';
import { Warnings } from './Warnings';

interface DeskProps {
  agent: SignedIn;
}

export function Desk({ agent }: DeskProps): ReactElement {
  const openTicketId = useOpenTicketId();
  const live = useFeed(agent.token, openTicketId);
  const emergencies = useEmergencies();
  const sounding = emergencies.filter(isSounding);
  const siren = useSiren(sounding.length > 0);
  useShortcuts();

  // The tab's title is all that shows of a console behind other tabs.
  useEffect(() => {
    if (sounding.length === 0) return;
    const { title } = document;
    document.title = `${countOf(sounding.length, 'emergency', 'emergencies')}! ${title}`;
    return () => void (document.title = title);
  }, [sounding.length]);

  return (
    <div className={styles.desk}>
      <header>
        <DeskBar agentName={agent.displayName} live={live} onTestSound={siren.test} />
        <Warnings live={live} soundBlocked={siren.blocked} />
        {sounding[0] && (
          <AlarmBar key={sounding[0].id} ticket={sounding[0]} others={sounding.length - 1} />
        )}
      </header>
      <main className={styles.panes} data-open={Boolean(openTicketId)}>
        <InboxPane
          emergencies={emergencies}
          openTicketId={openTicketId}
          agentId={agent.accountId}
        />
        <section aria-label="Ticket">
          {openTicketId ? (
            <TicketPane key={openTicketId} ticketId={openTicketId} agentId={agent.accountId} />
          ) : (
            <Notice
              icon={chatbubblesOutline}
              title="No ticket chosen"
              message="The rider who has waited longest is always at the top of the inbox."
            >
              <p className="small">
                <kbd>J</kbd> opens the first, and <kbd>?</kbd> lists every shortcut.
              </p>
            </Notice>
          )}
        </section>
      </main>
    </div>
  );
}
