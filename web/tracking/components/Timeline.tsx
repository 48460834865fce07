import { DELIVERY_STEPS, hasEnded, type OrderState, type Tracking } from '@pannier/domain';
import { checkmark, close } from 'ionicons/icons';
import type { ReactElement } from 'react';

import { Card, Icon } from '../../shared';
import { clockTime } from '../wording';
import styles from './Timeline.module.css';

const LABELS: Record<OrderState, string> = {
  offered: 'Order received',
  accepted: 'Rider assigned',
  at_store: 'Rider at the store',
  picked_up: 'On the way',
  near_customer: 'Rider at your door',
  delivered: 'Delivered',
  cancelled: 'Cancelled',
  failed: 'Not delivered',
};

export interface TimelineProps {
  tracking: Tracking;
}

export function Timeline({ tracking }: TimelineProps): ReactElement {
  const { timeline, state: current } = tracking;
  const toCome = hasEnded(current)
    ? []
    : DELIVERY_STEPS.slice(DELIVERY_STEPS.findIndex((step) => step === current) + 1);

  return (
    <Card title="Progress">
      <ol className={styles.steps}>
        {timeline.map(({ state, at }) => {
          const now = state === current && !hasEnded(state);
          const stopped = hasEnded(state) && state !== 'delivered';
          return (
            <li key={state} aria-current={now ? 'step' : undefined}>
              <span className={now ? styles.now : stopped ? styles.stopped : styles.done}>
                {!now && <Icon icon={stopped ? close : checkmark} size={16} />}
              </span>
              {LABELS[state]}
              <time dateTime={at}>{clockTime(at, tracking)}</time>
            </li>
          );
        })}
        {toCome.map((state) => (
          <li key={state} className={styles.later}>
            <span className={styles.dot} />
            {LABELS[state]}
            <span className="visually-hidden">, still to come</span>
          </li>
        ))}
      </ol>
    </Card>
  );
}
