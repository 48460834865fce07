import type { MapCamera, MapInsets, MapMarker, Stop } from '@pannier/domain';
import type { ReactElement } from 'react';

import { AppMap } from '@/src/components/map';
import type { StopWords } from '@/src/components/plan';
import { useIsShortScreen } from '@/src/hooks/useIsShortScreen';
import type { Journey } from '@/src/services/journey';

import { calloutsFor } from './callouts';
import { cornersOf, journeyLines, riderPose } from './journeyScene';
import { useJourneyState } from './useJourney';
import type { MapViewpoint } from './useViewpoint';

const CLEAR_OF_BUTTONS = { top: 108, right: 44, bottom: 100, left: 44 };

interface JourneyMapProps {
  journey: Journey;
  stop: Stop;
  words: StopWords;
  viewpoint: MapViewpoint;
  insets: MapInsets;
  onGesture: () => void;
}

export function JourneyMap({
  journey,
  stop,
  words,
  viewpoint,
  ...frame
}: JourneyMapProps): ReactElement {
  const isShort = useIsShortScreen();
  const state = useJourneyState(journey, (whole) => whole);
  const followed = stop.reached || state.search === 'failed' ? null : state.followed;
  const ways = followed ? [followed, ...state.alternatives] : [];
  const rider = state.fix && riderPose(state.fix, followed);

  const markers: MapMarker[] = [
    { id: 'stop', kind: words.pin, label: words.name, position: stop.point },
  ];
  // On a small map they would hide the routes that they name.
  if (followed && !isShort) markers.push(...calloutsFor(followed, state.alternatives));
  if (rider && !stop.reached) markers.push({ id: 'rider', kind: 'rider', label: 'You', ...rider });

  function camera(): MapCamera {
    if (viewpoint === 'free') return { mode: 'free' };
    if (!rider || stop.reached) return { mode: 'fit', points: [stop.point] };
    if (viewpoint === 'follow')
      return { mode: 'follow', center: rider.position, heading: rider.heading ?? 0 };
    return {
      mode: 'fit',
      margin: CLEAR_OF_BUTTONS,
      points: [stop.point, ...(followed ? ways.flatMap(cornersOf) : [rider.position])],
    };
  }

  return (
    <AppMap
      label={`Map of the way to ${words.name}`}
      camera={camera()}
      lines={stop.reached ? undefined : journeyLines(state, stop.point)}
      markers={markers}
      onSelect={journey.choose}
      {...frame}
    />
  );
}
