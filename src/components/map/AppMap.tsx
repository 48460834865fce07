import type { MapScene } from '@pannier/domain';
import { type ReactElement, useDeferredValue } from 'react';

import { useScheme } from '@/src/components/ui';
import { useServices } from '@/src/providers/ServicesProvider';

/** Fills its parent with the map that the entry handed in, in the app's theme. */
export function AppMap(scene: MapScene): ReactElement | null {
  const { Map: DeviceMap } = useServices();
  const scheme = useScheme();
  // A map is slow to set up, so the rest of its screen shows first.
  const screenShown = useDeferredValue(true, false);
  return screenShown ? <DeviceMap {...scene} scheme={scheme} /> : null;
}
