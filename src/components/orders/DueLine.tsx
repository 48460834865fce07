import { formatDuration } from '@pannier/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/src/components/ui';
import { useClockReading } from '@/src/hooks/useClockReading';
import { useTimes } from '@/src/hooks/useTimes';
import { secondsUntil } from '@/src/utils/time';

const SOON_MIN = 5;

interface DueLineProps {
  dueAt: string;
}

/** Counts in whole minutes: seconds would only hurry someone who is riding in traffic. */
export function DueLine({ dueAt }: DueLineProps): ReactElement {
  const { clock } = useTimes();
  const minutesLeft = useClockReading((nowMs) => Math.ceil(secondsUntil(dueAt, nowMs) / 60));
  const late = minutesLeft <= 0;
  const inTimeColor = minutesLeft <= SOON_MIN ? 'warning' : 'ink';
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5">
      <Icon name="time-outline" size={18} color="muted" />
      <Text color="muted" tabular className="grow">
        Due {clock(dueAt)}
      </Text>
      <Text variant="strong" color={late ? 'danger' : inTimeColor} tabular>
        {formatDuration(Math.abs(minutesLeft) * 60)} {late ? 'late' : 'left'}
      </Text>
    </View>
  );
}
