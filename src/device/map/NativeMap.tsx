import type { ReactElement } from 'react';

import type { MapProps } from '@/src/services';

import { PlatformMap } from './PlatformMap';

/** Apple Maps on iOS and Google Maps on Android, which reads its colour scheme only once. */
export function NativeMap(props: MapProps): ReactElement {
  return <PlatformMap key={props.scheme} {...props} />;
}
