import { applyEdit, type RecordEdit } from './applyEdit';
import type {
  CreateFields,
  UpdateFields,
  UserCreatedEntity,
} from './entityRules';
import type { LocalStore } from './LocalStore';
import { checkRecordLimits } from './recordLimits';
import {
  createEmptyRecord,
  isVisible,
  type RecordIdentity,
  type StoredRecord,
  TOMBSTONE,
} from './StoredRecord';
import type { EntityName, EntityRecord } from '../../api/records';
import type { Services } from '../ports/Services';

/**
 * Saves the user's edits on the device and queues them. Each call is one atomic write, and rejects
 * with nothing changed when storage fails or a limit is reached: see `getWriteErrorMessage`.
 * Edits to a deleted record or project are ignored.
 */
export class RecordWriter {
  constructor(
    private readonly store: LocalStore,
    private readonly services: Pick<Services, 'clock' | 'createId'>,
  ) {}

  /** Applies `edits` in order. To create a project, use `projectId` as the id of its record. */
  write(projectId: string, edits: RecordEdit[]): Promise<void> {
    return this.store.transact([projectId], () => {
      const changed = this.applyEdits(projectId, edits);
      checkRecordLimits(this.store, projectId, changed);
      return { records: Array.from(changed.values()) };
    });
  }

  /** Resolves to the new record's id. */
  async create<Entity extends Exclude<UserCreatedEntity, 'project'>>(
    entity: Entity,
    projectId: string,
    fields: CreateFields<Entity>,
  ): Promise<string> {
    const id = this.services.createId();
    const edit = { action: 'create', entity, id, fields };
    await this.write(projectId, [edit as RecordEdit]);
    return id;
  }

  /** `fields` must hold only what the user changed: see `diffFields`. */
  update<Entity extends EntityName>(
    entity: Entity,
    projectId: string,
    id: string,
    fields: UpdateFields<Entity>,
  ): Promise<void> {
    const edit = { action: 'update', entity, id, fields };
    return this.write(projectId, [edit as RecordEdit]);
  }

  delete(entity: EntityName, projectId: string, id: string): Promise<void> {
    return this.write(projectId, [{ action: 'delete', entity, id }]);
  }

  /** Stores a record that another route returned, such as an upload, ahead of the next pull. */
  insertServerRecord<Entity extends EntityName>(
    entity: Entity,
    { id, projectId, ...fields }: EntityRecord<Entity>,
  ): Promise<void> {
    return this.store.transact([projectId], () => {
      const project = this.store.getProjectRecords(projectId);
      if (project.isProjectDeleted() || project.getStored(id)) {
        return {};
      }
      const server = { isDeleted: false, fields, timestamps: {} };
      const record = createEmptyRecord({ entity, id, projectId });
      return { records: [{ ...record, server }] };
    });
  }

  /** Drops a record's pending edits, which restores the server's values. */
  discardEdits({ id, projectId }: RecordIdentity): Promise<void> {
    return this.store.transact([projectId], () => {
      const record = this.store.getProjectRecords(projectId).getStored(id);
      if (!record) {
        return {};
      }
      // Other records can refer to one that the server never accepted, so it needs a tombstone.
      // An estimate line gets none, because its id is generated again when it returns to scope.
      const isTombstoneNeeded =
        !record.server && isVisible(record) && record.entity !== 'estimateLine';
      const pending = isTombstoneNeeded ? TOMBSTONE : null;
      return { records: [{ ...record, pending, rejection: null }] };
    });
  }

  private applyEdits(
    projectId: string,
    edits: RecordEdit[],
  ): Map<string, StoredRecord> {
    const project = this.store.getProjectRecords(projectId);
    const changed = new Map<string, StoredRecord>();
    if (project.isProjectDeleted()) {
      return changed;
    }
    const context = {
      userId: this.store.userId,
      now:
        this.services.clock.getTime() + this.store.getSyncState().clockOffset,
    };
    for (const edit of edits) {
      const current =
        changed.get(edit.id) ??
        project.getStored(edit.id) ??
        createEmptyRecord({ entity: edit.entity, id: edit.id, projectId });
      const next = applyEdit(current, edit, context);
      if (next !== current) {
        changed.set(edit.id, next);
      }
    }
    return changed;
  }
}
