import { Component, lazy, type ReactElement, Suspense } from 'react';

import { palettes } from '../../../src/design-system';
import type { MapCanvasProps } from './MapCanvas';

const MapCanvas = lazy(async () => ({ default: (await import('./MapCanvas')).MapCanvas }));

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
    const { scheme, insets } = this.props;
    return (
      <div
        style={{
          position: 'absolute',
          inset: 0,
          overflow: 'hidden',
          isolation: 'isolate',
          background: palettes[scheme].fill,
        }}
      >
        {this.state.failed ? (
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
        ) : (
          <Suspense>
            <MapCanvas {...this.props} />
          </Suspense>
        )}
      </div>
    );
  }
}
