import type { Tracking } from '@pannier/domain';
import type { ReactElement } from 'react';

import styles from './PinCard.module.css';

export interface PinCardProps {
  tracking: Tracking;
}

export function PinCard({ tracking: { pin } }: PinCardProps): ReactElement {
  return (
    <section className={styles.card}>
      <div className={styles.words}>
        <h2>Your PIN</h2>
        <p>Tell your rider once you have the bags.</p>
      </div>
      {/* Read out digit by digit, not as a number in the thousands. */}
      <p role="img" aria-label={`PIN ${[...pin].join(' ')}`} className={styles.pin}>
        {pin}
      </p>
    </section>
  );
}
