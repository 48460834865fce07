import type { Role } from '@pannier/domain';
import type * as z from 'zod';

import { identifierReadings, type NewAccount } from '../auth';
import type { Sql } from '../database';
import type { TypedValues } from './fields';

export interface PersonDetails {
  name: string;
  phone?: string | undefined;
  email?: string | undefined;
}

/** Someone with an account, their details spelled as they are typed. */
export type Person = TypedValues & { id: string; name: string; signIn: string };

/** What differs between managing riders and managing agents. */
export interface Roster<Details extends PersonDetails> {
  role: Role;
  fields: z.ZodObject;
  /** `fields` with the checks that need the database. */
  schema(sql: Sql): Promise<z.ZodType<Details>>;
  list(sql: Sql): Promise<Person[]>;
  add(tx: Sql, details: Details, password?: string): Promise<NewAccount>;
  update(tx: Sql, id: string, details: Details): Promise<void>;
}

/** How an account's sign-in stands, for a statement that has joined `accounts`. */
export const SIGN_IN_STATE = `
  CASE WHEN disabled_at IS NOT NULL THEN 'disabled'
       WHEN locked_until > now() THEN 'locked'
       WHEN password_hash IS NULL THEN 'no password yet'
       ELSE 'ready' END`;

/** The phone number and e-mail address that sign this person in. */
export function identifiersOf({ phone, email }: PersonDetails | Person): string[] {
  return [phone, email].flatMap((identifier) => identifier ?? []);
}

export function byIdentifier(people: Person[]): Map<string, Person> {
  return new Map(people.flatMap((person) => identifiersOf(person).map((key) => [key, person])));
}

/** Refuses details whose phone or e-mail belongs to anybody but `ownId`. */
export function checkUnclaimed(
  holders: Map<string, Person>,
  details: PersonDetails,
  ownId?: string,
): void {
  for (const identifier of identifiersOf(details)) {
    const holder = holders.get(identifier);
    if (holder && holder.id !== ownId) {
      throw new Error(`${identifier} already belongs to ${holder.name}`);
    }
  }
}

/** Finds someone by id, e-mail address or phone number, however it is typed. */
export async function findPerson(sql: Sql, people: Person[], typed: string): Promise<Person> {
  const wanted = [typed.trim(), ...(await identifierReadings(sql, typed.trim()))];
  const [found, another] = people.filter((person) =>
    [person.id, ...identifiersOf(person)].some((key) => wanted.includes(key)),
  );
  if (!found) throw new Error(`Nobody has the id, phone number or e-mail address ${typed}.`);
  if (another) throw new Error(`${typed} fits two people: add the country code.`);
  return found;
}
