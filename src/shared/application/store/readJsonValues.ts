import { splitKeys } from './splitKeys';
import type { KeyValueStore } from '../ports/KeyValueStore';

/**
 * Returns the parsed value of each key, in the order of `keys`, with null for a missing or blank
 * one. A batch is parsed while the native module reads the next.
 */
export async function readJsonValues<Value>(
  keyValueStore: KeyValueStore,
  keys: string[],
): Promise<(Value | null)[]> {
  const batches = await Promise.all(
    splitKeys(keys).map(async batchKeys => {
      const values = await keyValueStore.getMany(batchKeys);
      return batchKeys.map(key => {
        const json = values[key];
        return json ? (JSON.parse(json) as Value) : null;
      });
    }),
  );
  return batches.flat();
}
