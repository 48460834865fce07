import type { SymbolLayerSpecification } from 'maplibre-gl';

import { palettes, type Scheme } from '../../../src/design-system';
import { baseMapColors } from '../../../src/design-system/mapLook';
import { fromTiles } from './baseLayers';

// With no font server in the style, the browser draws the letters. The first name sets the weight.
const FACES = ['system-ui', 'sans-serif'];
const MEDIUM = ['System Medium', ...FACES];
const BOLD = ['System Semibold', ...FACES];
const ITALIC = ['System Italic', ...FACES];

type Label = Pick<SymbolLayerSpecification, 'id' | 'minzoom' | 'maxzoom' | 'layout'> & {
  color: string;
  from: ReturnType<typeof fromTiles>;
};

/** Names, from the first to give way to the last. */
export function labelLayers(scheme: Scheme): SymbolLayerSpecification[] {
  const colors = baseMapColors[scheme];
  const streets = fromTiles('road', 'street', 'through');
  const alongStreet: Label['layout'] = {
    'symbol-placement': 'line',
    'symbol-spacing': 320,
    'text-pitch-alignment': 'viewport',
    'text-size': ['interpolate', ['linear'], ['zoom'], 13, 10.5, 17, 13],
    'text-padding': 6,
  };

  const labels: Label[] = [
    {
      id: 'one-way',
      from: { ...streets, filter: ['all', streets.filter, ['has', 'oneWay']] },
      minzoom: 15.5,
      color: palettes[scheme].edge,
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 140,
        'text-field': '→',
        'text-keep-upright': false,
        'text-size': 14,
      },
    },
    {
      id: 'street-name',
      from: fromTiles('road', 'street', 'lane', 'cycleway'),
      minzoom: 14.5,
      color: colors.streetName,
      layout: alongStreet,
    },
    {
      id: 'road-name',
      from: fromTiles('road', 'through', 'main', 'major'),
      minzoom: 13,
      color: colors.streetName,
      layout: alongStreet,
    },
    {
      id: 'river-name',
      from: fromTiles('waterway', 'river'),
      minzoom: 12.5,
      color: colors.waterName,
      layout: {
        ...alongStreet,
        'text-font': ITALIC,
        'text-letter-spacing': 0.12,
        'symbol-spacing': 480,
      },
    },
    {
      id: 'shop-name',
      from: fromTiles('label', 'shop'),
      minzoom: 15.5,
      color: colors.placeName,
      layout: { 'text-anchor': 'top' },
    },
    { id: 'park-name', from: fromTiles('label', 'park'), color: colors.parkName },
    {
      id: 'district-name',
      from: fromTiles('label', 'district'),
      minzoom: 11.5,
      maxzoom: 15.5,
      color: colors.placeName,
      layout: {
        'text-font': BOLD,
        'text-size': 11,
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.1,
        'text-padding': 12,
      },
    },
    {
      id: 'town-name',
      from: fromTiles('label', 'town'),
      maxzoom: 12,
      color: palettes[scheme].ink,
      layout: { 'text-font': BOLD, 'text-size': 14, 'text-anchor': 'bottom' },
    },
  ];

  return labels.map(({ from, color, layout, ...rest }) => ({
    type: 'symbol',
    ...rest,
    ...from,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': MEDIUM,
      'text-size': 12,
      'text-max-width': 8,
      ...layout,
    },
    paint: {
      'text-color': color,
      'text-halo-color': palettes[scheme].card,
      'text-halo-width': 1.2,
    },
  }));
}
