import { distanceM, type Point, RouteLine, travelHeading, type Vehicle } from '@pannier/domain';
import CheapRuler from 'cheap-ruler';

import type { Engine } from '../routing/engine/engine';
import { type Path, pathOfTrace } from '../routing/engine/path';
import type { TracedEdge } from '../routing/engine/replies';
import { unlessUnroutable } from '../routing/failures';

/** Metres a second. Anything faster is the GPS jumping. */
const FASTEST_SPEED = 45;
/** Closer fixes add work and noise, but no knowledge. */
const LEAST_GAP_S = 5;

export interface Fix extends Point {
  /** Epoch seconds. */
  atS: number;
}

export interface PlacedFix extends Fix {
  alongM: number;
}

export interface MatchedTrail {
  path: Path;
  edges: TracedEdge[];
  /** The fixes that lie on the path, split wherever the roads between two are unknown. */
  runs: PlacedFix[][];
}

export function isJump(from: Fix, to: Fix): boolean {
  return distanceM(from, to) > FASTEST_SPEED * (to.atS - from.atS);
}

/** The heading that a phone would have sent with this fix. None when it was not moving. */
export function headingAt(fixes: Fix[], index: number): number | undefined {
  const [before, here] = [fixes[index - 1], fixes[index]];
  if (!before || !here) return undefined;
  const lastMove = new RouteLine([before, here]);
  const speed = lastMove.lengthM / (here.atS - before.atS);
  return (
    travelHeading({ ...here, speed, heading: Math.round(lastMove.at(0).bearing) }) ?? undefined
  );
}

/** Puts fixes in order, thins them, and drops each one that leaps away and straight back. */
export function tidyFixes(fixes: Fix[]): Fix[] {
  const kept: Fix[] = [];
  fixes
    .toSorted((a, b) => a.atS - b.atS)
    .forEach((fix, index, sorted) => {
      const [last, next] = [kept.at(-1), sorted[index + 1]];
      const tooSoon = last && fix.atS - last.atS < (next ? LEAST_GAP_S : 1);
      const isSpike = last && next && isJump(last, fix) && !isJump(last, next);
      if (!tooSoon && !isSpike) kept.push(fix);
    });
  return kept;
}

function metresAlong(line: RouteLine, edge: TracedEdge, { lat, lng }: Point): number {
  const first = edge.begin_shape_index;
  const shape = line.points.slice(first, edge.end_shape_index + 1);
  if (shape.length < 2) return line.metresTo(first);
  const { index, t } = new CheapRuler(lat).pointOnLine(
    shape.map((point) => [point.lng, point.lat]),
    [lng, lat],
  );
  return line.metresTo(first + index) * (1 - t) + line.metresTo(first + index + 1) * t;
}

/** Finds the roads that tidy fixes were taken on. Nothing when they fit none. */
export async function matchTrail(
  engine: Engine,
  fixes: Fix[],
  vehicle: Vehicle,
): Promise<MatchedTrail | undefined> {
  const trace = await engine.valhalla.trace(fixes, vehicle, 'fixes').catch(unlessUnroutable);
  if (!trace?.edges.length) return undefined;
  const { edges } = trace;
  const path = pathOfTrace(trace);

  const runs: PlacedFix[][] = [];
  const runOfEdge = edges.map((edge, index) => {
    if (edge.begin_shape_index !== edges[index - 1]?.end_shape_index) runs.push([]);
    return runs.at(-1);
  });
  trace.matched_points.forEach(({ lat, lon, edge_index: edgeIndex = -1 }, index) => {
    const [fix, edge, run] = [fixes[index], edges[edgeIndex], runOfEdge[edgeIndex]];
    if (!fix || !edge || !run) return;
    // Jitter never moves a vehicle backwards.
    const alongM = Math.max(
      metresAlong(path.line, edge, { lat, lng: lon }),
      run.at(-1)?.alongM ?? 0,
    );
    run.push({ lat: fix.lat, lng: fix.lng, atS: fix.atS, alongM });
  });
  return { path, edges, runs };
}

/** False where the matcher made up a way round the block, or the GPS jumped. */
export function isBelievable(from: PlacedFix, to: PlacedFix): boolean {
  const riddenM = to.alongM - from.alongM;
  return riddenM <= FASTEST_SPEED * (to.atS - from.atS) && riddenM <= 2 * distanceM(from, to) + 30;
}
