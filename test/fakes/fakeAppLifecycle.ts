import { createObservableFlag } from './createObservableFlag';

export function createFakeAppLifecycle() {
  const { getValue, setValue, subscribe } = createObservableFlag(true);
  return { isActive: getValue, setActive: setValue, subscribe };
}
