import type { MapScene } from '@pannier/domain';
import type { ComponentType } from 'react';

import type { Scheme } from '../design-system';

export interface MapProps extends MapScene {
  scheme: Scheme;
}

/** A component that draws a scene over the whole of its parent view. */
export type MapComponent = ComponentType<MapProps>;
