import { setTimeout as sleep } from 'node:timers/promises';

// While statements fail slowly, calls would otherwise pile up without end.
const LONGEST_WAIT_BEHIND_FAILURES_MS = 5000;
const WORTH_A_STATEMENT = 32;

export interface BatchOptions {
  maxSize?: number;
  /** How long a few calls that follow a batch may wait for more. */
  gatherMs?: () => number;
}

/** For work that nobody is waiting on. */
export const UNHURRIED: BatchOptions = { gatherMs: () => 50 };

class Batch<Input, Output> {
  readonly inputs: Input[] = [];
  lastJoinedMs = 0;
  resolve!: (output: Output) => void;
  reject!: (error: unknown) => void;
  readonly output = new Promise<Output>((...settlers) => ([this.resolve, this.reject] = settlers));
}

/**
 * Turns calls that arrive together into one statement. One batch runs at a time, so a lone call
 * waits for nothing and batches grow with the load. Every caller in a batch gets its result.
 */
export function batched<Input, Output>(
  runBatch: (inputs: Input[]) => Promise<Output>,
  { maxSize = 1000, gatherMs }: BatchOptions = {},
): (input: Input) => Promise<Output> {
  const waiting: Batch<Input, Output>[] = [];
  let running = false;

  async function drain(): Promise<void> {
    for (let batch = waiting.shift(); batch; batch = waiting.shift()) {
      try {
        batch.resolve(await runBatch(batch.inputs));
      } catch (error) {
        batch.reject(error);
        const oldestMs = Date.now() - LONGEST_WAIT_BEHIND_FAILURES_MS;
        while (waiting[0] && waiting[0].lastJoinedMs < oldestMs) waiting.shift()?.reject(error);
      }
      const restMs = (waiting[0]?.inputs.length ?? 0) < WORTH_A_STATEMENT && gatherMs?.();
      if (restMs) await sleep(restMs);
    }
    running = false;
  }

  return (input) => {
    let batch = waiting.at(-1);
    if (!batch || batch.inputs.length === maxSize) waiting.push((batch = new Batch()));
    batch.inputs.push(input);
    batch.lastJoinedMs = Date.now();
    if (!running) setImmediate(drain);
    running = true;
    return batch.output;
  };
}

/** Finds one row by its `key`, in a statement shared with the look-ups that arrive with it. */
export function batchedLookup<Key extends string, Row extends Record<Key, string>>(
  key: Key,
  readRows: (keys: string[]) => Promise<Row[]>,
  options?: BatchOptions,
): (wanted: string) => Promise<Row | undefined> {
  const read = batched(async (keys: string[]) => {
    const rows = await readRows([...new Set(keys)]);
    return new Map<string, Row>(rows.map((row) => [row[key], row]));
  }, options);
  return (wanted) => read(wanted).then((rows) => rows.get(wanted));
}
