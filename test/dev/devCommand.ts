import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { ROOT } from '../../dev/paths';

/** Runs `npm run dev` in a process group of its own, as a terminal does. */
export function runDev(args: string[], environment = {}) {
  const npm = spawn('npm', ['run', '--silent', 'dev', '--', ...args], {
    cwd: ROOT,
    detached: true,
    env: { ...process.env, MAP_FILE: undefined, NODE_ENV: undefined, ...environment },
  });
  let output = '';
  for (const stream of [npm.stdout, npm.stderr]) stream.on('data', (text) => (output += text));

  function signalAll(signal: NodeJS.Signals | 0) {
    try {
      return process.kill(-npm.pid, signal);
    } catch {
      return false;
    }
  }

  // Being detached, it would outlive a test run that is cut short.
  process.once('exit', () => signalAll('SIGKILL'));

  const exitCode = once(npm, 'close').then(([code]) => code);
  return {
    exitCode,
    output: () => output,
    /** Resolves once the command has printed its address. */
    address: () =>
      new Promise<string>((resolve, reject) => {
        npm.stdout.on('data', () => {
          const [, url] = /Open (http\S+)\n/.exec(output) ?? [];
          if (url) resolve(url);
        });
        void exitCode.then(() => reject(new Error(output)));
      }),
    pressCtrlC: () => signalAll('SIGINT'),
    anythingRunning: () => signalAll(0),
  };
}
