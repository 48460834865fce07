import { zodResolver } from '@hookform/resolvers/zod';
import { loginSchema } from '@pannier/domain';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Screen } from '@/src/components/layout';
import { Button, FormField } from '@/src/components/ui';
import { useLoginMutation } from '@/src/store';

import { RefusalBanner } from './RefusalBanner';
import { SessionEndBanner } from './SessionEndBanner';
import { IDENTIFIER_FIELD, useFirstFactor } from './useFirstFactor';
import { Welcome } from './Welcome';

export function SignInScreen(): ReactElement {
  const router = useRouter();
  const [login] = useLoginMutation();
  const { refusal, follow } = useFirstFactor();
  const { control, handleSubmit, formState, setFocus, getValues } = useForm({
    resolver: zodResolver(loginSchema),
    defaultValues: { identifier: '', password: '' },
  });
  const submit = handleSubmit((typed) => follow(login({ ...typed, role: 'rider' }).unwrap()));

  return (
    <Screen footer={<Button label="Continue" busy={formState.isSubmitting} onPress={submit} />}>
      <Welcome />
      {refusal ? <RefusalBanner refusal={refusal} /> : <SessionEndBanner />}
      <FormField
        control={control}
        name="identifier"
        onSubmitEditing={() => setFocus('password')}
        {...IDENTIFIER_FIELD}
      />
      <FormField
        control={control}
        name="password"
        label="Password"
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Button
        label="New rider or forgot password?"
        variant="plain"
        className="-mx-4 -mt-2 self-start"
        onPress={() =>
          router.navigate({
            pathname: '/password',
            params: { identifier: getValues('identifier') },
          })
        }
      />
    </Screen>
  );
}
