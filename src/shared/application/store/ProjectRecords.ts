import type { EntityName, EntityRecord } from '../../api/records';
import { isDeepEqual } from '../isDeepEqual';
import { REFERENCE_FIELDS } from './entityRules';
import {
  type Fields,
  getFields,
  isDeleted,
  isVisible,
  type StoredRecord,
} from './StoredRecord';

export interface SlottedRecord {
  slot: number;
  record: StoredRecord;
}

/** One project's records in memory, and the views of them that screens read. */
export class ProjectRecords {
  private readonly stored = new Map<string, SlottedRecord>();
  private readonly unsynced = new Map<string, StoredRecord>();
  private readonly views = new Map<EntityName, Map<string, Fields>>();
  private readonly lists = new Map<EntityName, Fields[]>();

  constructor(readonly projectId: string) {}

  isProjectDeleted(): boolean {
    const project = this.getStored(this.projectId);
    return project !== undefined && isDeleted(project);
  }

  getSlot(id: string): number | undefined {
    return this.stored.get(id)?.slot;
  }

  getStored(id: string): StoredRecord | undefined {
    return this.stored.get(id)?.record;
  }

  listStored(): StoredRecord[] {
    return Array.from(this.stored.values(), ({ record }) => record);
  }

  listUnsynced(): StoredRecord[] {
    return Array.from(this.unsynced.values());
  }

  countRecords(entity: EntityName): number {
    return this.getViews(entity).size;
  }

  getRecord<Entity extends EntityName>(
    entity: Entity,
    id: string,
  ): EntityRecord<Entity> | undefined {
    return this.getViews(entity).get(id) as EntityRecord<Entity> | undefined;
  }

  /** The array and its items keep their identity until their values change. */
  listRecords<Entity extends EntityName>(
    entity: Entity,
  ): EntityRecord<Entity>[] {
    const list =
      this.lists.get(entity) ?? Array.from(this.getViews(entity).values());
    this.lists.set(entity, list);
    return list as EntityRecord<Entity>[];
  }

  /** Adds or replaces records. Returns the entities whose views changed. */
  putRecords(entries: SlottedRecord[]): Set<EntityName> {
    const staleRecords = entries.map(({ record }) => record);
    const hasVisibilityChange = staleRecords.some(
      record => this.isHidden(record.id) === isVisible(record),
    );
    for (const entry of entries) {
      const { record } = entry;
      this.stored.set(record.id, entry);
      if (record.pending) {
        this.unsynced.set(record.id, record);
      } else {
        this.unsynced.delete(record.id);
      }
    }
    const changedEntities = new Set<EntityName>();
    const candidates = hasVisibilityChange
      ? [...staleRecords, ...this.listReferrers(staleRecords)]
      : staleRecords;
    for (const record of candidates) {
      if (this.refreshView(record)) {
        this.lists.delete(record.entity);
        changedEntities.add(record.entity);
      }
    }
    return changedEntities;
  }

  private getViews(entity: EntityName): Map<string, Fields> {
    const views = this.views.get(entity) ?? new Map<string, Fields>();
    this.views.set(entity, views);
    return views;
  }

  private isHidden(id: string): boolean {
    const record = this.getStored(id);
    return record !== undefined && !isVisible(record);
  }

  /** Returns the records of every entity that can refer to one of `targets`. */
  private listReferrers(targets: StoredRecord[]): StoredRecord[] {
    const targetEntities = new Set(targets.map(({ entity }) => entity));
    const referrerEntities = new Set(
      Object.entries(REFERENCE_FIELDS)
        .filter(([, references]) =>
          Object.values(references).some(name => targetEntities.has(name)),
        )
        .map(([entity]) => entity),
    );
    return referrerEntities.size === 0
      ? []
      : this.listStored().filter(({ entity }) => referrerEntities.has(entity));
  }

  /** Returns true if the record's view changed. */
  private refreshView(record: StoredRecord): boolean {
    const views = this.getViews(record.entity);
    if (!isVisible(record)) {
      return views.delete(record.id);
    }
    const previous = views.get(record.id);
    const view = this.createView(record);
    if (previous && isDeepEqual(previous, view)) {
      return false;
    }
    views.set(record.id, view);
    return true;
  }

  /** References to deleted records read as none. */
  private createView(record: StoredRecord): Fields {
    const view = getFields(record);
    view.id = record.id;
    view.projectId = record.projectId;
    for (const name in REFERENCE_FIELDS[record.entity]) {
      const reference = view[name] as string | string[] | null;
      if (Array.isArray(reference)) {
        view[name] = reference.filter(id => !this.isHidden(id));
      } else if (reference && this.isHidden(reference)) {
        view[name] = null;
      }
    }
    return view;
  }
}
