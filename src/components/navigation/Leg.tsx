import type { Order, Stop } from '@pannier/domain';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmergencyButton } from '@/src/components/emergency';
import { describeStop } from '@/src/components/plan';

import { JourneyMap } from './JourneyMap';
import { MapControls } from './MapControls';
import { ThenTurn } from './ThenTurn';
import { TripPanel } from './TripPanel';
import { TurnCard } from './TurnCard';
import { useJourney } from './useJourney';
import { useViewpoint } from './useViewpoint';

interface LegProps {
  order: Order;
  stop: Stop;
}

/** The screen for one stop: the map, the next turn above it and the trip below. */
export function Leg({ order, stop }: LegProps): ReactElement {
  const journey = useJourney(stop);
  const words = describeStop(order, stop.kind);
  const safe = useSafeAreaInsets();
  const [top, setTop] = useState(0);
  const [bottom, setBottom] = useState(0);
  const [viewpoint, setViewpoint] = useViewpoint(journey, stop);

  return (
    <View className="flex-1 bg-page">
      <JourneyMap
        journey={journey}
        stop={stop}
        words={words}
        viewpoint={viewpoint}
        insets={{ top, bottom, left: safe.left, right: safe.right }}
        onGesture={() => setViewpoint('free')}
      />
      <View
        pointerEvents="box-none"
        className="px-2"
        style={{ paddingTop: safe.top + 8 }}
        onLayout={({ nativeEvent }) => setTop(nativeEvent.layout.height)}
      >
        <TurnCard journey={journey} stop={stop} words={words} />
      </View>
      {/* This never shrinks, so a tall panel scrolls and does not cover Emergency. */}
      <View pointerEvents="box-none" className="grow justify-between gap-2 px-2 pb-7 pt-2">
        <View pointerEvents="box-none" className="flex-row-reverse items-start justify-between">
          <EmergencyButton floating />
          {!stop.reached && <ThenTurn journey={journey} />}
        </View>
        <MapControls viewpoint={viewpoint} onViewpoint={setViewpoint} />
      </View>
      <View
        className="shrink rounded-t-sheet border-t border-line bg-card"
        style={{ paddingBottom: safe.bottom }}
        onLayout={({ nativeEvent }) => setBottom(nativeEvent.layout.height)}
      >
        <TripPanel journey={journey} order={order} stop={stop} words={words} />
      </View>
    </View>
  );
}
