import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SetPasswordScreen } from '@/src/components/auth';

export default function PasswordRoute(): ReactElement {
  const { identifier } = useLocalSearchParams<{ identifier?: string }>();
  return <SetPasswordScreen identifier={identifier} />;
}
