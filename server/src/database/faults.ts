import pg from 'pg';

// Connection faults, deadlocks, exhausted resources, timeouts, shutdowns and a read-only standby.
const PASSING_SQL_STATES = /^(08|40|53|57|25006|25P03|55P03)/;
const NETWORK_CODES = /^E(CONN|PIPE|TIMEDOUT|HOST|NET|NOTFOUND|AI_AGAIN)/;
// pg gives these no code.
const LOST_CONNECTION = /^Connection terminated|timeout exceeded|read timeout|not queryable/;

export function isLostLink(error: NodeJS.ErrnoException): boolean {
  return NETWORK_CODES.test(error.code ?? '') || LOST_CONNECTION.test(error.message);
}

/** Another server's migration has changed the columns of a statement that this one had prepared. */
export function isOutdatedStatement(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.routine === 'RevalidateCachedQuery';
}

/** Whether the database could not be reached or was too busy, so that a retry may succeed. */
export function isPassingFault(error: Error): boolean {
  if (isOutdatedStatement(error)) return true;
  if (error instanceof pg.DatabaseError) return PASSING_SQL_STATES.test(error.code ?? '');
  return isLostLink(error);
}
