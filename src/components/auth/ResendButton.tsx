import { RESEND_AFTER_S, SECOND_MS } from '@pannier/domain';
import { type ReactElement, useState } from 'react';

import { Button, useToast } from '@/src/components/ui';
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

  return (
    <Button
      variant="secondary"
      label={waitS > 0 ? `Resend code in ${formatCountdown(waitS)}` : 'Resend code'}
      disabled={waitS > 0}
      busy={isLoading}
      onPress={() => resend({ challengeId }).unwrap().then(restartWait, onRefused)}
    />
  );
}
