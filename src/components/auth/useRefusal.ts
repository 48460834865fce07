import { SECOND_MS } from '@pannier/domain';
import { useState } from 'react';

import { useClockReading } from '@/src/hooks/useClockReading';
import { type Failure, toFailure, useServerClock } from '@/src/store';

export interface Refusal extends Failure {
  /** When the server will listen again, if it asked for a wait. */
  untilMs?: number;
}

interface RefusalState {
  refusal: Refusal | undefined;
  refuse: (error: unknown) => void;
  clear: () => void;
}

/** Why the last step of signing in failed. One that names a wait goes away when it is over. */
export function useRefusal(): RefusalState {
  const now = useServerClock();
  const [refusal, setRefusal] = useState<Refusal>();
  const over = useClockReading((nowMs) => nowMs >= (refusal?.untilMs ?? Infinity));
  return {
    refusal: over ? undefined : refusal,
    refuse: (error) => {
      const failure = toFailure(error);
      const waitS = failure.retryAfterS;
      setRefusal({ ...failure, untilMs: waitS ? now() + waitS * SECOND_MS : undefined });
    },
    clear: () => setRefusal(undefined),
  };
}
