import { formatDuration } from '@pannier/domain';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text, useIsCramped } from '@/src/components/ui';
import { useTimes } from '@/src/hooks/useTimes';
import { classes } from '@/src/utils/classes';

import { describeStop } from './describeStop';
import type { OrderStop } from './useStopPlan';

interface PlannedStopRowProps {
  stop: OrderStop;
  /** From 1. */
  place: number;
  last: boolean;
  onPress: () => void;
}

export function PlannedStopRow({ stop, place, last, onPress }: PlannedStopRowProps): ReactElement {
  const { order, kind, etaAt, lateS } = stop;
  const { clock } = useTimes();
  const isCramped = useIsCramped();
  const next = place === 1;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-action flex-row items-center gap-3 px-4 active:bg-fill"
    >
      <View className="items-center self-stretch">
        <View className={classes('w-0.5 flex-1 bg-line', next && 'opacity-0')} />
        <View
          className={classes(
            'h-7 w-7 items-center justify-center rounded-full',
            next ? 'bg-accent' : 'bg-fill',
          )}
        >
          <Text variant="label" color={next ? 'onAccent' : 'ink'} maxFontSizeMultiplier={1.2}>
            {place}
          </Text>
        </View>
        <View className={classes('w-0.5 flex-1 bg-line', last && 'opacity-0')} />
      </View>
      <View
        className={classes(
          'flex-1 py-2',
          !isCramped && 'flex-row items-center justify-between gap-3',
        )}
      >
        <View className="shrink">
          <Text variant={next ? 'strong' : 'body'} numberOfLines={3}>
            {describeStop(order, kind).task}
          </Text>
          <Text variant="detail" color="muted" numberOfLines={2}>
            {kind === 'pickup'
              ? `For ${order.customerFirstName}`
              : `Due ${clock(order.dueAt)} · ${order.dropArea}`}
          </Text>
        </View>
        <View className={classes(!isCramped && 'items-end')}>
          <Text variant="strong" tabular>
            {clock(etaAt)}
          </Text>
          {lateS > 0 && (
            <Text variant="caption" color="warning">
              {formatDuration(lateS)} late
            </Text>
          )}
        </View>
      </View>
    </Pressable>
  );
}
