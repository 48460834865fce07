import { addDays, type Earnings, formatMoney, type Pay } from '@pannier/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Text } from '@/src/components/ui';
import { classes } from '@/src/utils/classes';
import { nameOfDay } from '@/src/utils/dates';

/** In characters. More would break across two lines on a small phone. */
const LONGEST_DISPLAY_AMOUNT = 10;

const PARTS: { part: keyof Pay; label: string; ground: string }[] = [
  { part: 'base', label: 'Base', ground: 'bg-accent' },
  { part: 'tips', label: 'Tips', ground: 'bg-success' },
  { part: 'bonuses', label: 'Bonuses', ground: 'bg-warning' },
];

interface TodayCardProps {
  earnings: Earnings;
  /** Later than `earnings.today` while figures from before midnight are showing. */
  today: string;
}

export function TodayCard({ earnings, today }: TodayCardProps): ReactElement {
  const { currency, todayTotal, todayPay, yesterdayTotal } = earnings;
  const total = formatMoney(todayTotal, currency);
  return (
    <Card>
      <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-1">
        <View accessible className="shrink">
          <Text variant="label" color="muted">
            {nameOfDay(earnings.today, today)}
          </Text>
          <Text
            variant={total.length > LONGEST_DISPLAY_AMOUNT ? 'title' : 'display'}
            tabular
            maxFontSizeMultiplier={1.3}
          >
            {total}
          </Text>
        </View>
        <View accessible>
          <Text variant="detail" color="muted">
            {nameOfDay(addDays(earnings.today, -1), today)}
          </Text>
          <Text variant="strong" color="muted" tabular>
            {formatMoney(yesterdayTotal, currency)}
          </Text>
        </View>
      </View>
      <View aria-hidden className="h-2 flex-row gap-0.5 overflow-hidden rounded-full bg-fill">
        {PARTS.filter(({ part }) => todayPay[part] > 0).map(({ part, ground }) => (
          <View
            key={part}
            className={classes('min-w-1', ground)}
            style={{ flexGrow: todayPay[part] }}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-3 gap-y-2">
        {PARTS.map(({ part, label, ground }) => (
          <View key={part} accessible className="grow">
            <View className="flex-row items-center gap-1.5">
              <View className={classes('h-2 w-2 rounded-full', ground)} />
              <Text variant="detail" color="muted">
                {label}
              </Text>
            </View>
            <Text variant="strong" tabular>
              {formatMoney(todayPay[part], currency)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
