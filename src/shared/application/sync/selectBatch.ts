import type { SyncChange } from '../../api/records';
import { ENTITY_NAMES } from '../store/entityRules';
import type { StoredRecord } from '../store/StoredRecord';

const MAX_CHANGE_COUNT = 500;
const MAX_BYTE_COUNT = 1_000_000;
/** An upper bound for UTF-8, which avoids encoding each change to measure it. */
const MAX_BYTES_PER_CODE_UNIT = 3;

export function toSyncChange(record: StoredRecord): SyncChange {
  const { entity, id, projectId, pending } = record;
  return { entity, id, projectId, ...pending };
}

function listPredecessorIds(record: StoredRecord): string[] {
  return (record.pending?.fields.predecessorIds as string[] | undefined) ?? [];
}

/** Orders records so that none precedes one that it refers to, even across two batches. */
function sortByDependency(records: StoredRecord[]): StoredRecord[] {
  const unvisited = new Map(records.map(record => [record.id, record]));
  const sorted: StoredRecord[] = [];
  const visitRecord = (id: string) => {
    const record = unvisited.get(id);
    if (record) {
      unvisited.delete(id);
      listPredecessorIds(record).forEach(visitRecord);
      sorted.push(record);
    }
  };
  for (const entity of ENTITY_NAMES) {
    const group = records.filter(record => record.entity === entity);
    // Deletions go first, because they make room under the entity's limit.
    group
      .filter(record => record.pending?.isDeleted)
      .forEach(record => visitRecord(record.id));
    group.forEach(record => visitRecord(record.id));
  }
  return sorted;
}

/**
 * Returns the records to push next. When the queue is empty, these are the rejected records that
 * have not been retried since the cursor advanced.
 */
export function selectBatch(
  unsyncedRecords: StoredRecord[],
  cursor: number,
): StoredRecord[] {
  const queued = unsyncedRecords.filter(({ rejection }) => !rejection);
  const candidates =
    queued.length > 0
      ? queued
      : unsyncedRecords.filter(
          ({ rejection }) => rejection && rejection.cursor < cursor,
        );

  const batch: StoredRecord[] = [];
  let byteCount = 0;
  for (const record of sortByDependency(candidates).slice(
    0,
    MAX_CHANGE_COUNT,
  )) {
    byteCount +=
      JSON.stringify(toSyncChange(record)).length * MAX_BYTES_PER_CODE_UNIT;
    if (byteCount > MAX_BYTE_COUNT && batch.length > 0) {
      break;
    }
    batch.push(record);
  }
  return batch;
}
