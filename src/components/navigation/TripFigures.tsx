import {
  estimateRide,
  formatDistance,
  formatDuration,
  MINUTE_MS,
  SECOND_MS,
  type Stop,
} from '@pannier/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, Text } from '@/src/components/ui';
import { useClockReading } from '@/src/hooks/useClockReading';
import { useTimes } from '@/src/hooks/useTimes';
import type { Journey, JourneyState } from '@/src/services/journey';
import { useRider } from '@/src/store';

import { TrafficAhead } from './TrafficAhead';
import { useJourneyState } from './useJourney';

type Left = ReturnType<typeof estimateRide>;

interface TripFiguresProps {
  journey: Journey;
  stop: Stop;
}

/** Time and distance left, and the arrival time beside the due time. */
export function TripFigures({ journey, stop }: TripFiguresProps): ReactElement {
  const { clock } = useTimes();
  const vehicle = useRider()?.vehicleType ?? 'bike';

  function read<Figure>(
    { fix, followed, alternatives, closed, search }: JourneyState,
    show: (left: Left) => Figure,
  ): Figure | undefined {
    if (fix && search === 'failed') return show(estimateRide(fix, stop.point, vehicle));
    // A closed route leads nowhere, so its figures are the detour's.
    const way = closed ? alternatives[0] : followed;
    return way ? show({ durationS: way.guidance.leftS, distanceM: way.guidance.leftM }) : undefined;
  }
  const estimated = useJourneyState(journey, ({ search }) => search === 'failed');
  const time = useJourneyState(journey, (state) =>
    read(state, (left) => formatDuration(left.durationS)),
  );
  const distance = useJourneyState(journey, (state) =>
    read(state, (left) => formatDistance(left.distanceM)),
  );
  const arrivalMinute = useClockReading(
    (nowMs) =>
      read(journey.state, (left) => Math.floor((nowMs + left.durationS * SECOND_MS) / MINUTE_MS)) ??
      0,
  );
  const lateMinutes = arrivalMinute - Math.floor(Date.parse(stop.dueAt) / MINUTE_MS);
  const onTime = time !== undefined && stop.kind === 'dropoff' && lateMinutes <= 0;
  const row = 'flex-row flex-wrap items-center justify-between gap-x-3';

  return (
    <View>
      <View className={row}>
        <View className="flex-row items-baseline gap-2">
          <Text testID="time-left" variant="title" tabular maxFontSizeMultiplier={1.3}>
            {estimated ? `~${time}` : (time ?? '– min')}
          </Text>
          <Text
            testID="distance-left"
            variant="strong"
            color="muted"
            tabular
            maxFontSizeMultiplier={1.3}
          >
            {estimated ? `~${distance}` : distance}
          </Text>
        </View>
        {lateMinutes > 0 && (
          <Badge
            tone="warning"
            icon="time-outline"
            label={`${formatDuration(lateMinutes * 60)} late`}
          />
        )}
        {onTime && <Badge tone="success" icon="checkmark" label="On time" />}
      </View>
      <View className={row}>
        <Text variant="detail" color="muted" tabular>
          {time !== undefined && `Arrive ${clock(arrivalMinute * MINUTE_MS)} · `}
          {stop.kind === 'dropoff' ? 'Due' : 'Deliver by'} {clock(stop.dueAt)}
        </Text>
        <TrafficAhead journey={journey} />
      </View>
    </View>
  );
}
