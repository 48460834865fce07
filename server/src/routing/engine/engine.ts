import { basename } from 'node:path';

import type { Database } from '../../database';
import { LiveTraffic } from '../../traffic/live/liveTraffic';
import { ZonePace } from '../../traffic/live/pace';
import { TrafficFile } from '../../traffic/live/trafficFile';
import { TripOutcomes } from '../../traffic/usual/outcomes';
import { UsualSpeeds } from '../../traffic/usual/speeds';
import { Zones } from '../../traffic/zones';
import { engineConfig } from '../valhallaConfig';
import { Valhalla } from './valhalla';

/** Valhalla on one graph, with this process's copy of what the database knows about traffic. */
export interface Engine {
  db: Database;
  graphVersion: string;
  valhalla: Valhalla;
  zones: Zones;
  usual: UsualSpeeds;
  outcomes: TripOutcomes;
  pace: ZonePace;
  live: LiveTraffic;
  nowMs: () => number;
  /** Reads what has changed. Gives the marks of the roads whose traffic is now notably different. */
  catchUp: () => Promise<number[]>;
}

export interface EngineSetup {
  db: Database;
  graphFolder: string;
  /** Where to make the file through which live speeds reach Valhalla. The caller removes it. */
  trafficFile: string;
  nowMs?: () => number;
}

export async function openEngine(setup: EngineSetup): Promise<Engine> {
  const { db, graphFolder, trafficFile, nowMs = Date.now } = setup;
  const file = await TrafficFile.create(trafficFile, graphFolder);
  const valhalla = new Valhalla(engineConfig(graphFolder, trafficFile));
  const zones = new Zones(db);
  const usual = new UsualSpeeds(db);
  const outcomes = new TripOutcomes(db, usual);
  const pace = new ZonePace(db);
  const live = new LiveTraffic(db, valhalla, file, (piece) =>
    usual.factorOn(piece, 'car', zones.momentAt(piece, nowMs())),
  );

  async function catchUp(): Promise<number[]> {
    await zones.catchUp();
    await usual.catchUp();
    await outcomes.catchUp();
    await pace.catchUp(nowMs());
    return live.catchUp(nowMs());
  }

  await catchUp();
  const graphVersion = basename(graphFolder);
  return { db, graphVersion, valhalla, zones, usual, outcomes, pace, live, nowMs, catchUp };
}
