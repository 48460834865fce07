import type { Challenge } from '@pannier/domain';
import { useRouter } from 'expo-router';
import { Keyboard, type TextInputProps } from 'react-native';

import { type Refusal, useRefusal } from './useRefusal';

export const IDENTIFIER_FIELD = {
  label: 'Phone number or e-mail',
  keyboardType: 'email-address',
  autoComplete: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
  returnKeyType: 'next',
  submitBehavior: 'submit',
} satisfies TextInputProps & { label: string };

interface FirstFactor {
  refusal: Refusal | undefined;
  /** Opens the code screen once the server has sent a code. */
  follow: (request: Promise<Challenge>) => Promise<void>;
}

export function useFirstFactor(): FirstFactor {
  const router = useRouter();
  const { refusal, refuse, clear } = useRefusal();
  return {
    refusal,
    follow: (request) => {
      clear();
      Keyboard.dismiss();
      return request.then(
        (challenge) => router.navigate({ pathname: '/code', params: challenge }),
        refuse,
      );
    },
  };
}
