import { DELIVERY_STEPS, nextStep, type Order, STATE_LABELS } from '@pannier/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Icon, Text } from '@/src/components/ui';
import { useTimes } from '@/src/hooks/useTimes';
import { classes } from '@/src/utils/classes';

const STAGES = {
  done: { mark: 'border-success bg-success', line: 'bg-success', text: 'ink', font: 'body' },
  next: { mark: 'border-accent', line: 'bg-line', text: 'accent', font: 'strong' },
  later: { mark: 'border-edge', line: 'bg-line', text: 'muted', font: 'body' },
} as const;

function stageOf(index: number, nextIndex: number): keyof typeof STAGES {
  if (index === nextIndex) return 'next';
  return index < nextIndex ? 'done' : 'later';
}

interface ProgressCardProps {
  order: Order;
}

export function ProgressCard({ order }: ProgressCardProps): ReactElement {
  const { clock } = useTimes();
  const nextIndex = DELIVERY_STEPS.findIndex((step) => step === nextStep(order.state));
  return (
    <Card title="Progress">
      <View role="list">
        {DELIVERY_STEPS.map((step, index) => {
          const stage = stageOf(index, nextIndex);
          const { mark, line, text, font } = STAGES[stage];
          const at = order.timeline.findLast((entry) => entry.state === step)?.at;
          const time = stage === 'done' && at ? clock(at) : '';
          const isLast = index === DELIVERY_STEPS.length - 1;
          return (
            <View
              key={step}
              role="listitem"
              accessible
              aria-label={`${STATE_LABELS[step]}, ${stage} ${time}`.trim()}
              className="flex-row gap-3"
            >
              <View className="items-center">
                <View
                  className={classes(
                    'h-6 w-6 items-center justify-center rounded-full border-2',
                    mark,
                  )}
                >
                  {stage === 'done' && <Icon name="checkmark" size={16} color="onAccent" />}
                  {stage === 'next' && <View className="h-3 w-3 rounded-full bg-accent" />}
                </View>
                {!isLast && <View className={classes('min-h-4 w-0.5 grow', line)} />}
              </View>
              <Text variant={font} color={text} className="flex-1">
                {STATE_LABELS[step]}
              </Text>
              <Text color="muted" tabular>
                {stage === 'next' ? 'Next' : time}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
