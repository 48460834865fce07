import { countOf } from '@pannier/domain';
import { Command } from 'commander';

import { migrate } from '../database';
import { exitWithCause } from '../failure';
import { eraseCustomer } from '../privacy/customers';
import { readStorageSettings } from '../settings';
import { addTrafficCommands } from '../traffic/commands';
import { agentRoster } from './agents';
import { checkSetUp } from './check';
import { print, withTransaction } from './context';
import { grantDispatcher } from './dispatcherRole';
import { addPeopleCommands } from './peopleCommands';
import { riderRoster } from './riders';
import { addZoneCommands } from './zoneCommands';

const program = new Command('admin').description(
  "Runs Pannier's operator tasks, with the same settings as the server.",
);

program
  .command('migrate')
  .description('bring the database up to date')
  .action(async () => {
    const applied = await migrate(readStorageSettings(process.env).DATABASE_URL);
    print(`Applied ${countOf(applied.length, 'migration')}. The database is up to date.`);
  });

program
  .command('check')
  .description('try the database, map, mail and gateways, and say what is wrong')
  .action(async () => {
    if (!(await checkSetUp())) process.exitCode = 1;
  });

addZoneCommands(program);
addPeopleCommands(program, riderRoster);
addPeopleCommands(program, agentRoster);
addTrafficCommands(program);

program
  .command('dispatcher')
  .description("set up the platform's database role")
  .command('grant <role>')
  .description('give an existing PostgreSQL role only what the dispatcher needs')
  .action(async (role: string) => {
    await withTransaction((tx) => grantDispatcher(tx, role));
    print(`${role} can now dispatch orders, and add tips and bonuses.`);
  });

program
  .command('customer')
  .description("answer a customer's privacy request")
  .command('erase <customer-id>')
  .description("erase a customer's details from all their orders")
  .action(async (customerId: string) => {
    const orders = await withTransaction((tx) => eraseCustomer(tx, customerId));
    print(`Erased the customer's details from ${countOf(orders, 'order')}.`);
  });

await program.parseAsync().catch(exitWithCause);
