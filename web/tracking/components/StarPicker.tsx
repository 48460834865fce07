import { countOf, MAX_STARS } from '@pannier/domain';
import { star, starOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';

import { Icon } from '../../shared';
import styles from './Rating.module.css';

export const STAR_COUNTS = Array.from({ length: MAX_STARS }, (_, index) => index + 1);

const MEANINGS = ['Choose a star to rate', 'Very poor', 'Poor', 'All right', 'Good', 'Excellent'];

export interface StarPickerProps {
  /** 0 until one is chosen. */
  stars: number;
  onChange: (stars: number) => void;
}

export function StarPicker({ stars, onChange }: StarPickerProps): ReactElement {
  return (
    <div>
      <div role="radiogroup" aria-label="Rating" className={styles.picker}>
        {STAR_COUNTS.map((count) => (
          <label key={count} data-lit={count <= stars}>
            <input
              type="radio"
              name="stars"
              aria-label={countOf(count, 'star')}
              checked={count === stars}
              onChange={() => onChange(count)}
            />
            <Icon icon={count <= stars ? star : starOutline} size={36} />
          </label>
        ))}
      </div>
      <p className={styles.meaning}>{MEANINGS[stars]}</p>
    </div>
  );
}
