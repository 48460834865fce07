import { existsSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import type { App } from '../http';
import { MapKeeper, type Recipe } from '../mapFile';
import { type DrivingSide, readDrivingSide } from './drivingSide';
import type { InputOf, OutputOf, Task } from './engine/tasks';
import { EngineProcess } from './engineProcess';
import { noMap, routingUnavailable } from './failures';
import { graphRecipe, graphShelf } from './graph';

const SIDE_CHECK_MS = 2000;
const FIRST_RESTART_MS = 100;
const SLOWEST_RESTART_MS = 10_000;
const READY_POLL_MS = 25;

export type RoutingStatus = 'no_map' | 'broken_map' | 'building' | 'up' | 'down';

/** Keeps an engine running on the current graph of the map file. */
export class EngineSupervisor {
  private readonly keeper: MapKeeper | undefined;
  private readonly processes = new Set<EngineProcess>();
  private serving: EngineProcess | undefined;
  private newest: EngineProcess | undefined;
  private side: DrivingSide | undefined;
  private sideCheck: NodeJS.Timeout | undefined;
  private restartMs = FIRST_RESTART_MS;
  private stopped = false;

  constructor(
    private readonly app: App,
    private readonly onTraffic: (roadMarks: number[]) => void,
  ) {
    const { MAP_FILE, DATA_DIR } = app.settings;
    if (!MAP_FILE) return;
    const shelf = graphShelf(MAP_FILE, DATA_DIR);
    const recipe = async (): Promise<Recipe> =>
      graphRecipe(MAP_FILE, (this.side ??= await readDrivingSide(app.db)), (percent) =>
        app.log.info({ percent }, 'building the routing graph'),
      );
    const adopt = (version: string): Promise<void> => this.launch(shelf.folderOf(version));
    this.keeper = new MapKeeper(shelf, { recipe, adopt }, app.log);
  }

  start(): void {
    if (!this.keeper) return;
    this.keeper.start();
    this.sideCheck = setInterval(() => void this.followZones(), SIDE_CHECK_MS).unref();
  }

  async stop(): Promise<void> {
    this.stopped = true;
    clearInterval(this.sideCheck);
    const running = [...this.processes];
    for (const engine of running) engine.kill();
    await Promise.all([this.keeper?.stop(), ...running.map((engine) => engine.ended)]);
  }

  get waitingCalls(): number {
    return this.serving?.waitingCalls ?? 0;
  }

  status(): RoutingStatus {
    if (!this.keeper) return 'no_map';
    if (this.serving) return 'up';
    if (this.keeper.building) return 'building';
    return this.keeper.failure && !this.keeper.version ? 'broken_map' : 'down';
  }

  /** Resolves once routing is up, and rejects with the cause when it will not come up. */
  async ready(): Promise<void> {
    for (; this.status() !== 'up'; await sleep(READY_POLL_MS)) {
      if (!this.keeper) throw new Error('MAP_FILE is not set.');
      if (this.status() === 'broken_map') throw this.keeper.failure;
      if (this.stopped) throw new Error('The server has stopped.');
    }
  }

  async ask<Name extends Task>(task: Name, input: InputOf<Name>): Promise<OutputOf<Name>> {
    if (this.serving) return this.serving.ask(task, input);
    if (this.status() === 'building') throw routingUnavailable('starting');
    throw this.status() === 'down' ? routingUnavailable('restarting') : noMap();
  }

  /** The first zone is often added after the server has started. */
  private async followZones(): Promise<void> {
    const side = await readDrivingSide(this.app.db).catch(() => this.side);
    if (side === this.side || this.stopped) return;
    this.side = side;
    this.keeper?.refresh();
  }

  private async launch(graphFolder: string): Promise<void> {
    if (this.stopped) return;
    const { log, settings } = this.app;
    const databaseUrl = settings.DATABASE_URL;
    const engine = new EngineProcess({ graphFolder, databaseUrl, log, onTraffic: this.onTraffic });
    this.processes.add((this.newest = engine));
    void engine.ended.then(() => this.replace(engine, graphFolder));

    const started = await engine.started;
    if (engine !== this.newest) return engine.kill();
    const before = this.serving;
    this.serving = started ? engine : undefined;
    if (started) {
      this.restartMs = FIRST_RESTART_MS;
      log.info({ enginePid: engine.pid }, 'routing is ready');
    }
    before?.retire();
    await before?.ended;
  }

  private async replace(engine: EngineProcess, graphFolder: string): Promise<void> {
    this.processes.delete(engine);
    if (engine === this.serving) this.serving = undefined;
    if (engine !== this.newest || this.stopped) return;
    this.app.log.error('the routing engine ended, and will be started again');
    // DATA_DIR may be emptied at any time.
    if (!existsSync(graphFolder) && !this.keeper?.building) this.keeper?.refresh();
    await sleep(this.restartMs, undefined, { ref: false });
    this.restartMs = Math.min(this.restartMs * 2, SLOWEST_RESTART_MS);
    if (engine === this.newest) await this.launch(graphFolder);
  }
}
