import type { OsmNode, OsmRelation, OsmWay, Tags } from '../../server/src/tiles/osm';
import { locate } from './ground';
import type { OsmData } from './pbf';
import { between, blocksApart, type Cell } from './plan';

const BENDS_PER_BLOCK = 3;

/** The cells along a path, close enough together to follow the ground's curves. */
export function trace(corners: Cell[]): Cell[] {
  return corners.flatMap((corner, index) => {
    const next = corners[index + 1];
    if (!next) return [corner];
    const count = Math.max(1, Math.round(blocksApart(corner, next) * BENDS_PER_BLOCK));
    return Array.from({ length: count }, (_, step) => between(corner, next, step / count));
  });
}

/** Anticlockwise, starting in the east. */
export function ring(
  [column, row]: Cell,
  count: number,
  radiusAt: (angle: number) => number,
): Cell[] {
  return Array.from({ length: count }, (_, step) => {
    const angle = (2 * Math.PI * step) / count;
    return [column + radiusAt(angle) * Math.cos(angle), row + radiusAt(angle) * Math.sin(angle)];
  });
}

/** Collects the town as OpenStreetMap elements. Ways that pass the same cell meet there. */
export class Survey implements OsmData {
  readonly nodes: OsmNode[] = [];
  readonly ways: OsmWay[] = [];
  readonly relations: OsmRelation[] = [];
  private readonly nodesByCell = new Map<number, OsmNode>();

  node(cell: Cell, tags?: Tags): number {
    const key = Math.round(cell[0] * 1e3) * 1e6 + Math.round(cell[1] * 1e3);
    let node = this.nodesByCell.get(key);
    if (!node) {
      const { lat, lng } = locate(cell);
      node = { type: 'node', id: this.nodes.length + 1, lat, lon: lng };
      this.nodes.push(node);
      this.nodesByCell.set(key, node);
    }
    if (tags) node.tags = tags;
    return node.id;
  }

  way(cells: Cell[], tags: Tags): void {
    const refs = cells.map((cell) => this.node(cell));
    this.ways.push({ type: 'way', id: this.ways.length + 1, refs, tags });
  }

  area(corners: Cell[], tags: Tags): void {
    this.way(trace([...corners, ...corners.slice(0, 1)]), tags);
  }

  banTurn({ from, via, to }: Record<'from' | 'via' | 'to', Cell>, restriction: string): void {
    const junction = this.node(via);
    const wayTo = (end: Cell): number =>
      this.ways.findIndex(({ refs }) => refs.includes(junction) && refs.includes(this.node(end))) +
      1;
    this.relations.push({
      type: 'relation',
      id: this.relations.length + 1,
      tags: { type: 'restriction', restriction },
      members: [
        { type: 'way', ref: wayTo(from), role: 'from' },
        { type: 'node', ref: junction, role: 'via' },
        { type: 'way', ref: wayTo(to), role: 'to' },
      ],
    });
  }
}
