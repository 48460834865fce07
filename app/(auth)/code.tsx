import { challengeSchema } from '@pannier/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CodeScreen } from '@/src/components/auth';

export default function CodeRoute(): ReactElement {
  const { data: challenge } = challengeSchema.safeParse(useLocalSearchParams());
  return challenge ? <CodeScreen {...challenge} /> : <Redirect href="/sign-in" />;
}
