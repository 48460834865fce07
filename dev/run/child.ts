import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';

const STOP_LIMIT_MS = 6000;
// A child can hear Ctrl-C before we do.
const CTRL_C_SPREAD_MS = 500;

export interface ChildOptions {
  /** Shown before each line that it prints. */
  name: string;
  args: string[];
  cwd: string;
  env: NodeJS.ProcessEnv;
  /** Lines that are not worth showing. */
  noise?: RegExp;
}

/**
 * Runs a Node program until the result is called. It stays in our process group, so that Ctrl-C
 * also reaches all that it starts. If it ends by itself, so does everything else.
 */
export function startChild({ name, args, cwd, env, noise }: ChildOptions): () => Promise<void> {
  const child = spawn(process.execPath, args, { cwd, env, stdio: ['ignore', 'pipe', 'pipe'] });
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => {
      if (line.trim() && !noise?.test(line)) console.log(`  [${name}] ${line}`);
    });
  }
  let stopping = false;
  const ended = once(child, 'exit');
  void ended.then(async () => {
    await sleep(CTRL_C_SPREAD_MS);
    if (!stopping) throw new Error(`The ${name} process has stopped.`);
  });

  return async () => {
    stopping = true;
    child.kill();
    const limit = setTimeout(() => child.kill('SIGKILL'), STOP_LIMIT_MS);
    await ended;
    clearTimeout(limit);
  };
}
