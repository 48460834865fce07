import { type CaseFile, isActive, type MapMarker } from '@pannier/domain';
import { locateOutline } from 'ionicons/icons';
import { type ReactElement, useState } from 'react';

import { Button } from '../../shared';
import { SceneMap } from '../../shared/map';
import { Facts } from '../parts';
import styles from './Case.module.css';
import { Whereabouts } from './Whereabouts';

function riderMarkers({ rider, position, alertPosition }: CaseFile): MapMarker[] {
  const markers: (MapMarker | null)[] = [
    alertPosition && {
      id: 'alert',
      kind: 'emergency',
      position: alertPosition,
      label: 'Emergency alert',
    },
    position && { id: 'rider', kind: 'rider', position, label: rider.displayName },
  ];
  return markers.filter((marker) => marker !== null);
}

function stopMarkers({ orders }: CaseFile): MapMarker[] {
  return orders
    .filter(({ state }) => isActive(state))
    .flatMap(({ id, storeName, storeLat, storeLng, dropAddress, dropLat, dropLng }) => [
      {
        id: `store ${id}`,
        kind: 'store',
        position: { lat: storeLat, lng: storeLng },
        label: storeName,
      },
      {
        id: `door ${id}`,
        kind: 'customer',
        position: { lat: dropLat, lng: dropLng },
        label: dropAddress,
      },
    ]);
}

interface CaseMapProps {
  caseFile: CaseFile;
}

export function CaseMap({ caseFile }: CaseMapProps): ReactElement {
  const { ticket, position, alertPosition } = caseFile;
  const [following, setFollowing] = useState(true);
  const rider = riderMarkers(caseFile);
  const markers = [...stopMarkers(caseFile), ...rider];
  // In an emergency the agent needs the street that the rider is on, not the whole trip.
  const framed = ticket.alert && rider.length > 0 ? rider : markers;
  const points = framed.map(({ position: { lat, lng } }) => ({ lat, lng }));
  const whyNone = ticket.state === 'closed' ? 'Hidden once a ticket is closed' : 'None received';

  return (
    <>
      {markers.length > 0 && (
        <div className={styles.map}>
          <SceneMap
            label="Map of the rider and their order"
            markers={markers}
            camera={following ? { mode: 'fit', points } : { mode: 'free' }}
            onGesture={() => setFollowing(false)}
          />
          {!following && (
            <Button icon={locateOutline} onClick={() => setFollowing(true)}>
              Re-centre
            </Button>
          )}
        </div>
      )}
      <div className={styles.section}>
        <Facts
          facts={{
            'Alert from':
              ticket.alert &&
              (alertPosition ? <Whereabouts sighting={alertPosition} /> : 'No GPS fix'),
            'Live position': position ? <Whereabouts sighting={position} /> : whyNone,
          }}
        />
      </div>
    </>
  );
}
