import { SUMMARY_ENTITIES } from './entityRules';
import {
  EMPTY_PROJECT_ENTRY,
  PROJECT_SLOT,
  type ProjectEntry,
} from './manifest';
import type { ProjectRecords, SlottedRecord } from './ProjectRecords';
import { getQueueState, isDeleted, type StoredRecord } from './StoredRecord';

export interface ProjectWrite {
  entry: ProjectEntry;
  records: SlottedRecord[];
  /** True when the write deletes the project, and with it every child. */
  isProjectDeletion: boolean;
}

/** Assigns slots to `records` and returns the project's next manifest entry. Mutates nothing. */
export function planProjectWrite(
  project: ProjectRecords,
  entry: ProjectEntry,
  records: StoredRecord[],
): ProjectWrite {
  const ownRecord = records.find(({ entity }) => entity === 'project');
  if (ownRecord && isDeleted(ownRecord)) {
    const counts = {
      ...EMPTY_PROJECT_ENTRY.counts,
      [getQueueState(ownRecord)]: 1,
    };
    return {
      entry: { ...EMPTY_PROJECT_ENTRY, counts },
      records: [{ slot: PROJECT_SLOT, record: ownRecord }],
      isProjectDeletion: true,
    };
  }

  const next = { ...entry, counts: { ...entry.counts } };
  const slottedRecords = records.map(record => {
    const previous = project.getStored(record.id);
    if (previous) {
      next.counts[getQueueState(previous)] -= 1;
    }
    next.counts[getQueueState(record)] += 1;
    if (SUMMARY_ENTITIES.includes(record.entity)) {
      next.summaryEtag = null;
    }
    const slot =
      record === ownRecord
        ? PROJECT_SLOT
        : (project.getSlot(record.id) ?? next.slotCount++);
    return { slot, record };
  });
  return { entry: next, records: slottedRecords, isProjectDeletion: false };
}
