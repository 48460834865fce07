import { type CaseOrder, countOf, formatMoney, isActive, STATE_LABELS } from '@pannier/domain';
import type { ReactElement } from 'react';

import { Badge, Button } from '../../shared';
import { Clock, Facts } from '../parts';
import styles from './Case.module.css';
import { OrderTimeline } from './OrderTimeline';
import { PhoneLink } from './PhoneLink';
import { REMEDIES, remediesFor, type Remedy } from './remedies';

interface OrderSectionProps {
  order: CaseOrder;
  riderId: string;
  onRemedy: (remedy: Remedy) => void;
}

export function OrderSection({ order, riderId, onRemedy }: OrderSectionProps): ReactElement {
  const { state, items, rating, currency, customerErasedAt } = order;
  const endTone = state === 'delivered' ? 'success' : 'neutral';
  return (
    <section className={styles.section}>
      <div className={styles.split}>
        <div>
          <h3>{order.storeName}</h3>
          <p className="quiet">
            Order {order.platformRef}
            {order.riderId !== riderId && ' · No longer with this rider'}
          </p>
        </div>
        {order.urgent && <Badge tone="danger">Urgent</Badge>}
        <Badge tone={isActive(state) ? 'accent' : endTone}>{STATE_LABELS[state]}</Badge>
      </div>
      <div className={styles.remedies}>
        {remediesFor(order, riderId).map((kind) => (
          <Button
            key={kind}
            variant={kind === 'cancel_order' ? 'dangerSoft' : 'secondary'}
            onClick={() => onRemedy({ kind, order })}
          >
            {REMEDIES[kind].label}
          </Button>
        ))}
      </div>
      <Facts
        facts={{
          Due: <Clock at={order.dueAt} />,
          Store: order.storeAddress,
          Customer: customerErasedAt ? (
            'Details erased'
          ) : (
            <PhoneLink name={order.customerFirstName} phone={order.customerPhone} />
          ),
          'Drop-off': !customerErasedAt && order.dropAddress,
          Notes: order.notes,
          Items: (
            <details>
              <summary>{countOf(items.length, 'product')}</summary>
              {items.map(({ qty, name, perishable }, place) => (
                <p key={place}>
                  {qty} × {name} {perishable && <span className="quiet">(chilled)</span>}
                </p>
              ))}
            </details>
          ),
          Pay: `${formatMoney(order.basePay, currency)} offered, ${formatMoney(order.paid, currency)} credited`,
          Rating: rating && countOf(rating.stars, 'star'),
          Feedback: rating?.feedback,
        }}
      />
      <OrderTimeline order={order} />
    </section>
  );
}
