export function createListeners<Value>() {
  const listeners = new Set<(value: Value) => unknown>();
  return {
    add(listener: (value: Value) => unknown) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    tell: (value: Value) => Promise.all([...listeners].map((listener) => listener(value))),
    count: () => listeners.size,
  };
}
