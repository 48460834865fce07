import type { MapScene } from '@pannier/domain';
import type { ComponentType } from 'react';

export interface MapProps extends MapScene {
  scheme: 'light' | 'dark';
}

/** Draws a scene over the whole of its parent view. */
export type MapComponent = ComponentType<MapProps>;
