import type { Feature, Geometry, Position } from 'geojson';

import { brokenMap } from '../mapFile';
import { areaEntry, labelEntry, type LegendEntry, lineEntry } from './legend';
import { type OsmNode, type OsmRelation, type OsmWay, readOsm, type Tags } from './osm';
import { joinWays, polygonsOf } from './rings';

export type Features = Map<LegendEntry, Feature[]>;

/** Plain arrays searched by halves: a Map holds too few entries for a large city. */
class NodePositions {
  private readonly ids: number[] = [];
  private readonly degrees: number[] = [];

  add({ id, lon, lat }: OsmNode): void {
    if (id < (this.ids.at(-1) ?? id)) throw new Error('its nodes are not sorted by id');
    this.ids.push(id);
    this.degrees.push(lon, lat);
  }

  /** Leaves out nodes that lie beyond the extract. */
  of(refs: number[]): Position[] {
    const positions: Position[] = [];
    for (const ref of refs) {
      let low = 0;
      for (let high = this.ids.length; low < high;) {
        const middle = (low + high) >>> 1;
        if ((this.ids[middle] ?? Infinity) < ref) low = middle + 1;
        else high = middle;
      }
      if (this.ids[low] === ref) positions.push(this.degrees.slice(2 * low, 2 * low + 2));
    }
    return positions;
  }
}

function middleOf(ring: Position[]): Position {
  return [0, 1].map((axis) => ring.reduce((sum, each) => sum + (each[axis] ?? 0), 0) / ring.length);
}

/** What the base map shows of an extract, as GeoJSON. */
export async function readFeatures(
  mapFile: string,
  onBytesRead: (bytes: number) => void,
): Promise<Features> {
  const features: Features = new Map();
  const nodes = new NodePositions();
  const outlines = new Map<number, number[]>();

  function add(entry: LegendEntry, geometry: Geometry, details: object = {}): void {
    const list = features.get(entry) ?? [];
    list.push({ type: 'Feature', geometry, properties: { kind: entry.kind, ...details } });
    features.set(entry, list);
  }

  function addLabel(tags: Tags, outline: Position[]): void {
    const entry = tags.name && labelEntry(tags);
    if (entry) add(entry, { type: 'Point', coordinates: middleOf(outline) }, { name: tags.name });
  }

  function addArea(tags: Tags, coordinates: Position[][]): void {
    const entry = areaEntry(tags);
    if (entry) add(entry, { type: 'Polygon', coordinates });
    if (!tags.place) addLabel(tags, coordinates[0] ?? []);
  }

  function addWay({ id, refs, tags = {} }: OsmWay): void {
    outlines.set(id, refs);
    const coordinates = nodes.of(refs);
    if (coordinates.length < 2) return;
    const line = lineEntry(tags);
    if (line) {
      const oneWay = tags.oneway === 'yes' || tags.junction === 'roundabout';
      const details = { ...(tags.name && { name: tags.name }), ...(oneWay && { oneWay }) };
      add(line, { type: 'LineString', coordinates }, details);
    } else if (refs[0] === refs.at(-1)) addArea(tags, [coordinates]);
  }

  function addRelation({ members, tags = {} }: OsmRelation): void {
    if (tags.type !== 'multipolygon' || !areaEntry(tags)) return;
    const ringsOf = (inner: boolean): Position[][] => {
      const ways = members.filter(
        ({ type, role }) => type === 'way' && (role === 'inner') === inner,
      );
      return joinWays(ways.map(({ ref }) => outlines.get(ref) ?? []))
        .map((chain) =>
          nodes.of(chain[0] === chain.at(-1) ? chain : [...chain, ...chain.slice(0, 1)]),
        )
        .filter((ring) => ring.length > 3);
    };
    for (const polygon of polygonsOf(ringsOf(false), ringsOf(true))) addArea(tags, polygon);
  }

  await readOsm(
    mapFile,
    (element) => {
      if (element.type === 'way') return addWay(element);
      if (element.type === 'relation') return addRelation(element);
      nodes.add(element);
      if (element.tags) addLabel(element.tags, [[element.lon, element.lat]]);
    },
    onBytesRead,
  );
  if (![...features.keys()].some(({ layer }) => layer === 'road')) {
    throw brokenMap(mapFile, 'it holds no roads');
  }
  return features;
}
