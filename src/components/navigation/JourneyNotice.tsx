import type { ReactElement } from 'react';

import { LocationBanner } from '@/src/components/permissions';
import { Banner } from '@/src/components/ui';
import type { Journey } from '@/src/services/journey';
import { useConnection, useLocationProblem } from '@/src/store';

import { useJourneyState } from './useJourney';

interface JourneyNoticeProps {
  journey: Journey;
}

/** The one thing, if any, that stands in the way of guidance. */
export function JourneyNotice({ journey }: JourneyNoticeProps): ReactElement | null {
  const { reachable } = useConnection();
  const locationProblem = useLocationProblem();
  const failed = useJourneyState(journey, ({ search }) => search === 'failed');
  // Where there is a detour, its button tells of the closure.
  const closed = useJourneyState(
    journey,
    (state) => state.closed && state.alternatives.length === 0,
  );

  if (locationProblem && locationProblem !== 'foregroundOnly') return <LocationBanner />;
  if (failed) {
    const message = reachable
      ? 'Head for the pin while we keep trying.'
      : 'Head for the pin until the connection is back.';
    return <Banner tone="warning" title="Route unavailable" message={message} />;
  }
  return closed ? (
    <Banner tone="warning" title="A road ahead is closed" message="We found no way around it." />
  ) : null;
}
