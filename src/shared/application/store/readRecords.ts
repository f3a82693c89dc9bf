import type { SlottedRecord } from './ProjectRecords';
import { splitKeys } from './splitKeys';
import type { StoredRecord } from './StoredRecord';
import type { KeyValueStore } from '../ports/KeyValueStore';

/** Reads the record at each key of `slotsByKey`, skipping empty slots. */
export async function readRecords(
  keyValueStore: KeyValueStore,
  slotsByKey: Map<string, number>,
): Promise<SlottedRecord[]> {
  const batches = await Promise.all(
    splitKeys(Array.from(slotsByKey.keys())).map(keys =>
      keyValueStore.getMany(keys),
    ),
  );
  const values = new Map(batches.flatMap(batch => Object.entries(batch)));
  return Array.from(slotsByKey).flatMap(([key, slot]) => {
    const json = values.get(key);
    return json ? { slot, record: JSON.parse(json) as StoredRecord } : [];
  });
}
