import type { KeyValueStore } from '../../src/shared/application/ports/KeyValueStore';

/** Android's limit for one value. */
const MAX_VALUE_BYTES = 2 * 1024 * 1024;

export function createFakeKeyValueStore(
  values = new Map<string, string>(),
): KeyValueStore {
  return {
    getItem: async key => values.get(key) ?? null,
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    getAllKeys: async () => [...values.keys()],
    removeMany: async keys => keys.forEach(key => values.delete(key)),
    async setMany(entries) {
      for (const [key, value] of Object.entries(entries)) {
        if (Buffer.byteLength(value) > MAX_VALUE_BYTES) {
          throw new Error(
            `The value of ${key} exceeds ${MAX_VALUE_BYTES} bytes.`,
          );
        }
      }
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
  };
}
