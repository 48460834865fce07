import {
  type Challenge,
  RESEND_AFTER_S,
  SECOND_MS,
  type SignedIn,
  type Verify,
  verifySchema,
} from '@pannier/domain';
import { useMutation } from '@tanstack/react-query';
import { type FormEvent, type ReactElement, useState } from 'react';

import { Button, request, serverNow, useServerNow } from '../../shared';
import { storedSession } from '../data/session';
import { Field, fieldErrors, Problem, submittedFields } from '../parts';

interface CodeFormProps {
  challenge: Challenge;
  /** A resend replaces the challenge, and starting again drops it. */
  onChallenge: (challenge: Challenge | undefined) => void;
}

export function CodeForm({ challenge, onChallenge }: CodeFormProps): ReactElement {
  const { challengeId, sentTo } = challenge;
  const [malformed, setMalformed] = useState<string>();
  const [sentAtMs, setSentAtMs] = useState(serverNow);
  const waitedS = Math.max(0, Math.floor((useServerNow(SECOND_MS) - sentAtMs) / SECOND_MS));
  const resendInS = RESEND_AFTER_S - waitedS;

  const verify = useMutation({
    mutationFn: (body: Verify) => request<SignedIn>('/auth/verify', { body }),
    onSuccess: (agent) => storedSession.set({ agent }),
  });
  const resend = useMutation({
    mutationFn: () => request<Challenge>('/auth/resend', { body: { challengeId } }),
    onSuccess: (replacement) => {
      setSentAtMs(serverNow());
      verify.reset();
      onChallenge(replacement);
    },
  });

  function submit(event: FormEvent<HTMLFormElement>): void {
    const { data, error } = verifySchema.safeParse({ ...submittedFields(event), challengeId });
    setMalformed(fieldErrors(error).code);
    if (data) verify.mutate(data);
  }

  return (
    <form noValidate className="stack" onSubmit={submit}>
      <h1>Enter your code</h1>
      <p className="quiet">We sent it to {sentTo}.</p>
      <Field
        label="Six-digit code"
        name="code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        error={malformed ?? verify.error?.message}
      />
      <Problem error={resend.error} />
      <Button type="submit" busy={verify.isPending}>
        Sign in
      </Button>
      <Button
        variant="secondary"
        disabled={resendInS > 0}
        busy={resend.isPending}
        onClick={() => resend.mutate()}
      >
        {resendInS > 0 ? `Send a new code in ${resendInS} s` : 'Send a new code'}
      </Button>
      <Button variant="plain" onClick={() => onChallenge(undefined)}>
        Start again
      </Button>
    </form>
  );
}
