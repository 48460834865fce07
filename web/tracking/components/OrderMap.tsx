import type { MapCamera, MapMarker, Tracking } from '@pannier/domain';
import { locateOutline } from 'ionicons/icons';
import { type ReactElement, useState } from 'react';

import { Button } from '../../shared';
import { SceneMap } from '../../shared/map';
import { useRoadAhead } from '../useRoadAhead';
import { riderName } from '../wording';
import styles from './OrderMap.module.css';

export interface OrderMapProps {
  tracking: Tracking;
  places: NonNullable<Tracking['places']>;
}

export function OrderMap({ tracking, places: { store, door } }: OrderMapProps): ReactElement {
  const [following, setFollowing] = useState(true);
  const { position, heading } = tracking;
  const lines = useRoadAhead(tracking);

  const markers: MapMarker[] = [
    { id: 'door', kind: 'customer', position: door, label: 'Your door' },
    position
      ? {
          id: 'rider',
          kind: 'rider',
          position,
          heading,
          label: `${riderName(tracking)}, your rider`,
        }
      : { id: 'store', kind: 'store', position: store, label: tracking.storeName },
  ];
  const camera: MapCamera = following
    ? { mode: 'fit', points: [position ?? store, door, ...lines.flatMap((line) => line.points)] }
    : { mode: 'free' };

  return (
    <>
      <SceneMap
        label="Map of your delivery"
        camera={camera}
        lines={lines}
        markers={markers}
        onGesture={() => setFollowing(false)}
      />
      {!following && (
        <div className={styles.recentre}>
          <Button variant="outline" icon={locateOutline} onClick={() => setFollowing(true)}>
            Re-centre
          </Button>
        </div>
      )}
    </>
  );
}
