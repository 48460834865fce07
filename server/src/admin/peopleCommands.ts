import { text } from 'node:stream/consumers';

import { countOf, newPasswordSchema } from '@pannier/domain';
import type { Command } from 'commander';

import {
  disableAccount,
  enableAccount,
  issuePasswordCode,
  PASSWORD_CODE_LIFE_DAYS,
  unlockAccount,
} from '../auth';
import type { Sql } from '../database';
import { print, withDatabase, withTransaction } from './context';
import { addFieldOptions, readFields, type TypedValues } from './fields';
import { importPeople } from './importPeople';
import {
  byIdentifier,
  checkUnclaimed,
  findPerson,
  identifiersOf,
  type Person,
  type PersonDetails,
  type Roster,
} from './roster';
import { readSheet } from './sheet';
import { formatTable } from './table';

const CODE_TERMS = `works once, within ${PASSWORD_CODE_LIFE_DAYS} days`;

async function readPassword(): Promise<string> {
  const password = newPasswordSchema.safeParse((await text(process.stdin)).replace(/\r?\n$/, ''));
  if (password.success) return password.data;
  throw new Error(`password: ${password.error.issues[0]?.message}`);
}

async function add(
  roster: Roster<PersonDetails>,
  { passwordStdin, ...options }: TypedValues,
): Promise<void> {
  const password = passwordStdin ? await readPassword() : undefined;
  const { id, passwordCode } = await withTransaction(async (tx) => {
    const details = readFields(await roster.schema(tx), options);
    checkUnclaimed(byIdentifier(await roster.list(tx)), details);
    return roster.add(tx, details, password);
  });
  if (passwordCode) print(`Password code (${CODE_TERMS}): ${passwordCode}`);
  print(id);
}

async function importFile(roster: Roster<PersonDetails>, file: string): Promise<void> {
  const { rows, ignoredHeadings } = await readSheet(file, roster.fields);
  const { added, known } = await withTransaction((tx) => importPeople(tx, roster, rows));
  if (added.length > 0) {
    const codes = added.map((person) => ({
      name: person.name,
      'signs in with': identifiersOf(person).join(' or '),
      'password code': person.passwordCode,
    }));
    print(`${formatTable(codes)}\nEach code ${CODE_TERMS}.`);
  }
  if (ignoredHeadings.length > 0) print(`Columns not used: ${JSON.stringify(ignoredHeadings)}.`);
  for (const { row, differences } of known) {
    if (differences.length === 0) continue;
    const command = `admin ${roster.role} update`;
    print(`Row ${row}: the account keeps its own ${differences.join(', ')}. See "${command}".`);
  }
  print(`Added ${countOf(added.length, roster.role)}; ${known.length} already had an account.`);
}

/** Gives the line to print once it has committed. */
type Change = (tx: Sql, person: Person, options: TypedValues) => Promise<string>;

export function addPeopleCommands(program: Command, roster: Roster<PersonDetails>): void {
  const people = program.command(roster.role).description(`manage ${roster.role}s' accounts`);

  addFieldOptions(people.command('add'), roster.fields, true)
    .description('add an account and print its id')
    .option('--password-stdin', 'read a password from standard input, and issue no password code')
    .action((options: TypedValues) => add(roster, options));

  people
    .command('import <file>')
    .description('add everybody in a CSV file who has no account; nobody if any row is bad')
    .action((file: string) => importFile(roster, file));

  people
    .command('list')
    .description('list the accounts')
    .action(async () => print(formatTable(await withDatabase(roster.list)) || 'Nobody yet.'));

  const changeCommand = (name: string, description: string, change: Change): Command =>
    people
      .command(name)
      .description(description)
      .argument('<who>', 'id, phone number or e-mail address')
      .action(async (who: string, options: TypedValues) => {
        const report = await withTransaction(async (tx) => {
          const person = await findPerson(tx, await roster.list(tx), who);
          if (person.signIn === 'deleted')
            throw new Error(`${person.name} has deleted their account.`);
          return change(tx, person, options);
        });
        print(report);
      });

  const update = changeCommand(
    'update',
    'change the given details; an empty value removes an optional one',
    async (tx, person, options) => {
      const details = readFields(await roster.schema(tx), { ...person, ...options });
      checkUnclaimed(byIdentifier(await roster.list(tx)), details, person.id);
      await roster.update(tx, person.id, details);
      return `Updated ${details.name}.`;
    },
  );
  addFieldOptions(update, roster.fields, false);

  changeCommand('disable', 'sign out, and refuse sign-in', async (tx, { id, name, status }) => {
    await disableAccount(tx, id);
    const orders = status === 'busy' ? ' They hold an order: settle it in the console.' : '';
    return `${name} is signed out and cannot sign in.${orders}`;
  });
  changeCommand('enable', 'allow sign-in again', async (tx, { id, name }) => {
    await enableAccount(tx, id);
    return `${name} can sign in again.`;
  });
  changeCommand('unlock', 'lift the lock after wrong codes', async (tx, { id, name }) => {
    await unlockAccount(tx, id);
    return `${name} is no longer locked out.`;
  });
  changeCommand(
    'password-code',
    'issue a code for setting a first or forgotten password',
    async (tx, { id, name }) =>
      `Password code for ${name} (${CODE_TERMS}):\n${await issuePasswordCode(tx, id)}`,
  );
}
