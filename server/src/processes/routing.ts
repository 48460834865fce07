import { rmSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import { openDatabase } from '../database';
import { exitWithCause } from '../failure';
import { type Engine, openEngine } from '../routing/engine/engine';
import {
  type EngineMessage,
  type TaskFailure,
  type TaskRequest,
  TASKS,
} from '../routing/engine/tasks';

const CATCH_UP_MS = 500;
const POOL_SIZE = 2;

const [graphFolder = '', trafficFile = ''] = process.argv.slice(2);
const send = (message: EngineMessage): unknown => process.connected && process.send?.(message);

async function perform(engine: Engine, { id, task, input }: TaskRequest): Promise<void> {
  try {
    send({ type: 'done', id, output: await TASKS[task](engine, input as never) });
  } catch (error) {
    const { message, statusCode, code } = error as TaskFailure;
    send({ type: 'done', id, failure: { message, statusCode, code } });
  }
}

async function followTraffic(engine: Engine): Promise<never> {
  for (let inStep = true; ; await sleep(CATCH_UP_MS)) {
    try {
      const roadMarks = await engine.catchUp();
      if (roadMarks.length > 0) send({ type: 'traffic', roadMarks });
      inStep = true;
    } catch (error) {
      if (inStep) send({ type: 'trouble', message: (error as Error).message });
      inStep = false;
    }
  }
}

// Ctrl-C reaches this process too, but the server ends it once its requests are answered.
process.on('SIGINT', () => undefined);

// The server is gone, and cannot tidy up.
process.on('disconnect', () => {
  rmSync(trafficFile, { force: true });
  process.kill(process.pid, 'SIGKILL');
});

const db = openDatabase(process.env.DATABASE_URL ?? '', POOL_SIZE);
const engine = await openEngine({ db, graphFolder, trafficFile }).catch(exitWithCause);
process.on('message', (request: TaskRequest) => void perform(engine, request));
send({ type: 'ready' });
if (process.connected) await followTraffic(engine);
