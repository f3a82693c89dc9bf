import {
  acknowledgeRecord,
  receiveRecord,
  rejectRecord,
  restampRecord,
} from './mergeRecord';
import type { SyncResponse } from '../../api/records';
import { ENTITY_NAMES } from '../store/entityRules';
import type { LocalStore } from '../store/LocalStore';
import {
  createEmptyRecord,
  type RecordIdentity,
  type StoredRecord,
} from '../store/StoredRecord';

export interface SentRequest {
  cursor: number;
  batch: StoredRecord[];
}

/** Returns the records that `response` changes. Their projects must be loaded. */
export function mergeResponse(
  store: LocalStore,
  request: SentRequest,
  response: SyncResponse,
): StoredRecord[] {
  const changed = new Map<string, StoredRecord>();
  const updateRecord = (
    identity: RecordIdentity,
    update: (record: StoredRecord) => StoredRecord,
  ) => {
    const project = store.getProjectRecords(identity.projectId);
    if (identity.entity !== 'project' && project.isProjectDeleted()) {
      return;
    }
    const current =
      changed.get(identity.id) ??
      project.getStored(identity.id) ??
      createEmptyRecord(identity);
    const next = update(current);
    if (next !== current) {
      changed.set(identity.id, next);
    }
  };

  const rejections = new Map(response.rejections.map(item => [item.id, item]));
  for (const sent of request.batch) {
    const rejection = rejections.get(sent.id);
    updateRecord(sent, record =>
      rejection
        ? rejectRecord(record, sent, {
            code: rejection.code,
            field: rejection.field,
            cursor: request.cursor,
          })
        : acknowledgeRecord(record, sent),
    );
  }

  for (const incoming of response.records) {
    // A newer server can send entities that this version of the app does not know.
    if (ENTITY_NAMES.includes(incoming.entity)) {
      const { isDeleted, fields, timestamps } = incoming;
      updateRecord(incoming, record =>
        receiveRecord(record, { isDeleted, fields, timestamps }),
      );
    }
  }

  for (const projectId of store.listUnsyncedProjectIds()) {
    for (const unsynced of store.getProjectRecords(projectId).listUnsynced()) {
      updateRecord(unsynced, record =>
        restampRecord(record, response.serverTime),
      );
    }
  }
  return Array.from(changed.values());
}
