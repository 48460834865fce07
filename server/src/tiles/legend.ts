import type { Tags } from './osm';

/** Raise this with any change below, so that tiles are cut again and browsers fetch them. */
export const TILE_FORMAT = '1';
export const MIN_ZOOM = 8;
export const MAX_ZOOM = 15;

/** How one kind of thing goes into the tiles. The web map's style draws by `layer` and `kind`. */
export interface LegendEntry {
  layer: 'land' | 'water' | 'waterway' | 'building' | 'road' | 'label';
  kind: string;
  minZoom: number;
}

/** Each tag with the values that match, or `*` for any. The first row that matches decides. */
type Row = [
  layer: LegendEntry['layer'],
  kind: string,
  minZoom: number,
  tags: Record<string, string>,
];

const LINES: Row[] = [
  ['road', 'major', MIN_ZOOM, { highway: 'motorway trunk primary' }],
  ['road', 'main', 10, { highway: 'secondary motorway_link trunk_link primary_link' }],
  ['road', 'through', 11, { highway: 'tertiary secondary_link tertiary_link busway' }],
  ['road', 'street', 11, { highway: 'residential unclassified living_street' }],
  ['road', 'lane', 14, { highway: 'service pedestrian track' }],
  ['road', 'cycleway', 13, { highway: 'cycleway' }],
  ['road', 'path', MAX_ZOOM, { highway: 'footway path steps' }],
  ['road', 'rail', 11, { railway: 'rail light_rail' }],
  ['waterway', 'river', 10, { waterway: 'river canal' }],
  ['waterway', 'stream', 14, { waterway: 'stream' }],
  ['waterway', 'coast', MIN_ZOOM, { natural: 'coastline' }],
];

const AREAS: Row[] = [
  ['building', 'building', MAX_ZOOM, { building: '*' }],
  [
    'water',
    'water',
    MIN_ZOOM,
    { natural: 'water', waterway: 'riverbank dock', landuse: 'reservoir basin' },
  ],
  ['land', 'wood', 9, { natural: 'wood', landuse: 'forest' }],
  [
    'land',
    'park',
    10,
    { leisure: 'park golf_course', landuse: 'cemetery allotments recreation_ground' },
  ],
  [
    'land',
    'grass',
    13,
    { leisure: 'garden pitch', landuse: 'grass village_green', natural: 'scrub heath' },
  ],
];

const LABELS: Row[] = [
  ['label', 'town', MIN_ZOOM, { place: 'city town' }],
  ['label', 'district', 11, { place: 'suburb village quarter' }],
  ['label', 'district', 14, { place: 'neighbourhood hamlet' }],
  ['label', 'park', 14, { leisure: 'park' }],
  ['label', 'shop', MAX_ZOOM, { shop: 'supermarket' }],
];

function legendOf(rows: Row[]): (tags: Tags) => LegendEntry | undefined {
  const rules = rows.flatMap(([layer, kind, minZoom, tags]) => {
    const entry = { layer, kind, minZoom };
    return Object.entries(tags).map(([key, values]) => ({ entry, key, values: values.split(' ') }));
  });
  return (tags) =>
    rules.find(({ key, values }) => {
      const value = tags[key] ?? 'no';
      return value !== 'no' && (values[0] === '*' || values.includes(value));
    })?.entry;
}

export const lineEntry = legendOf(LINES);
export const areaEntry = legendOf(AREAS);
export const labelEntry = legendOf(LABELS);
