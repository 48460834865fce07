import { IDLE_PING_INTERVAL_S, SECOND_MS, type Sighting } from '@pannier/domain';
import { warning } from 'ionicons/icons';
import type { ReactElement } from 'react';

import { Badge, useServerNow } from '../../shared';
import { Age } from '../parts';
import styles from './Case.module.css';

const STALE_AFTER_MS = 2 * IDLE_PING_INTERVAL_S * SECOND_MS;

interface WhereaboutsProps {
  sighting: Sighting;
}

/** Coordinates to read out to the emergency services, and how old they are. */
export function Whereabouts({ sighting: { lat, lng, at } }: WhereaboutsProps): ReactElement {
  const isStale = useServerNow(SECOND_MS) - Date.parse(at) > STALE_AFTER_MS;
  return (
    <span className={styles.whereabouts}>
      <span>{`${lat.toFixed(5)}, ${lng.toFixed(5)}`}</span>
      <Badge tone={isStale ? 'warning' : 'success'} icon={isStale ? warning : undefined}>
        <span>
          <Age since={at} /> ago
        </span>
      </Badge>
    </span>
  );
}
