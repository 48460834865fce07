import type { MapScene } from '@pannier/domain';
import type { ReactElement } from 'react';

import { useScheme } from '@/src/components/ui';
import { useServices } from '@/src/providers/ServicesProvider';

/** Fills its parent with the map that the entry handed in, in the app's theme. */
export function AppMap(scene: MapScene): ReactElement {
  const { Map: DeviceMap } = useServices();
  return <DeviceMap {...scene} scheme={useScheme()} />;
}
