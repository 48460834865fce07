import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '@/src/components/layout';
import { Button, Notice } from '@/src/components/ui';

/** Takes the place of a screen that threw, so that Emergency and the other screens still work. */
export function ScreenCrash({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen title="Pannier" footer={<Button label="Try again" onPress={retry} />}>
      <Notice
        icon="construct-outline"
        tone="warning"
        title="This screen stopped working"
        message="Your orders and pay are safe. If it happens again, support can help."
        action={{
          label: 'Ask support',
          icon: 'chatbubbles-outline',
          onPress: () => router.navigate('/support/new?category=app_problem'),
        }}
      />
    </Screen>
  );
}
