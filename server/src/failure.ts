import { isPassingFault } from './database';

// A refused role or password, or a database that does not exist.
const WRONG_ADDRESS_SQL_STATES = /^(28|3D)/;
const UNDEFINED_TABLE = '42P01';

export function causeOf(error: NodeJS.ErrnoException): string {
  if (error.code === UNDEFINED_TABLE) return 'The database is not migrated: run "admin migrate".';
  const unreachable = isPassingFault(error) || WRONG_ADDRESS_SQL_STATES.test(error.code ?? '');
  if (!unreachable) return error.message;
  return `DATABASE_URL: cannot use PostgreSQL (${error.message || error.code})`;
}

/** Ends a command with the cause of its failure in words, and no stack trace. */
export function exitWithCause(error: NodeJS.ErrnoException): never {
  console.error(causeOf(error));
  process.exit(1);
}
