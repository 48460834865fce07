import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon, Text } from '@/src/components/ui';

interface NavigateButtonProps {
  orderId: string;
}

/** Its word sits under its icon, which leaves the step beside it one line on a small phone. */
export function NavigateButton({ orderId }: NavigateButtonProps): ReactElement {
  const router = useRouter();
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(`/orders/${orderId}/navigation`)}
      className="min-h-action items-center justify-center gap-0.5 rounded-card bg-fill px-3 active:opacity-70"
    >
      <Icon name="navigate" color="accent" />
      <Text variant="caption" color="accent" maxFontSizeMultiplier={1.3}>
        Navigate
      </Text>
    </Pressable>
  );
}
