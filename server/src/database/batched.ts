// While statements fail slowly, calls would otherwise pile up without end.
const LONGEST_WAIT_BEHIND_FAILURES_MS = 5000;

interface Waiting<Input, Output> {
  input: Input;
  sinceMs: number;
  resolve: (output: Output) => void;
  reject: (error: unknown) => void;
}

/**
 * Turns calls that arrive together into one statement. One batch runs at a time, so a lone call
 * waits for nothing and batches grow with the load. Every caller in a batch gets its result.
 */
export function batched<Input, Output>(
  runBatch: (inputs: Input[]) => Promise<Output>,
  maxSize = 1000,
): (input: Input) => Promise<Output> {
  const waiting: Waiting<Input, Output>[] = [];
  let running = false;

  async function drain(): Promise<void> {
    while (waiting.length > 0) {
      const batch = waiting.splice(0, maxSize);
      try {
        const output = await runBatch(batch.map((call) => call.input));
        for (const call of batch) call.resolve(output);
      } catch (error) {
        const oldestMs = Date.now() - LONGEST_WAIT_BEHIND_FAILURES_MS;
        const late = waiting.splice(
          0,
          waiting.findLastIndex((call) => call.sinceMs < oldestMs) + 1,
        );
        for (const call of [...batch, ...late]) call.reject(error);
      }
    }
    running = false;
  }

  return (input) =>
    new Promise((resolve, reject) => {
      waiting.push({ input, sinceMs: Date.now(), resolve, reject });
      if (running) return;
      running = true;
      setImmediate(drain);
    });
}

/** Finds one row by its `key`, in a statement shared with the look-ups that arrive with it. */
export function batchedLookup<Key extends string, Row extends Record<Key, string>>(
  key: Key,
  readRows: (keys: string[]) => Promise<Row[]>,
): (wanted: string) => Promise<Row | undefined> {
  const read = batched(async (keys: string[]) => {
    const rows = await readRows([...new Set(keys)]);
    return new Map<string, Row>(rows.map((row) => [row[key], row]));
  });
  return (wanted) => read(wanted).then((rows) => rows.get(wanted));
}
