import { decodeLine, distanceM, type Point, RouteLine, type TrafficLevel } from '@pannier/domain';

import { KMH, type Piece } from '../../routing/engine/path';
import type { LocatedEdge } from '../../routing/engine/replies';
import type { Report } from './reports';

// Shares of the map's speed, which is that of an empty road.
const SLOW_BELOW = 0.5;
const HEAVY_BELOW = 0.25;
/** The usual speed counts for as much as this many fresh sightings. */
const USUAL_SPEED_EVIDENCE = 1;

/** One direction of one stretch of road, with the reports in force on it. */
export class LiveRoad {
  readonly edgeId: number;
  readonly line: RouteLine;
  readonly mapSpeed: number;
  readonly middle: Piece;
  readonly reports = new Map<string, Report>();
  level: TrafficLevel | undefined;
  /** The speed that an operator has set, if any. */
  operatorKmh: number | undefined;
  /** How many times its usual time it now takes. */
  slowdown = 1;
  private speed = 0;
  /** How far the fleet's speed is believed over the usual one. */
  private trust = 0;

  constructor({ edge_id, edge_info, edge }: LocatedEdge) {
    const points = decodeLine(edge_info.shape);
    this.edgeId = edge_id.value;
    this.line = new RouteLine(edge.forward ? points : points.reverse());
    this.mapSpeed = edge.speeds.default * KMH;
    this.middle = { ...this.line.at(this.line.lengthM / 2), lengthM: 1, speed: this.mapSpeed };
  }

  get closed(): boolean {
    return this.operatorKmh === 0;
  }

  metresFrom(point: Point): number {
    return Math.min(...this.line.spotsNear(point).map((spot) => distanceM(spot, point)));
  }

  secondsOver(metres: number, usualS: number): number {
    if (this.speed === 0) return usualS;
    const liveS = metres / this.speed;
    if (this.operatorKmh) return liveS;
    // Sightings leave out time spent standing, so they cannot show a road to be quicker than usual.
    return usualS + this.trust * Math.max(0, liveS - usualS);
  }

  /** Drops expired reports and fades the rest. `usualPace` is in seconds a metre. */
  assess(nowMs: number, usualPace: number): void {
    let deciding: Report | undefined;
    for (const report of this.reports.values()) {
      if (Date.parse(report.expiresAt) <= nowMs) this.reports.delete(report.id);
      else if (!deciding || outranks(report, deciding)) deciding = report;
    }
    this.operatorKmh = deciding?.evidence === null ? deciding.speedKmh : undefined;
    this.speed = (deciding?.speedKmh ?? 0) * KMH;
    this.trust = deciding ? trustIn(deciding, nowMs) : 0;
    const pace = this.secondsOver(1, usualPace);
    this.slowdown = pace / usualPace;
    const shown = this.closed ? 0 : Math.max(this.speed, 1 / pace);
    this.level = deciding && levelOf(shown / this.mapSpeed);
  }
}

/** An operator outranks the fleet, a closure a speed, and then the newer the older. */
function outranks(report: Report, other: Report): boolean {
  const rankOf = ({ evidence, speedKmh }: Report): number =>
    Number(evidence === null) + Number(speedKmh === 0);
  const lead = rankOf(report) - rankOf(other);
  return lead === 0 ? report.reportedAt > other.reportedAt : lead > 0;
}

function trustIn({ evidence, reportedAt, expiresAt }: Report, nowMs: number): number {
  if (evidence === null) return 1;
  const endMs = Date.parse(expiresAt);
  const left = evidence * Math.min(1, (endMs - nowMs) / (endMs - Date.parse(reportedAt)));
  return left / (left + USUAL_SPEED_EVIDENCE);
}

function levelOf(shareOfMapSpeed: number): TrafficLevel {
  if (shareOfMapSpeed < HEAVY_BELOW) return 'heavy';
  return shareOfMapSpeed < SLOW_BELOW ? 'slow' : 'free';
}
