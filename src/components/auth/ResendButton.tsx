import { RESEND_AFTER_S, SECOND_MS } from '@pannier/domain';
import { type ReactElement, useState } from 'react';

import { Button, Text, useToast } from '@/src/components/ui';
import { useSecondsUntil } from '@/src/hooks/useSecondsUntil';
import { useResendCodeMutation, useServerClock } from '@/src/store';
import { formatCountdown } from '@/src/utils/time';

interface ResendButtonProps {
  challengeId: string;
  onSent: () => void;
  onRefused: (error: unknown) => void;
}

export function ResendButton({ challengeId, onSent, onRefused }: ResendButtonProps): ReactElement {
  const now = useServerClock();
  const toast = useToast();
  const [resend, { isLoading }] = useResendCodeMutation();
  const [sentAtMs, setSentAtMs] = useState(now);
  const waitS = useSecondsUntil(sentAtMs + RESEND_AFTER_S * SECOND_MS);

  const restartWait = (): void => {
    setSentAtMs(now());
    toast('We sent you a new code.');
    onSent();
  };

  if (waitS > 0) {
    return (
      <Text color="muted" tabular className="py-3 text-center">
        Resend code in {formatCountdown(waitS)}
      </Text>
    );
  }

  return (
    <Button
      variant="secondary"
      label="Resend code"
      busy={isLoading}
      onPress={() => resend({ challengeId }).unwrap().then(restartWait, onRefused)}
    />
  );
}
