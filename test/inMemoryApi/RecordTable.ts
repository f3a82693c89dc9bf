import { findInvalidField } from './findInvalidField';
import type {
  EntityName,
  EntityRecord,
  Rejection,
} from '../../src/shared/api/records';
import type { Clock } from '../../src/shared/application/ports/Clock';
import {
  getDefaultFields,
  REFERENCE_FIELDS,
} from '../../src/shared/application/store/entityRules';
import {
  isLimitedEntity,
  RECORD_LIMITS,
} from '../../src/shared/application/store/recordLimits';
import {
  type RecordIdentity,
  type RecordVersion,
  TOMBSTONE,
} from '../../src/shared/application/store/StoredRecord';

export type Change = RecordIdentity & Partial<RecordVersion>;
export type Row = RecordIdentity &
  RecordVersion & { userId: string; revision: number };
export type Refusal = Pick<Rejection, 'code' | 'field'>;

const MAX_CLOCK_LEAD_MS = 60_000;

/** The server's records and their write path. */
export class RecordTable {
  readonly rows = new Map<string, Row>();
  private revision = 0;

  constructor(private readonly clock: Clock) {}

  listRows(userId: string): Row[] {
    return [...this.rows.values()]
      .filter(row => row.userId === userId)
      .sort((first, second) => first.revision - second.revision);
  }

  listRecords<Entity extends EntityName>(
    userId: string,
    entity: Entity,
  ): EntityRecord<Entity>[] {
    return this.listRows(userId)
      .filter(row => row.entity === entity && !row.isDeleted)
      .map(row => toRecord(row) as EntityRecord<Entity>);
  }

  /** Returns true if the change names a record of another user. */
  isForbidden(userId: string, change: Change): boolean {
    const referenceIds = listReferences(change).map(([, id]) => id);
    return [change.id, change.projectId, ...referenceIds].some(
      id => (this.rows.get(id)?.userId ?? userId) !== userId,
    );
  }

  /** Stores a record without validation, as the upload and chat routes do. */
  insertRecord(
    userId: string,
    entity: EntityName,
    { id, projectId, ...fields }: { id: string; projectId: string },
  ): void {
    const row = this.mergeChange(userId, { entity, id, projectId, fields });
    this.putRow(row);
  }

  applyChange(userId: string, change: Change): Refusal | null {
    const stored = this.rows.get(change.id);
    const project = this.rows.get(change.projectId);
    if (stored?.isDeleted) {
      return null;
    }
    if (change.entity !== 'project' && !project) {
      return { code: 'unknown_reference', field: 'projectId' };
    }
    if (change.isDeleted && stored?.fields.isHandover) {
      return { code: 'handover_rule', field: null };
    }
    if (change.isDeleted || project?.isDeleted) {
      this.deleteRecord(userId, change);
      return null;
    }
    if (!stored && ['photo', 'chatMessage'].includes(change.entity)) {
      return { code: 'not_found', field: null };
    }
    const row = this.mergeChange(userId, change);
    const refusal = this.findRefusal(row);
    if (!refusal && JSON.stringify(row) !== JSON.stringify(stored)) {
      this.putRow(row);
    }
    return refusal;
  }

  private putRow(row: Omit<Row, 'revision'>): void {
    this.rows.set(row.id, { ...row, revision: ++this.revision });
  }

  private deleteRecord(userId: string, { entity, id, projectId }: Change) {
    this.putRow({ entity, id, projectId, userId, ...TOMBSTONE });
    for (const row of entity === 'project' ? this.listRows(userId) : []) {
      if (row.projectId === id && !row.isDeleted) {
        this.putRow({ ...row, ...TOMBSTONE });
      }
    }
  }

  private createRow(userId: string, { entity, id, projectId }: Change): Row {
    const createdAt = new Date(this.clock.getTime()).toISOString();
    const fields =
      entity === 'photo' || entity === 'chatMessage'
        ? {}
        : getDefaultFields(entity, userId, createdAt);
    const version = { isDeleted: false, fields, timestamps: {} };
    return { entity, id, projectId, userId, revision: 0, ...version };
  }

  /** The last write wins per field, and a tie keeps the stored value. */
  private mergeChange(userId: string, change: Change): Row {
    const stored = this.rows.get(change.id) ?? this.createRow(userId, change);
    const now = this.clock.getTime();
    const fields = { ...stored.fields };
    const timestamps = { ...stored.timestamps };
    for (const [name, value] of Object.entries(change.fields ?? {})) {
      const storedTimestamp = timestamps[name] ?? -1;
      const sentTimestamp = change.timestamps?.[name] ?? Infinity;
      const timestamp =
        sentTimestamp > now + MAX_CLOCK_LEAD_MS
          ? Math.max(now, storedTimestamp + 1)
          : sentTimestamp;
      if (timestamp > storedTimestamp && name !== 'ownerId') {
        fields[name] = value;
        timestamps[name] = timestamp;
      }
    }
    return { ...stored, fields, timestamps };
  }

  private findRefusal(row: Row): Refusal | null {
    const invalidField = findInvalidField(row.entity, row.fields);
    if (invalidField) {
      return { code: 'invalid_field', field: invalidField };
    }
    if (this.canReach(row, row.id)) {
      return { code: 'cycle', field: 'predecessorIds' };
    }
    const unknownReference = listReferences(row).find(
      ([name, id]) => name !== 'coveredLineIds' && !this.rows.has(id),
    );
    if (unknownReference) {
      return { code: 'unknown_reference', field: unknownReference[0] };
    }
    return !this.rows.has(row.id) && this.isAtLimit(row)
      ? { code: 'limit_reached', field: null }
      : null;
  }

  private canReach(task: Row, targetId: string): boolean {
    const ancestorIds = new Set(getPredecessorIds(task));
    for (const id of ancestorIds) {
      getPredecessorIds(this.rows.get(id)).forEach(item =>
        ancestorIds.add(item),
      );
    }
    return ancestorIds.has(targetId);
  }

  private isAtLimit({ entity, projectId, userId }: Row): boolean {
    const siblings = [...this.rows.values()].filter(
      row =>
        row.entity === entity &&
        !row.isDeleted &&
        (entity === 'project'
          ? row.userId === userId
          : row.projectId === projectId),
    );
    return (
      isLimitedEntity(entity) &&
      siblings.length >= RECORD_LIMITS[entity].maximum
    );
  }
}

export function toRecord({ id, projectId, fields }: Row): object {
  return { ...fields, id, projectId };
}

function getPredecessorIds(row: Row | undefined): string[] {
  return (row?.fields.predecessorIds as string[] | undefined) ?? [];
}

/** Returns a field name and an id for each reference. */
function listReferences({ entity, fields }: Change): [string, string][] {
  return Object.keys(REFERENCE_FIELDS[entity] ?? {}).flatMap(name =>
    [fields?.[name] ?? []].flat().map(id => [name, id] as [string, string]),
  );
}
