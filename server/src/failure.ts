import { isPassingFault } from './database';

// A refused role or password, or a database that does not exist.
const WRONG_ADDRESS_SQL_STATES = /^(28|3D)/;

/** Ends a command with the cause of its failure in words, and no stack trace. */
export function exitWithCause(error: NodeJS.ErrnoException): never {
  const unreachable = isPassingFault(error) || WRONG_ADDRESS_SQL_STATES.test(error.code ?? '');
  const cause = error.message || error.code;
  console.error(unreachable ? `DATABASE_URL: cannot use PostgreSQL (${cause})` : cause);
  process.exit(1);
}
