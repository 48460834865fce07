import { Component, lazy, type ReactElement, Suspense } from 'react';

import { palettes } from '../../../src/design-system';
import type { MapCanvasProps } from './MapCanvas';

function NoMap({ scheme, insets }: MapCanvasProps): ReactElement {
  return (
    <p
      style={{
        position: 'absolute',
        ...(insets ?? { inset: 0 }),
        display: 'grid',
        placeItems: 'center',
        margin: 16,
        textAlign: 'center',
        font: '14px/20px system-ui, sans-serif',
        color: palettes[scheme].muted,
      }}
    >
      The map can’t be shown here. Everything else still works.
    </p>
  );
}

// A failed download must not throw: in a deferred render, React can report that as uncaught.
const MapCanvas = lazy(async () => {
  try {
    return { default: (await import('./MapCanvas')).MapCanvas };
  } catch {
    return { default: NoMap };
  }
});

/**
 * Fills its positioned parent with a map. maplibre is large, so it loads after the page, and the
 * page goes on working when it does not load or finds no WebGL.
 */
export class LateMap extends Component<MapCanvasProps, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactElement {
    const Shown = this.state.failed ? NoMap : MapCanvas;
    return (
      <div
        style={{
          position: 'absolute',
          inset: 0,
          overflow: 'hidden',
          isolation: 'isolate',
          background: palettes[this.props.scheme].fill,
        }}
      >
        <Suspense>
          <Shown {...this.props} />
        </Suspense>
      </div>
    );
  }
}
