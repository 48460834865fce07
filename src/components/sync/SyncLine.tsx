import { countOf, SECOND_MS } from '@pannier/domain';
import { type ReactElement, useState } from 'react';
import { Pressable } from 'react-native';

import { Icon, Text } from '@/src/components/ui';
import { useConnection, useWaitingCount } from '@/src/store';

import { useHasLasted } from './useHasLasted';
import { WaitingSheet } from './WaitingSheet';

// With a signal a step is sent sooner than this, and the line would only make the screen jump.
const SHOW_AFTER_MS = 3 * SECOND_MS;

/** Says where the rider's work stands, and draws nothing while all is well. */
export function SyncLine(): ReactElement {
  const { reachable } = useConnection();
  const count = useWaitingCount();
  const isSlow = useHasLasted(count > 0, SHOW_AFTER_MS);
  const [isOpen, setOpen] = useState(false);

  return (
    <>
      {(isSlow || !reachable) && (
        <Pressable
          role="button"
          aria-live="polite"
          onPress={() => setOpen(true)}
          className="min-h-target flex-row items-center gap-2 rounded-card bg-fill px-3 py-2 active:opacity-60"
        >
          <Icon
            name={reachable ? 'cloud-upload-outline' : 'cloud-offline-outline'}
            size={20}
            color="muted"
          />
          <Text variant="detail" className="flex-1">
            {count > 0
              ? `Saved. ${countOf(count, 'update')} waiting to send`
              : 'No connection. Your work is safe'}
          </Text>
          <Icon name="chevron-forward" size={16} color="muted" />
        </Pressable>
      )}
      {isOpen && <WaitingSheet onClose={() => setOpen(false)} />}
    </>
  );
}
