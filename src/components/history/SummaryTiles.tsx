import type { HistorySummary } from '@pannier/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/src/components/ui';

interface SummaryTilesProps {
  summary: HistorySummary;
}

export function SummaryTiles({
  summary: { count, onTimePercent, averageRating },
}: SummaryTilesProps): ReactElement {
  const rating = averageRating && (Math.round(averageRating * 10) / 10).toFixed(1);
  const tiles = [
    { label: count === 1 ? 'Delivery' : 'Deliveries', value: count },
    { label: 'On time', value: onTimePercent === null ? null : `${onTimePercent}%` },
    { label: 'Rating', spoken: 'Average rating', value: rating, starred: rating !== null },
  ];
  return (
    <View className="flex-row flex-wrap gap-2">
      {tiles.map(({ label, spoken = label, value, starred }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${spoken}: ${value ?? 'none yet'}`}
          className="min-w-[30%] grow rounded-card bg-fill px-3 py-2.5"
        >
          <View className="flex-row items-center gap-1">
            <Text variant="title" tabular>
              {value ?? '–'}
            </Text>
            {starred && <Icon name="star" size={16} color="star" />}
          </View>
          <Text variant="detail" color="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
