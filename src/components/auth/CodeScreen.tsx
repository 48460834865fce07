import { type Challenge, CODE_LENGTH } from '@pannier/domain';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Screen, useGoBack } from '@/src/components/layout';
import { Button, CodeBoxes, Notice, Text } from '@/src/components/ui';
import { useAction, verifyCode } from '@/src/store';

import { LockCountdown } from './LockCountdown';
import { ResendButton } from './ResendButton';
import { useRefusal } from './useRefusal';

const TITLE = 'Enter your code';
const PROMPTS = { sms: 'Check your texts', email: 'Check your e-mail' };

export function CodeScreen({ challengeId, channel, sentTo }: Challenge): ReactElement {
  const goBack = useGoBack();
  const verify = useAction(verifyCode);
  const { refusal, refuse, clear } = useRefusal();
  const [code, setCode] = useState('');

  const submit = (digits: string): void => {
    clear();
    verify.run({ challengeId, code: digits }).catch((failure) => {
      if (failure.code !== 'unreachable') setCode('');
      refuse(failure);
    });
  };

  const type = (digits: string): void => {
    if (verify.pending || digits === code) return;
    setCode(digits);
    if (digits.length === CODE_LENGTH) submit(digits);
  };

  if (refusal?.code === 'locked' || refusal?.code === 'challenge_ended') {
    return (
      <Screen title={TITLE} footer={<Button label="Back to sign-in" onPress={goBack} />}>
        <Notice
          icon="lock-closed"
          tone="danger"
          title={refusal.code === 'locked' ? 'Your account is locked' : 'Start again'}
          message={refusal.message}
        >
          {refusal.untilMs !== undefined && <LockCountdown untilMs={refusal.untilMs} />}
        </Notice>
      </Screen>
    );
  }

  return (
    <Screen
      title={TITLE}
      footer={
        <Button
          label="Sign in"
          disabled={code.length < CODE_LENGTH}
          busy={verify.pending}
          onPress={() => submit(code)}
        />
      }
    >
      <View className="gap-1 pt-2">
        <Text variant="title">{PROMPTS[channel]}</Text>
        <Text color="muted">
          We sent a six-digit code to <Text variant="strong">{sentTo}</Text>
        </Text>
      </View>
      <CodeBoxes
        label="Six-digit code"
        length={CODE_LENGTH}
        value={code}
        onChange={type}
        error={refusal?.message}
        autoFocus
        fromMessage
      />
      <ResendButton challengeId={challengeId} onSent={clear} onRefused={refuse} />
    </Screen>
  );
}
