import type { ReactElement } from 'react';

import { Text } from '@/src/components/ui';
import type { Journey } from '@/src/services/journey';
import { useConnection } from '@/src/store';

import { useJourneyState } from './useJourney';

const REMARKS = {
  offline: { words: 'No connection', color: 'muted' },
  heavy: { words: 'Heavy traffic', color: 'danger' },
  slow: { words: 'Slow traffic', color: 'warning' },
} as const;

interface TrafficAheadProps {
  journey: Journey;
}

/** Says in words what the route's colours show, or that they may be out of date. */
export function TrafficAhead({ journey }: TrafficAheadProps): ReactElement | null {
  const { reachable } = useConnection();
  const jam = useJourneyState(
    journey,
    ({ followed, search, closed }) => search === 'none' && !closed && followed?.guidance.jamAhead,
  );
  const remark = reachable ? jam : 'offline';
  if (!remark) return null;
  return (
    <Text variant="label" color={REMARKS[remark].color}>
      {REMARKS[remark].words}
    </Text>
  );
}
