import { isLostLink } from './faults';
import type { Connection } from './pool';
import { type Send, type Sql, sqlOver } from './sql';

/** pg can always send these, so a queued statement can fail only where PostgreSQL knows of it. */
type PlainValue = string | number | boolean | null | undefined;

/** Statements that are started together share one round trip. */
export interface Transaction extends Sql {
  /** Sends a write without waiting for it. If it fails, so does everything after it. */
  queue(text: string, values: PlainValue[]): void;
}

export async function runTransaction<T>(
  connection: Connection,
  work: (tx: Transaction) => Promise<T>,
): Promise<T> {
  const heardLater = (): void => undefined;
  let earlier: Promise<unknown> = Promise.resolve();
  let isOpen = true;
  let isBroken = false;

  // Each statement reports the first failure, since those after it say only that there was one.
  const send: Send = (text, values) => {
    if (!isOpen) throw new Error(`The transaction has ended before: ${text}`);
    const sent = connection.send(text, values);
    const inTurn = earlier.then(() => sent);
    sent.catch(heardLater);
    inTurn.catch(heardLater);
    return (earlier = inTurn);
  };

  try {
    // Were this to fail unawaited, the statement behind it would commit by itself.
    await send('BEGIN');
    const result = await work({ ...sqlOver(send), queue: send });
    const committed = send('COMMIT');
    isOpen = false;
    await committed;
    return result;
  } catch (error) {
    isOpen = false;
    if (isLostLink(error as Error)) isBroken = true;
    else await connection.send('ROLLBACK').catch(() => (isBroken = true));
    throw error;
  } finally {
    connection.release(isBroken);
  }
}
