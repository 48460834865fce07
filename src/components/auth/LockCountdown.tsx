import type { ReactElement } from 'react';

import { Text } from '@/src/components/ui';
import { useSecondsUntil } from '@/src/hooks/useSecondsUntil';
import { formatCountdown } from '@/src/utils/time';

interface LockCountdownProps {
  untilMs: number;
}

export function LockCountdown({ untilMs }: LockCountdownProps): ReactElement {
  const secondsLeft = useSecondsUntil(untilMs);
  return (
    <Text variant="heading" color="danger" tabular className="text-center">
      Try again in {formatCountdown(secondsLeft)}
    </Text>
  );
}
