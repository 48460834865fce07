import type { ReactElement } from 'react';

import { EmergencyProvider } from '@/src/components/emergency';
import { GuardedStack } from '@/src/components/shell';
import { Toasts } from '@/src/components/ui';
import { LookProvider } from '@/src/providers/LookProvider';

// A screen that a link opens has the tabs beneath it, so the phone's own Back leads Home.
export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout(): ReactElement {
  return (
    <LookProvider>
      <Toasts>
        <EmergencyProvider>
          <GuardedStack />
        </EmergencyProvider>
      </Toasts>
    </LookProvider>
  );
}
