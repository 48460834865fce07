import { useSyncExternalStore } from 'react';

export interface Stored<Value> {
  get: () => Value;
  set: (value: Value) => void;
  subscribe: (onChange: () => void) => () => void;
}

/** A value that outlives a reload. One in `localStorage` follows the browser's other tabs. */
export function stored<Value>(storage: Storage, name: string, initial: Value): Stored<Value> {
  const key = `pannier.console.v1.${name}`;
  const read = (): Value => JSON.parse(storage.getItem(key) ?? 'null') ?? initial;
  const listeners = new Set<() => void>();
  let value = read();

  function show(next: Value): void {
    value = next;
    listeners.forEach((listener) => listener());
  }
  addEventListener('storage', (event) => event.key === key && show(read()));

  return {
    get: () => value,
    set: (next) => {
      show(next);
      storage.setItem(key, JSON.stringify(next));
    },
    subscribe: (onChange) => {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
  };
}

export function useStored<Value>({ subscribe, get }: Stored<Value>): Value {
  return useSyncExternalStore(subscribe, get);
}
