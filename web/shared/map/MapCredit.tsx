import type { MapInsets } from '@pannier/domain';
import type { ReactElement } from 'react';

import type { Palette } from '../../../src/design-system';
import { MAP_CREDIT } from '../../../src/design-system/mapLook';

interface MapCreditProps {
  palette: Palette;
  insets: MapInsets;
}

export function MapCredit({ palette, insets }: MapCreditProps): ReactElement {
  return (
    <a
      href={MAP_CREDIT.url}
      target="_blank"
      rel="noreferrer"
      style={{
        position: 'absolute',
        right: insets.right + 6,
        bottom: insets.bottom + 4,
        padding: '0 5px',
        borderRadius: 4,
        font: '10px/16px system-ui, sans-serif',
        textDecoration: 'none',
        color: palette.muted,
        background: palette.card,
      }}
    >
      {MAP_CREDIT.text}
    </a>
  );
}
