import { type CaseFile, formatMoney } from '@pannier/domain';
import { type ReactElement, useState } from 'react';

import { linkTo } from '../data/openTicket';
import { Clock, Facts, StateBadge } from '../parts';
import styles from './Case.module.css';
import { CaseMap } from './CaseMap';
import { OrderSection } from './OrderSection';
import type { Remedy } from './remedies';
import { RemedyDialog } from './RemedyDialog';
import { RiderSection } from './RiderSection';

const PAYOUT_STATUS = {
  requested: 'Not yet with the provider',
  processing: 'With the provider',
  paid: 'Paid',
  failed: 'Failed',
};

interface CasePaneProps {
  caseFile: CaseFile;
}

export function CasePane({ caseFile }: CasePaneProps): ReactElement {
  const { rider, payout, orders, otherTickets } = caseFile;
  const [remedy, setRemedy] = useState<Remedy>();
  return (
    <aside aria-label="Rider and order">
      <CaseMap caseFile={caseFile} />
      <RiderSection caseFile={caseFile} onRemedy={setRemedy} />
      {payout && (
        <section className={styles.section}>
          <h3>Payout</h3>
          <Facts
            facts={{
              Status: PAYOUT_STATUS[payout.status],
              Reason: payout.failureReason,
              'To receive': formatMoney(payout.amount - payout.fee, rider.zone.currency),
              Requested: <Clock at={payout.requestedAt} />,
              Reference: payout.providerRef ?? payout.id,
            }}
          />
        </section>
      )}
      {orders.map((order) => (
        <OrderSection key={order.id} order={order} riderId={rider.id} onRemedy={setRemedy} />
      ))}
      {otherTickets.length > 0 && (
        <section className={styles.section}>
          <h3>Other tickets</h3>
          {otherTickets.map((other) => (
            <p key={other.id} className={styles.split}>
              <a href={linkTo(other.id)}>{other.subject}</a>
              <span className="small">
                <Clock at={other.createdAt} />
              </span>
              <StateBadge ticket={other} />
            </p>
          ))}
        </section>
      )}
      {remedy && (
        <RemedyDialog remedy={remedy} caseFile={caseFile} onClose={() => setRemedy(undefined)} />
      )}
    </aside>
  );
}
