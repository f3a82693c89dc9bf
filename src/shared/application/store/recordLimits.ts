import type { LocalStore } from './LocalStore';
import { getFields, isVisible, type StoredRecord } from './StoredRecord';
import type { EntityName } from '../../api/records';
import { groupThousands } from '../../domain/money/formatMoney';

/** Projects are counted per user, estimate lines while in scope, and the rest per project. */
export const RECORD_LIMITS = {
  project: { maximum: 50, noun: 'projects' },
  estimateLine: { maximum: 500, noun: 'estimate items' },
  task: { maximum: 500, noun: 'tasks' },
  vendor: { maximum: 200, noun: 'vendors' },
  expense: { maximum: 5000, noun: 'expenses' },
  changeOrder: { maximum: 500, noun: 'change orders' },
  quote: { maximum: 50, noun: 'quotes' },
  defect: { maximum: 500, noun: 'defects' },
  photo: { maximum: 300, noun: 'photos' },
} as const;

export type LimitedEntity = keyof typeof RECORD_LIMITS;

export function isLimitedEntity(entity: EntityName): entity is LimitedEntity {
  return entity in RECORD_LIMITS;
}

export function describeLimit(entity: LimitedEntity): string {
  const { maximum, noun } = RECORD_LIMITS[entity];
  const subject = entity === 'project' ? 'You' : 'A project';
  const count = groupThousands(String(maximum));
  return `${subject} can have up to ${count} ${noun}. Delete one to add another.`;
}

/** Its `message` is written for the user. */
export class RecordLimitError extends Error {
  constructor(entity: LimitedEntity) {
    super(describeLimit(entity));
  }
}

/** Returns the text to show when a write rejects with `error`. */
export function getWriteErrorMessage(error: unknown): string {
  return error instanceof RecordLimitError
    ? error.message
    : "Couldn't save on this phone. Check that it has free storage, then try again.";
}

function countLinesInScope(
  store: LocalStore,
  projectId: string,
  changed: Map<string, StoredRecord>,
): number {
  const records = store.getProjectRecords(projectId);
  const changedProject = changed.get(projectId);
  const project = changedProject
    ? getFields(changedProject)
    : store.findProject(projectId);
  const categoryIds = project?.categoryIds as unknown[];
  return [
    ...records.listRecords('estimateLine').filter(({ id }) => !changed.has(id)),
    ...Array.from(changed.values())
      .filter(record => record.entity === 'estimateLine' && isVisible(record))
      .map(getFields),
  ].filter(
    line =>
      categoryIds.includes(line.categoryId) &&
      [null, project?.propertyTypeId].includes(line.propertyTypeId),
  ).length;
}

/** Throws `RecordLimitError` if storing `changed` would add a record beyond a limit. */
export function checkRecordLimits(
  store: LocalStore,
  projectId: string,
  changed: Map<string, StoredRecord>,
): void {
  const records = store.getProjectRecords(projectId);
  const additions = new Map<EntityName, number>();
  for (const record of changed.values()) {
    const previousCount = records.getRecord(record.entity, record.id) ? 1 : 0;
    const change = Number(isVisible(record)) - previousCount;
    additions.set(record.entity, (additions.get(record.entity) ?? 0) + change);
  }
  const countAfterWrite = (entity: EntityName, addedCount: number) => {
    switch (entity) {
      case 'project':
        return store.listProjects().length + addedCount;
      case 'estimateLine':
        return countLinesInScope(store, projectId, changed);
      default:
        return records.countRecords(entity) + addedCount;
    }
  };
  for (const [entity, addedCount] of additions) {
    if (
      addedCount > 0 &&
      isLimitedEntity(entity) &&
      countAfterWrite(entity, addedCount) > RECORD_LIMITS[entity].maximum
    ) {
      throw new RecordLimitError(entity);
    }
  }
}
