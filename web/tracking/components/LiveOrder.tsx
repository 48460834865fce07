import { hasEnded, type Tracking } from '@pannier/domain';
import { cloudOfflineOutline, radioButtonOn } from 'ionicons/icons';
import type { ReactElement } from 'react';

import { Badge, Banner } from '../../shared';
import { useLiveTracking } from '../useTracking';
import { headline } from '../wording';
import { Announcement } from './Announcement';
import { DeleteDetails } from './DeleteDetails';
import { Frame } from './Frame';
import { OrderMap } from './OrderMap';
import { OrderSummary } from './OrderSummary';
import { Outcome } from './Outcome';
import { PinCard } from './PinCard';
import { ProofPhoto } from './ProofPhoto';
import { RatingCard } from './RatingCard';
import { RiderCard } from './RiderCard';
import { Status } from './Status';
import { Timeline } from './Timeline';

export interface LiveOrderProps {
  fetched: Tracking;
  onErased: () => void;
}

export function LiveOrder({ fetched, onErased }: LiveOrderProps): ReactElement {
  const { tracking, connection } = useLiveTracking(fetched);
  const { state, places, rider } = tracking;
  const ended = hasEnded(state);

  return (
    <Frame
      title={headline(tracking)}
      map={places && <OrderMap tracking={tracking} places={places} />}
      badge={
        !ended &&
        connection === 'live' && (
          <Badge tone="success" icon={radioButtonOn}>
            Live
          </Badge>
        )
      }
    >
      <Announcement tracking={tracking} />
      <p aria-live="polite" className="visually-hidden">
        Status: {headline(tracking)}
      </p>
      {!ended && connection === 'lost' && (
        <Banner tone="warning" icon={cloudOfflineOutline} title="No connection">
          This is the last we heard. The page will catch up by itself.
        </Banner>
      )}
      {ended ? (
        <>
          <Outcome tracking={tracking} />
          {tracking.hasPhoto && <ProofPhoto tracking={tracking} />}
          {state === 'delivered' && <RatingCard tracking={tracking} />}
        </>
      ) : (
        <>
          <Status tracking={tracking} connected={connection !== 'lost'} />
          <PinCard tracking={tracking} />
          {rider && <RiderCard tracking={tracking} rider={rider} />}
        </>
      )}
      <Timeline tracking={tracking} />
      <OrderSummary tracking={tracking} />
      {ended && <DeleteDetails onErased={onErased} />}
    </Frame>
  );
}
