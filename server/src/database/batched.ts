import { setTimeout as sleep } from 'node:timers/promises';

interface Waiting<Input, Output> {
  input: Input;
  resolve: (output: Output) => void;
  reject: (error: unknown) => void;
}

/**
 * Turns calls that arrive together into one statement. One batch runs at a time, so a lone call
 * waits for nothing and batches grow with the load. Every caller in a batch gets its result.
 * After a batch that was not full, the next one gathers for `restMs`.
 */
export function batched<Input, Output>(
  runBatch: (inputs: Input[]) => Promise<Output>,
  maxSize = 1000,
  restMs = 0,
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
        for (const call of batch) call.reject(error);
      }
      if (restMs > 0 && batch.length < maxSize) await sleep(restMs);
    }
    running = false;
  }

  return (input) =>
    new Promise((resolve, reject) => {
      waiting.push({ input, resolve, reject });
      if (running) return;
      running = true;
      setImmediate(drain);
    });
}
