import { DELIVERY_STEPS, SECOND_MS, type Tracking } from '@pannier/domain';
import type { ReactElement } from 'react';

import { useServerNow } from '../../shared';
import { clockTime, headline, minutesLeft } from '../wording';
import { Caveats } from './Caveats';
import styles from './Status.module.css';

export interface StatusProps {
  tracking: Tracking;
  connected: boolean;
}

interface Outlook {
  figure?: string;
  detail: string;
}

function waitOutlook(secondsLeft: number): Outlook {
  if (secondsLeft <= 0) {
    return { detail: 'The waiting time is over. Go to the door now, or your rider may leave.' };
  }
  return {
    figure: `${Math.floor(secondsLeft / 60)}:${String(secondsLeft % 60).padStart(2, '0')} left`,
    detail: 'Your rider cannot reach you. Please go to the door before they have to leave.',
  };
}

function outlook(tracking: Tracking, nowMs: number): Outlook {
  const { state, waitEndsAt, etaAt, etaRange, dueAt } = tracking;
  if (waitEndsAt) return waitOutlook(Math.ceil((Date.parse(waitEndsAt) - nowMs) / SECOND_MS));
  if (state === 'near_customer') {
    return { figure: 'At your door', detail: 'Have your PIN ready.' };
  }
  if (etaAt && etaRange && Date.parse(etaRange.latestAt) + 60 * SECOND_MS > nowMs) {
    return {
      figure: minutesLeft(etaRange, nowMs),
      detail: `Arriving around ${clockTime(etaAt, tracking)}`,
    };
  }
  return {
    figure: Date.parse(dueAt) > nowMs ? `Due by ${clockTime(dueAt, tracking)}` : undefined,
    detail: 'An arrival time will show here as soon as we have one.',
  };
}

/** Where an order under way stands, and when it will arrive. */
export function Status({ tracking, connected }: StatusProps): ReactElement {
  const nowMs = useServerNow(SECOND_MS);
  const { figure, detail } = outlook(tracking, nowMs);
  const stepsDone = DELIVERY_STEPS.findIndex((step) => step === tracking.state) + 1;

  return (
    <>
      <section className={styles.status} data-tone={tracking.waitEndsAt ? 'warning' : 'accent'}>
        <h1>{headline(tracking)}</h1>
        {figure && <p className={styles.figure}>{figure}</p>}
        <p className={styles.detail}>{detail}</p>
        <div aria-hidden className={styles.bar}>
          {DELIVERY_STEPS.map((step, index) => (
            <span key={step} data-done={index < stepsDone} data-now={index === stepsDone} />
          ))}
        </div>
      </section>
      {tracking.state !== 'near_customer' && connected && (
        <Caveats tracking={tracking} nowMs={nowMs} />
      )}
    </>
  );
}
