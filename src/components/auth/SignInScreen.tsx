import { zodResolver } from '@hookform/resolvers/zod';
import { loginSchema } from '@pannier/domain';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Screen } from '@/src/components/layout';
import { Button, FormField, Text } from '@/src/components/ui';
import { useLoginMutation } from '@/src/store';

import { BrandMark } from './BrandMark';
import { RefusalBanner } from './RefusalBanner';
import { SessionEndBanner } from './SessionEndBanner';
import { IDENTIFIER_FIELD, useFirstFactor } from './useFirstFactor';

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
      <View className="gap-8 pb-2 pt-6">
        <BrandMark />
        <View className="gap-1">
          <Text role="heading" variant="display">
            Sign in
          </Text>
          <Text color="muted">Your orders, routes and pay are waiting.</Text>
        </View>
      </View>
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
