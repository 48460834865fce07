import { zodResolver } from '@hookform/resolvers/zod';
import { newPasswordSchema, setPasswordSchema } from '@pannier/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Screen } from '@/src/components/layout';
import { Banner, Button, FormField } from '@/src/components/ui';
import { useSetPasswordMutation } from '@/src/store';
import { useGetOperatorQuery } from '@/src/store/api/profileApi';

import { RefusalBanner } from './RefusalBanner';
import { IDENTIFIER_FIELD, useFirstFactor } from './useFirstFactor';

export interface SetPasswordScreenProps {
  /** What the rider had typed on the sign-in screen. */
  identifier?: string;
}

export function SetPasswordScreen({ identifier = '' }: SetPasswordScreenProps): ReactElement {
  const { data: operator } = useGetOperatorQuery();
  const [setPassword] = useSetPasswordMutation();
  const { refusal, follow } = useFirstFactor();
  const { control, handleSubmit, formState, setFocus } = useForm({
    resolver: zodResolver(setPasswordSchema),
    defaultValues: { identifier, passwordCode: '', password: '' },
  });
  const submit = handleSubmit((typed) => follow(setPassword({ ...typed, role: 'rider' }).unwrap()));

  return (
    <Screen
      title="Set your password"
      footer={
        <>
          <RefusalBanner refusal={refusal} />
          <Button label="Set password" busy={formState.isSubmitting} onPress={submit} />
        </>
      }
    >
      <Banner
        icon="key"
        title="First, ask for a password code"
        message={operator?.accountHelp ?? 'The company that you ride for gives you one.'}
      />
      <FormField
        control={control}
        name="identifier"
        onSubmitEditing={() => setFocus('passwordCode')}
        {...IDENTIFIER_FIELD}
      />
      <FormField
        control={control}
        name="passwordCode"
        label="Password code"
        autoComplete="off"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        label="New password"
        hint={`At least ${newPasswordSchema.minLength} characters. Any other phone will be signed out.`}
        secureTextEntry
        autoComplete="new-password"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
    </Screen>
  );
}
