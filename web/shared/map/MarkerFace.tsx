import type { MapMarker } from '@pannier/domain';
import type { CSSProperties, ReactElement } from 'react';

import { corners, type Palette, typeScale } from '../../../src/design-system';
import { pinLooks } from '../../../src/design-system/mapLook';
import { PinIcon } from './PinIcon';

const SHADOW = '0 1px 4px rgba(0, 0, 0, 0.35)';

interface MarkerFaceProps {
  marker: MapMarker;
  palette: Palette;
}

export function MarkerFace({
  marker: { kind, label, heading },
  palette,
}: MarkerFaceProps): ReactElement {
  const disc = (size: number, background: string): CSSProperties => ({
    display: 'grid',
    placeItems: 'center',
    boxSizing: 'border-box',
    width: size,
    height: size,
    borderRadius: '50%',
    border: `3px solid ${palette.card}`,
    boxShadow: SHADOW,
    background,
  });

  if (kind === 'callout') {
    const { size, lineHeight, weight } = typeScale.label;
    const font = `${weight} ${size}px/${lineHeight}px system-ui, sans-serif`;
    return (
      <div
        style={{
          font,
          padding: '4px 10px',
          whiteSpace: 'nowrap',
          cursor: 'pointer',
          color: palette.ink,
          background: palette.card,
          border: `1px solid ${palette.edge}`,
          borderRadius: corners.badge,
        }}
      >
        {label}
      </div>
    );
  }

  if (kind === 'rider') {
    const halo = { boxShadow: `${SHADOW}, 0 0 0 8px ${palette.accent}29` };
    if (typeof heading !== 'number')
      return <div style={{ ...disc(22, palette.accent), ...halo }} />;
    return (
      <div style={{ ...disc(40, palette.accent), ...halo }}>
        <svg width="20" height="20" viewBox="0 0 20 20" aria-hidden>
          <path
            d="M10 2 16 16 10 13 4 16Z"
            fill={palette.onAccent}
            stroke={palette.onAccent}
            strokeWidth="1.5"
            strokeLinejoin="round"
          />
        </svg>
      </div>
    );
  }

  const { icon, color } = pinLooks[kind];
  return (
    <div style={{ display: 'grid', justifyItems: 'center' }}>
      <div style={disc(38, palette[color])}>
        <PinIcon name={icon} color={palette.onAccent} />
      </div>
      <div
        style={{ width: 3, height: 9, borderRadius: '0 0 2px 2px', background: palette[color] }}
      />
    </div>
  );
}
