import type { Stop } from '@pannier/domain';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';

import { useServices } from '@/src/providers/ServicesProvider';
import type { Journey, JourneyState } from '@/src/services/journey';
import { createJourney, runJourney } from '@/src/store/journeys';
import type { AppStore } from '@/src/store/store';

/** Guides the rider, with the screen lit, until they say that they are at the stop. */
export function useJourney(stop: Stop): Journey {
  const store = useStore() as AppStore;
  const { keepAwake, speech } = useServices();
  const [journey] = useState(() => store.dispatch(createJourney(stop)));

  useFocusEffect(useCallback(() => keepAwake.hold(), [keepAwake]));
  // Only while in front: the other order's Navigation may open above this one.
  useFocusEffect(
    useCallback(() => {
      if (stop.reached) return;
      const end = runJourney(store, journey);
      return () => {
        end();
        speech.stop();
      };
    }, [store, journey, speech, stop.reached]),
  );

  return journey;
}

/** Redraws only when the selected value changes. The whole state changes with every fix. */
export function useJourneyState<Value>(
  journey: Journey,
  select: (state: JourneyState) => Value,
): Value {
  return useSyncExternalStore(journey.subscribe, () => select(journey.state));
}
