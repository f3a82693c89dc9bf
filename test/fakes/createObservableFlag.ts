export function createObservableFlag(initialValue: boolean) {
  let value = initialValue;
  const listeners = new Set<() => void>();
  return {
    getValue: () => value,
    setValue(nextValue: boolean) {
      value = nextValue;
      listeners.forEach(listener => listener());
    },
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
