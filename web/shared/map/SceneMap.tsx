import type { MapScene } from '@pannier/domain';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url';
import { type ReactElement, useSyncExternalStore } from 'react';

import { LateMap } from './LateMap';

const prefersDark = matchMedia('(prefers-color-scheme: dark)');

function watchScheme(onChange: () => void): () => void {
  prefersDark.addEventListener('change', onChange);
  return () => prefersDark.removeEventListener('change', onChange);
}

/** The map of the web pages: this server's tiles, in the system's theme. */
export function SceneMap(scene: MapScene): ReactElement {
  const scheme = useSyncExternalStore(watchScheme, () => (prefersDark.matches ? 'dark' : 'light'));
  return <LateMap {...scene} scheme={scheme} serverUrl={location.origin} workerUrl={workerUrl} />;
}
