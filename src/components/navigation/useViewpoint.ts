import type { Stop } from '@pannier/domain';
import { useState } from 'react';

import type { Journey } from '@/src/services/journey';

import { useJourneyState } from './useJourney';

export type MapViewpoint = 'follow' | 'overview' | 'free';

const SET_OFF_M = 20;

/**
 * The map shows the whole trip before the rider sets off and while there is no route, and follows
 * them otherwise. Their own choice holds until that changes.
 */
export function useViewpoint(
  journey: Journey,
  stop: Stop,
): [MapViewpoint, (viewpoint: MapViewpoint) => void] {
  const failed = useJourneyState(journey, ({ search }) => search === 'failed');
  const underWay = useJourneyState(
    journey,
    ({ followed }) => (followed?.footing.alongM ?? 0) > SET_OFF_M,
  );
  const [hasSetOff, setHasSetOff] = useState(false);
  if (underWay && !hasSetOff) setHasSetOff(true);

  const fitting = stop.reached || (hasSetOff && !failed) ? 'follow' : 'overview';
  const phase = `${fitting} ${stop.reached}`;
  const [choice, setChoice] = useState<{ phase: string; viewpoint: MapViewpoint }>();
  if (choice && choice.phase !== phase) setChoice(undefined);
  return [choice?.viewpoint ?? fitting, (viewpoint) => setChoice({ phase, viewpoint })];
}
