import { deflateSync } from 'node:zlib';

import { PbfWriter } from 'pbf';

import type { OsmElement, OsmNode, OsmRelation, OsmWay, Tags } from '../../server/src/tiles/osm';

// Field numbers are those of OpenStreetMap's fileformat.proto and osmformat.proto.
const MEMBER_TYPES = ['node', 'way', 'relation'];
const ELEMENTS_PER_BLOCK = 8000;
const UNITS_PER_DEGREE = 1e7;

type Intern = (text: string) => number;

function message(write: (pbf: PbfWriter) => void): Uint8Array {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

function deltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function tagPairs(tags: Tags = {}): [string, string][] {
  return Object.entries(tags).filter((pair): pair is [string, string] => pair[1] !== undefined);
}

function writeNodes(group: PbfWriter, nodes: OsmNode[], intern: Intern): void {
  const degrees = (axis: 'lat' | 'lon'): number[] =>
    deltas(nodes.map((node) => Math.round(node[axis] * UNITS_PER_DEGREE)));
  const tags = nodes.flatMap((node) => [...tagPairs(node.tags).flat().map(intern), 0]);
  const dense = message((pbf) => {
    pbf.writePackedSVarint(1, deltas(nodes.map((node) => node.id)));
    pbf.writePackedSVarint(8, degrees('lat'));
    pbf.writePackedSVarint(9, degrees('lon'));
    pbf.writePackedVarint(10, tags);
  });
  group.writeBytesField(2, dense);
}

function writeComposites(
  group: PbfWriter,
  elements: (OsmWay | OsmRelation)[],
  intern: Intern,
): void {
  function writeOne(element: OsmWay | OsmRelation, pbf: PbfWriter): void {
    const pairs = tagPairs(element.tags);
    const keys = pairs.map(([key]) => intern(key));
    const values = pairs.map(([, value]) => intern(value));
    pbf.writeVarintField(1, element.id);
    pbf.writePackedVarint(2, keys);
    pbf.writePackedVarint(3, values);
    if (element.type === 'way') return pbf.writePackedSVarint(8, deltas(element.refs));
    const roles = element.members.map(({ role }) => intern(role));
    const types = element.members.map(({ type }) => MEMBER_TYPES.indexOf(type));
    pbf.writePackedVarint(8, roles);
    pbf.writePackedSVarint(9, deltas(element.members.map(({ ref }) => ref)));
    pbf.writePackedVarint(10, types);
  }
  for (const element of elements) {
    group.writeMessage(element.type === 'way' ? 3 : 4, writeOne, element);
  }
}

function framed(type: 'OSMHeader' | 'OSMData', block: Uint8Array): Buffer {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, block.length);
    pbf.writeBytesField(3, deflateSync(block));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

function* dataBlocks<Element extends OsmElement>(
  elements: Element[],
  write: (group: PbfWriter, some: Element[], intern: Intern) => void,
): Generator<Buffer> {
  for (let start = 0; start < elements.length; start += ELEMENTS_PER_BLOCK) {
    const strings = new Map([['', 0]]);
    const intern: Intern = (text) => strings.get(text) ?? strings.set(text, strings.size).size - 1;
    const some = elements.slice(start, start + ELEMENTS_PER_BLOCK);
    const group = message((pbf) => write(pbf, some, intern));
    const table = message((pbf) => strings.forEach((_, text) => pbf.writeStringField(1, text)));
    const block = message((pbf) => {
      pbf.writeBytesField(1, table);
      pbf.writeBytesField(2, group);
    });
    yield framed('OSMData', block);
  }
}

export interface OsmData {
  nodes: OsmNode[];
  ways: OsmWay[];
  relations: OsmRelation[];
}

export function encodeOsmPbf({ nodes, ways, relations }: OsmData): Buffer {
  const header = message((pbf) => {
    pbf.writeStringField(4, 'OsmSchema-V0.6');
    pbf.writeStringField(4, 'DenseNodes');
  });
  return Buffer.concat([
    framed('OSMHeader', header),
    ...dataBlocks(nodes, writeNodes),
    ...dataBlocks(ways, writeComposites),
    ...dataBlocks(relations, writeComposites),
  ]);
}
