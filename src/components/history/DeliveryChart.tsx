import { type ChartBar, countOf, formatMoney, type History, type Period } from '@pannier/domain';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/src/components/ui';
import { classes } from '@/src/utils/classes';
import { formatDate, nameOfSpan } from '@/src/utils/dates';

const TALLEST_BAR = 88;
const SHORTEST_BAR = 4;
/** Seven labels must fit side by side. */
const LABEL_SCALE = 1.4;

function daysOfMonth({ from, to }: ChartBar): string {
  return [...new Set([from, to])].map((day) => formatDate(day, 'D')).join('–');
}

interface DeliveryChartProps {
  history: History;
  today: string;
  onChoose: (period: Period, day: string) => void;
}

/** Each bar is a button that reads out its figures, and opens its day or week. */
export function DeliveryChart({ history, today, onChoose }: DeliveryChartProps): ReactElement {
  const { chart, currency, summary } = history;
  const unit = history.period === 'month' ? 'week' : 'day';
  const most = Math.max(...chart.map((bar) => bar.count));
  return (
    <View className="gap-1 border-b border-line pb-2 pt-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text role="heading" variant="label" color="muted">
          Deliveries by {unit}
        </Text>
        <Text variant="label" tabular>
          {formatMoney(summary.earned, currency)} in pay
        </Text>
      </View>
      {/* Wider than the gutter, so that each of seven bars is a thumb wide on a small phone. */}
      <View className="-mx-2.5 flex-row">
        {chart.map((bar) => {
          const name =
            unit === 'day' ? formatDate(bar.from, 'dddd D MMMM') : nameOfSpan(bar, today);
          const figures = `${countOf(bar.count, 'delivery', 'deliveries')}, ${formatMoney(bar.earned, currency)}`;
          const ahead = bar.from > today;
          const listed = bar.from >= history.from && bar.to <= history.to;
          const marked = history.period === 'day' ? listed : !ahead && bar.to >= today;
          return (
            <Pressable
              key={bar.from}
              role="button"
              aria-label={`${name}: ${ahead ? 'still to come' : figures}`}
              disabled={ahead}
              onPress={() => onChoose(unit, bar.to)}
              className="flex-1 items-center justify-end gap-1 rounded-card py-2 active:bg-fill"
            >
              {bar.count > 0 && (
                <Text
                  variant="caption"
                  color={listed ? 'ink' : 'muted'}
                  tabular
                  maxFontSizeMultiplier={LABEL_SCALE}
                >
                  {bar.count}
                </Text>
              )}
              <View
                className={classes(
                  'w-3/5 rounded',
                  listed && bar.count > 0 ? 'bg-accent' : 'bg-line',
                )}
                style={{ height: Math.max(SHORTEST_BAR, (TALLEST_BAR * bar.count) / most) }}
              />
              <View className={classes('rounded-full px-2 py-0.5', marked && 'bg-accent-soft')}>
                <Text
                  variant="caption"
                  color={marked ? 'accent' : 'muted'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={LABEL_SCALE}
                  adjustsFontSizeToFit
                >
                  {unit === 'day' ? formatDate(bar.from, 'ddd') : daysOfMonth(bar)}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
