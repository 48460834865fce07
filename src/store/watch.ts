import type { Stop } from '@/src/services';

import type { AppStore, RootState } from './store';

/** Calls the listener whenever the selected value changes. */
export function watch<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  listener: (value: Value, before: Value) => void,
): Stop {
  let value = select(store.getState());
  // Redux still calls a listener that was removed while it was telling the others.
  let stopped = false;
  const unsubscribe = store.subscribe(() => {
    const before = value;
    value = select(store.getState());
    if (value !== before && !stopped) listener(value, before);
  });
  return stopAll(unsubscribe, () => (stopped = true));
}

/** Runs work for as long as the selected value is set, and afresh when it changes. */
export function runWhile<Value>(
  store: AppStore,
  select: (state: RootState) => Value | false | null | undefined,
  start: (value: Value) => Stop,
): Stop {
  let stop: Stop | undefined;
  function follow(value: ReturnType<typeof select>): void {
    const stopEarlier = stop;
    stop = undefined;
    stopEarlier?.();
    if (value) stop = start(value);
  }
  const unwatch = watch(store, select, follow);
  follow(select(store.getState()));
  return stopAll(unwatch, () => follow(null));
}

export function every(intervalMs: number, work: () => void): Stop {
  const timer = setInterval(work, intervalMs);
  return () => clearInterval(timer);
}

export function stopAll(...stops: Stop[]): Stop {
  return () => stops.forEach((stop) => stop());
}
