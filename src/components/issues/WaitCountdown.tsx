import { CUSTOMER_WAIT_MIN } from '@pannier/domain';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button, Text } from '@/src/components/ui';
import { useSecondsUntil } from '@/src/hooks/useSecondsUntil';
import { formatCountdown } from '@/src/utils/time';

import { FailDialog } from './FailDialog';

const REASON = `Customer unreachable after a ${CUSTOMER_WAIT_MIN}-minute wait`;

interface WaitCountdownProps {
  orderId: string;
  endsAt: string;
}

export function WaitCountdown({ orderId, endsAt }: WaitCountdownProps): ReactElement {
  const leftS = useSecondsUntil(endsAt);
  const [confirming, setConfirming] = useState(false);
  const isOver = leftS === 0;
  return (
    <View className="gap-1 rounded-card bg-warning-soft p-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="strong" maxFontSizeMultiplier={1.3}>
          {isOver ? 'The wait is over' : 'Waiting at the door'}
        </Text>
        {!isOver && (
          <Text role="timer" variant="title" color="warning" tabular maxFontSizeMultiplier={1.3}>
            {formatCountdown(leftS)}
          </Text>
        )}
      </View>
      <Text variant="detail" maxFontSizeMultiplier={1.3}>
        If the customer comes, deliver as usual.
      </Text>
      {isOver && (
        <Button
          label="Mark as not delivered"
          variant="outline"
          className="mt-1"
          onPress={() => setConfirming(true)}
        />
      )}
      {confirming && (
        <FailDialog orderId={orderId} reason={REASON} onCancel={() => setConfirming(false)} />
      )}
    </View>
  );
}
