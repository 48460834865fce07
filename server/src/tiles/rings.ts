import type { Position } from 'geojson';

/** Joins ways, each a list of node ids, end to end. A chain that the extract's edge cut stays open. */
export function joinWays(ways: number[][]): number[][] {
  const unused = new Set(ways);
  const byEnd = new Map<number | undefined, number[][]>();
  for (const way of ways) {
    for (const end of [way[0], way.at(-1)]) byEnd.set(end, [...(byEnd.get(end) ?? []), way]);
  }

  function extend(chain: number[]): number[] {
    while (chain[0] !== chain.at(-1)) {
      const next = byEnd.get(chain.at(-1))?.find((way) => unused.has(way));
      if (!next) break;
      unused.delete(next);
      chain.push(...(next[0] === chain.at(-1) ? next : next.toReversed()).slice(1));
    }
    return chain;
  }

  const chains: number[][] = [];
  for (const way of unused) {
    unused.delete(way);
    chains.push(extend(extend([...way]).reverse()));
  }
  return chains;
}

function encloses(ring: Position[], [x = 0, y = 0]: Position = []): boolean {
  const crossings = ring.filter(([x1 = 0, y1 = 0], index) => {
    const [x2 = 0, y2 = 0] = ring.at(index - 1) ?? [];
    return y1 > y !== y2 > y && x < x1 + ((x2 - x1) * (y - y1)) / (y2 - y1);
  });
  return crossings.length % 2 === 1;
}

/** Each outer ring with the holes that lie in it. */
export function polygonsOf(outers: Position[][], holes: Position[][]): Position[][][] {
  return outers.map((outer) => [outer, ...holes.filter((hole) => encloses(outer, hole[0]))]);
}
