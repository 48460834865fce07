import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

import { Command, InvalidArgumentError, Option } from 'commander';

export interface Options {
  port: number;
  mapFile?: string;
  database?: string;
  reset: boolean;
  phone: boolean;
}

function parsePort(typed: string): number {
  const port = Number(typed);
  if (Number.isInteger(port) && port >= 1024 && port <= 65_000) return port;
  throw new InvalidArgumentError('Give a number from 1024 to 65000.');
}

function parseFile(typed: string): string {
  if (!typed || existsSync(typed)) return typed && resolve(typed);
  throw new InvalidArgumentError('There is no such file.');
}

export function readOptions(): Options {
  return new Command('npm run dev --')
    .description('Runs the server, the web pages and the rider app, with a workbench around them.')
    .addOption(
      new Option('--port <number>', 'take the first free ports from this one up')
        .env('PORT')
        .default(4300)
        .argParser(parsePort),
    )
    .addOption(
      new Option('--map-file <file>', 'an OpenStreetMap extract, in place of the generated town')
        .env('MAP_FILE')
        .argParser(parseFile),
    )
    .option('--database <name>', 'the database to create or reuse')
    .option('--reset', 'start with new demo data', false)
    .option('--phone', 'also serve the app to a phone on the local network', false)
    .parse()
    .opts();
}
