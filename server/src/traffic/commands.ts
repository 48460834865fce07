import type { Command } from 'commander';

import { addReportCommands } from './live/commands';
import { addLearnCommand } from './usual/commands';

export function addTrafficCommands(program: Command): void {
  const traffic = program
    .command('traffic')
    .description('report jams and closures, and learn usual speeds from past trips');
  addReportCommands(traffic);
  addLearnCommand(traffic);
}
