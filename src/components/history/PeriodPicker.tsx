import { addDays, type Period, periodAround } from '@pannier/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton, Segments, Text } from '@/src/components/ui';
import { nameOfPeriod } from '@/src/utils/dates';

const PERIODS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
] as const;

interface PeriodPickerProps {
  period: Period;
  /** Any day of the period. */
  day: string;
  today: string;
  hasEarlier: boolean;
  onChoose: (period: Period, day: string) => void;
}

export function PeriodPicker({
  period,
  day,
  today,
  hasEarlier,
  onChoose,
}: PeriodPickerProps): ReactElement {
  const { from, to } = periodAround(day, period);
  return (
    <View className="border-b border-line px-gutter pt-3">
      <Segments
        label="Period"
        options={PERIODS}
        value={period}
        onChange={(next) => onChoose(next, day)}
      />
      <View className="-mx-3 flex-row items-center">
        <IconButton
          icon="chevron-back"
          label={`Previous ${period}`}
          disabled={!hasEarlier}
          onPress={() => onChoose(period, addDays(from, -1))}
        />
        <Text
          role="heading"
          aria-live="polite"
          variant="strong"
          maxFontSizeMultiplier={1.5}
          className="flex-1 text-center"
        >
          {nameOfPeriod(period, day, today)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={`Next ${period}`}
          disabled={to >= today}
          onPress={() => onChoose(period, addDays(to, 1))}
        />
      </View>
    </View>
  );
}
