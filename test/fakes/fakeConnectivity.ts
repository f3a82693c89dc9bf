import { createObservableFlag } from './createObservableFlag';

export function createFakeConnectivity() {
  const { getValue, setValue, subscribe } = createObservableFlag(true);
  return { isOnline: getValue, setOnline: setValue, subscribe };
}
