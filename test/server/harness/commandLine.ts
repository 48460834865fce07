import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

/** Runs a program to its end, with no settings but the given ones. */
export async function runProgram(
  command: string,
  args: string[],
  { env = {}, input = '', cwd = '.' } = {},
) {
  const { PATH, HOME } = process.env;
  const child = spawn(command, args, { cwd, env: { PATH, HOME, ...env } });
  child.stdin.end(input || undefined);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { exitCode, stdout, stderr, lastLine: stdout.trimEnd().split('\n').at(-1) };
}

/** The operator's command line. Quotes keep words together, as in a shell. */
export function runAdmin(env: Record<string, string>, line: string, input = '') {
  const words = [...line.matchAll(/"([^"]*)"|\S+/g)].map(([word, quoted]) => quoted ?? word);
  const entry = ['--import', 'tsx', 'server/src/admin/main.ts'];
  return runProgram(process.execPath, [...entry, ...words], { env, input });
}
