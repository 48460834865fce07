import { type ChildProcess, fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { getPriority, setPriority } from 'node:os';
import { join } from 'node:path';

import { ApiError } from '../http';
import type { Logger } from '../logging';
import { processEntry } from '../paths';
import type { EngineMessage, InputOf, OutputOf, Task, TaskFailure } from './engine/tasks';
import { routingUnavailable } from './failures';

const ADDED_NICENESS = 10;
const MAX_NICENESS = 19;
/** A call that has had no answer for this long shows the process to be stuck. */
const STUCK_AFTER_MS = 45_000;

/**
 * A task is refused at once when `room` calls are already waiting, so what nobody waits for gives
 * way first. Its caller stops waiting after `patienceMs`.
 */
const LIMITS: Record<Task, { room: number; patienceMs: number }> = {
  findRoutes: { room: 64, patienceMs: 5000 },
  retimeRoute: { room: 48, patienceMs: 5000 },
  planJourney: { room: 16, patienceMs: 4000 },
  roughTimes: { room: 8, patienceMs: 4000 },
  watchFleet: { room: 32, patienceMs: 40_000 },
  learnFromRide: { room: 4, patienceMs: 40_000 },
};

export interface EngineLaunch {
  graphFolder: string;
  databaseUrl: string;
  log: Logger;
  onTraffic: (roadMarks: number[]) => void;
}

function errorOf({ statusCode, code, message }: TaskFailure): Error {
  return statusCode && code ? new ApiError(statusCode, code, message) : new Error(message);
}

/** One run of the engine's process. */
export class EngineProcess {
  /** Whether it came up before it ended. */
  readonly started: Promise<boolean>;
  readonly ended: Promise<void>;
  private readonly child: ChildProcess;
  private readonly calls = new Map<number, (error: Error | undefined, output?: unknown) => void>();
  private lastId = 0;
  private retiring = false;

  constructor({ graphFolder, databaseUrl, log, onTraffic }: EngineLaunch) {
    const trafficFile = join(graphFolder, `traffic-${randomUUID()}.tar`);
    const child = fork(processEntry('routing'), [graphFolder, trafficFile], {
      env: { ...process.env, DATABASE_URL: databaseUrl },
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    this.child = child;
    // However busy it gets, the server's own work comes first.
    if (child.pid) setPriority(child.pid, Math.min(getPriority() + ADDED_NICENESS, MAX_NICENESS));

    child.on('error', (err) => log.warn({ err }, 'cannot reach the routing engine'));
    this.ended = new Promise((resolve) => child.once('close', resolve)).then(() => {
      for (const settle of this.calls.values()) settle(routingUnavailable('restarting'));
      return rm(trafficFile, { force: true });
    });
    this.started = new Promise((resolve) => {
      child.once('close', () => resolve(false));
      child.on('message', (message: EngineMessage) => {
        if (message.type === 'ready') resolve(true);
        else if (message.type === 'traffic') onTraffic(message.roadMarks);
        else if (message.type === 'trouble') log.warn(`traffic is not current: ${message.message}`);
        else
          this.calls.get(message.id)?.(message.failure && errorOf(message.failure), message.output);
      });
    });
  }

  get pid(): number | undefined {
    return this.child.pid;
  }

  get waitingCalls(): number {
    return this.calls.size;
  }

  ask<Name extends Task>(task: Name, input: InputOf<Name>): Promise<OutputOf<Name>> {
    const { room, patienceMs } = LIMITS[task];
    if (this.calls.size >= room) return Promise.reject(routingUnavailable('busy'));
    const id = (this.lastId += 1);
    return new Promise((resolve, reject) => {
      // A call that was given up on keeps its room, because the engine is still working on it.
      const givingUp = setTimeout(() => reject(routingUnavailable('busy')), patienceMs);
      const watchdog = setTimeout(() => this.kill(), STUCK_AFTER_MS);
      this.calls.set(id, (error, output) => {
        clearTimeout(givingUp);
        clearTimeout(watchdog);
        this.calls.delete(id);
        if (error) reject(error);
        else resolve(output as OutputOf<Name>);
        if (this.retiring) this.retire();
      });
      this.child.send({ id, task, input });
    });
  }

  /** Ends the process once it has answered every call. */
  retire(): void {
    this.retiring = true;
    if (this.calls.size === 0) this.kill();
  }

  kill(): void {
    this.child.kill('SIGKILL');
  }
}
