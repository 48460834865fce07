import type { ReactElement } from 'react';

import { GuardedStack } from '@/src/components/shell';
import { Toasts } from '@/src/components/ui';
import { LookProvider } from '@/src/providers/LookProvider';

export default function AppLayout(): ReactElement {
  return (
    <LookProvider>
      <Toasts>
        <GuardedStack />
      </Toasts>
    </LookProvider>
  );
}
