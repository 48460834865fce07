import { MAX_STARS, type Tracking } from '@pannier/domain';
import { star, starOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';

import { Card, Icon } from '../../shared';
import styles from './Rating.module.css';
import { RatingForm } from './RatingForm';
import { STAR_COUNTS } from './StarPicker';

export interface RatingCardProps {
  tracking: Tracking;
}

export function RatingCard({ tracking }: RatingCardProps): ReactElement {
  const { rating } = tracking;
  return (
    <Card>
      <h2 aria-live="polite">{rating ? 'Thank you for your rating' : 'How was your delivery?'}</h2>
      {rating ? (
        <>
          <p
            role="img"
            aria-label={`${rating.stars} of ${MAX_STARS} stars`}
            className={styles.given}
          >
            {STAR_COUNTS.map((count) => (
              <Icon key={count} icon={count <= rating.stars ? star : starOutline} size={28} />
            ))}
          </p>
          {rating.feedback && <p className={styles.feedback}>{rating.feedback}</p>}
        </>
      ) : (
        <RatingForm tracking={tracking} />
      )}
    </Card>
  );
}
