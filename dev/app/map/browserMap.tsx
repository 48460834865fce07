import type { ReactElement } from 'react';

import type { MapComponent, MapProps } from '../../../src/services';
import { LateMap } from '../../../web/shared/map/LateMap';

const WORKER_URL = '/maplibre/maplibre-gl-worker.mjs';

/** Stands in for react-native-maps in a browser, with the map of the web pages. */
export function browserMap(serverUrl: string): MapComponent {
  return function BrowserMap(props: MapProps): ReactElement {
    return <LateMap {...props} serverUrl={serverUrl} workerUrl={WORKER_URL} />;
  };
}
