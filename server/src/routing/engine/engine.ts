import { basename } from 'node:path';

import type { Database } from '../../database';
import { LiveTraffic } from '../../traffic/live/liveTraffic';
import { TrafficFile } from '../../traffic/live/trafficFile';
import { ZoneClocks } from '../../traffic/usual/clocks';
import { TripOutcomes } from '../../traffic/usual/outcomes';
import { UsualSpeeds } from '../../traffic/usual/speeds';
import { engineConfig } from '../valhallaConfig';
import { Valhalla } from './valhalla';

/** Valhalla on one graph, with this process's copy of what the database knows about traffic. */
export interface Engine {
  db: Database;
  graphVersion: string;
  valhalla: Valhalla;
  clocks: ZoneClocks;
  usual: UsualSpeeds;
  outcomes: TripOutcomes;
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
  const clocks = new ZoneClocks(db);
  const usual = new UsualSpeeds(db);
  const outcomes = new TripOutcomes(db);
  const live = new LiveTraffic(db, valhalla, file, (piece) =>
    usual.secondsOn(piece, 'car', clocks.momentAt(piece, nowMs())),
  );

  async function catchUp(): Promise<number[]> {
    await clocks.catchUp();
    await usual.catchUp();
    await outcomes.catchUp();
    return live.catchUp(nowMs());
  }

  await catchUp();
  const graphVersion = basename(graphFolder);
  return { db, graphVersion, valhalla, clocks, usual, outcomes, live, nowMs, catchUp };
}
