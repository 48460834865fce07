import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/src/components/ui';

export interface PayHelpButtonProps {
  orderId?: string;
  /** Closes the sheet that holds the button, which would otherwise cover the form. */
  onLeave: () => void;
}

export function PayHelpButton({ orderId, onLeave }: PayHelpButtonProps): ReactElement {
  const router = useRouter();
  return (
    <Button
      label="Ask support"
      variant="secondary"
      icon="chatbubbles-outline"
      onPress={() => {
        onLeave();
        router.push({ pathname: '/support/new', params: { category: 'payment', orderId } });
      }}
    />
  );
}
