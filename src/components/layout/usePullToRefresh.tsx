import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { usePalette } from '@/src/components/ui';

/** A list's `refreshControl`. It spins for a pull only, never for a refresh in the background. */
export function usePullToRefresh(
  refresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const palette = usePalette();
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh) return undefined;

  const pull = async (): Promise<void> => {
    setRefreshing(true);
    try {
      await refresh();
    } finally {
      setRefreshing(false);
    }
  };

  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={pull}
      tintColor={palette.accent}
      colors={[palette.accent]}
      progressBackgroundColor={palette.card}
    />
  );
}
