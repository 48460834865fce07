import { setTimeout as sleep } from 'node:timers/promises';

interface Pace {
  /** The most ids in one round. */
  most: number;
  /** How long ids gather between rounds. */
  gatherMs?: number;
}

/**
 * Works through ids in rounds, oldest first. An id that is added again while it waits counts once,
 * so the list is never longer than the fleet, however fast news comes.
 */
export function openWorklist(
  work: (ids: string[]) => Promise<void>,
  { most, gatherMs }: Pace,
): (id: string) => void {
  const waiting = new Set<string>();
  let running = false;

  async function drain(): Promise<void> {
    while (waiting.size > 0) {
      const round: string[] = [];
      for (const id of waiting) {
        waiting.delete(id);
        if (round.push(id) === most) break;
      }
      await work(round);
      if (gatherMs) await sleep(gatherMs, undefined, { ref: false });
    }
    running = false;
  }

  return (id) => {
    waiting.add(id);
    if (running) return;
    running = true;
    setImmediate(drain);
  };
}
