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

type Reference = string | string[] | null | undefined;

function hasReferenceTo(
  { entity, server, pending }: StoredRecord,
  targetIds: Set<string>,
): boolean {
  for (const name in REFERENCE_FIELDS[entity]) {
    const reference = (pending?.fields[name] ??
      server?.fields[name]) as Reference;
    const isMatch = Array.isArray(reference)
      ? reference.some(id => targetIds.has(id))
      : Boolean(reference && targetIds.has(reference));
    if (isMatch) {
      return true;
    }
  }
  return false;
}

/** One project's records in memory, and the views of them that screens read. */
export class ProjectRecords {
  private readonly stored = new Map<string, SlottedRecord>();
  private readonly unsynced = new Map<string, StoredRecord>();
  /** The stored records that are deleted or discarded. */
  private readonly hiddenIds = new Set<string>();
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
    const records = entries.map(({ record }) => record);
    const toggledIds = records
      .filter(record => this.hiddenIds.has(record.id) === isVisible(record))
      .map(({ id }) => id);
    // Listed first, so that loading a project does not search the records that it adds.
    const referrerIds = this.listReferrerIds(new Set(toggledIds));
    entries.forEach(entry => this.indexRecord(entry));

    const referrers = referrerIds.map(id => this.getStored(id)!);
    const changedEntities = new Set<EntityName>();
    for (const record of records.concat(referrers)) {
      if (this.refreshView(record)) {
        changedEntities.add(record.entity);
      }
    }
    changedEntities.forEach(entity => this.lists.delete(entity));
    return changedEntities;
  }

  private indexRecord(entry: SlottedRecord): void {
    const { record } = entry;
    this.stored.set(record.id, entry);
    if (record.pending) {
      this.unsynced.set(record.id, record);
    } else {
      this.unsynced.delete(record.id);
    }
    if (isVisible(record)) {
      this.hiddenIds.delete(record.id);
    } else {
      this.hiddenIds.add(record.id);
    }
  }

  private getViews(entity: EntityName): Map<string, Fields> {
    let views = this.views.get(entity);
    if (!views) {
      views = new Map();
      this.views.set(entity, views);
    }
    return views;
  }

  private listReferrerIds(targetIds: Set<string>): string[] {
    return targetIds.size === 0
      ? []
      : this.listStored()
          .filter(record => hasReferenceTo(record, targetIds))
          .map(({ id }) => id);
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
      const reference = view[name] as Reference;
      if (Array.isArray(reference)) {
        view[name] = reference.filter(id => !this.hiddenIds.has(id));
      } else if (reference && this.hiddenIds.has(reference)) {
        view[name] = null;
      }
    }
    return view;
  }
}
