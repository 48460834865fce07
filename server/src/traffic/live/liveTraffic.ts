import { SECOND_MS, type Spot, type Vehicle } from '@pannier/domain';

import type { Sql } from '../../database';
import { KMH, type Piece } from '../../routing/engine/path';
import type { LocatedEdge } from '../../routing/engine/replies';
import type { Valhalla } from '../../routing/engine/valhalla';
import { changeFeed } from '../changeFeed';
import { angleBetween, roadMarks } from '../grid';
import { LiveRoad } from './liveRoad';
import { type Report, REPORT_COLUMNS, type RoadSpot } from './reports';
import { RoadIndex } from './roadIndex';
import type { TrafficFile } from './trafficFile';

const ROAD_WITHIN_M = 60;
const FADE_EVERY_MS = 3 * SECOND_MS;
/** Riders hear of a jam that comes or goes, or whose delay has changed by this factor. */
const NOTABLE_CHANGE = 1.5;

/** The edges that a spot means. Only a closure can mean a cycle path. */
export async function edgesAt(
  valhalla: Valhalla,
  spot: RoadSpot,
  isClosure: boolean,
): Promise<LocatedEdge[]> {
  const { heading } = spot;
  const vehicles: Vehicle[] = isClosure ? ['car', 'bike'] : ['car'];
  const found = await Promise.all(
    vehicles.map((each) => valhalla.locate(spot, each, ROAD_WITHIN_M)),
  );
  const edges = new Map(found.flat().map((edge) => [edge.edge_id.value, edge]));
  const nearestM = Math.min(...Array.from(edges.values(), (edge) => edge.distance));
  return [...edges.values()].filter(
    (edge) =>
      edge.distance <= Math.min(nearestM, ROAD_WITHIN_M) &&
      (heading === null || angleBetween(heading, edge.heading) < 90),
  );
}

/** One engine's copy of the reports in force, laid onto its own graph. */
export class LiveTraffic {
  private readonly readChanges: () => Promise<Report[]>;
  private readonly unplaced = new Map<string, Report>();
  private readonly roads = new Map<number, LiveRoad>();
  private readonly roadsByReport = new Map<string, LiveRoad[]>();
  private readonly closed = new Set<LiveRoad>();
  private readonly lastTold = new WeakMap<LiveRoad, Pick<LiveRoad, 'operatorKmh' | 'slowdown'>>();
  private readonly index = new RoadIndex();
  private fadedAtMs = 0;

  constructor(
    sql: Sql,
    private readonly valhalla: Valhalla,
    private readonly file: TrafficFile,
    private readonly usualFactor: (piece: Piece) => number,
  ) {
    this.readChanges = changeFeed(sql, 'traffic_reports', REPORT_COLUMNS);
  }

  roadUnder(spot: Spot): LiveRoad | undefined {
    return this.index.roadUnder(spot);
  }

  closures(): LiveRoad[] {
    return [...this.closed];
  }

  /** Gives the marks of the roads that riders should now hear about. */
  async catchUp(nowMs: number): Promise<number[]> {
    for (const report of await this.readChanges()) this.unplaced.set(report.id, report);
    const touched = new Set<LiveRoad>();
    for (const report of this.unplaced.values()) {
      this.unplaced.delete(report.id);
      for (const road of await this.roadsOf(report, nowMs)) {
        road.reports.set(report.id, report);
        touched.add(road);
      }
    }

    const fading = nowMs - this.fadedAtMs >= FADE_EVERY_MS;
    if (fading) this.fadedAtMs = nowMs;
    return [...(fading ? this.roads.values() : touched)].flatMap((road) => {
      this.update(road, nowMs);
      return this.isNews(road) ? roadMarks(road.line) : [];
    });
  }

  private async roadsOf(report: Report, nowMs: number): Promise<LiveRoad[]> {
    const known = this.roadsByReport.get(report.id);
    if (known || Date.parse(report.expiresAt) <= nowMs) return known ?? [];
    const roads = (await edgesAt(this.valhalla, report, report.speedKmh === 0)).map((edge) => {
      const road = this.roads.get(edge.edge_id.value) ?? new LiveRoad(edge);
      this.roads.set(road.edgeId, road);
      this.index.add(road);
      return road;
    });
    if (roads.length > 0) this.roadsByReport.set(report.id, roads);
    return roads;
  }

  private update(road: LiveRoad, nowMs: number): void {
    const [speedBefore, reportsBefore] = [engineSpeed(road), [...road.reports.keys()]];
    road.assess(nowMs, this.usualFactor(road.middle) / road.mapSpeed);
    if (engineSpeed(road) !== speedBefore) this.file.setSpeed(road.edgeId, engineSpeed(road));

    if (road.closed) this.closed.add(road);
    else this.closed.delete(road);
    for (const id of reportsBefore) if (!road.reports.has(id)) this.roadsByReport.delete(id);
    if (road.reports.size === 0) {
      this.roads.delete(road.edgeId);
      this.index.remove(road);
    }
  }

  /** A road that is slow every day is no news, and each message costs its riders mobile data. */
  private isNews(road: LiveRoad): boolean {
    const told = this.lastTold.get(road) ?? { operatorKmh: undefined, slowdown: 1 };
    const change = Math.max(road.slowdown / told.slowdown, told.slowdown / road.slowdown);
    const hasCleared = road.slowdown === 1 && told.slowdown !== 1;
    if (road.operatorKmh === told.operatorKmh && change < NOTABLE_CHANGE && !hasCleared)
      return false;
    this.lastTold.set(road, { operatorKmh: road.operatorKmh, slowdown: road.slowdown });
    return true;
  }
}

/**
 * Valhalla knows other roads only by the map's hopeful speeds. Fed a true speed, it would shun
 * every road that riders use, so it is fed the map's speed, slowed as much as the road is.
 */
function engineSpeed({ closed, mapSpeed, slowdown }: LiveRoad): number | undefined {
  if (closed) return 0;
  return slowdown === 1 ? undefined : Math.ceil(mapSpeed / KMH / slowdown);
}
