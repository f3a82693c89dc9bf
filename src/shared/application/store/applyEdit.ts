import {
  type CreateFields,
  getDefaultFields,
  getFieldGroup,
  type UpdateFields,
  type UserCreatedEntity,
} from './entityRules';
import {
  type Fields,
  getFields,
  isDeleted,
  isVisible,
  overlayVersion,
  type StoredRecord,
  TOMBSTONE,
} from './StoredRecord';
import type { EntityName } from '../../api/records';

type CreateEdit = {
  [Entity in UserCreatedEntity]: {
    action: 'create';
    entity: Entity;
    id: string;
    fields: CreateFields<Entity>;
    /**
     * For an estimate line that every device generates with the same id. Its fields get timestamp
     * 0, so they never overwrite an edit. Put the user's own values in an update that follows.
     */
    isGenerated?: boolean;
  };
}[UserCreatedEntity];

type UpdateEdit = {
  [Entity in EntityName]: {
    action: 'update';
    entity: Entity;
    id: string;
    fields: UpdateFields<Entity>;
  };
}[EntityName];

interface DeleteEdit {
  action: 'delete';
  entity: EntityName;
  id: string;
}

export type RecordEdit = CreateEdit | UpdateEdit | DeleteEdit;

export interface EditContext {
  userId: string;
  /** Device time, corrected by the offset to the server's clock. */
  now: number;
}

function omitUndefined(fields: object): Fields {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  );
}

/** Returns the record with `changes` pending. Fields that share a rule get one timestamp. */
function stampFields(
  record: StoredRecord,
  changes: Fields,
  now: number,
): StoredRecord {
  const values = { ...getFields(record), ...changes };
  const getCurrentTimestamp = (name: string) =>
    Math.max(
      record.pending?.timestamps[name] ?? 0,
      record.server?.timestamps[name] ?? 0,
    );
  const fields: Fields = {};
  const timestamps: Record<string, number> = {};
  for (const changedName of Object.keys(changes)) {
    const group = getFieldGroup(changedName, values);
    const timestamp = Math.max(
      now,
      ...group.map(name => getCurrentTimestamp(name) + 1),
    );
    for (const name of group) {
      fields[name] = values[name];
      timestamps[name] = timestamp;
    }
  }
  const edits = { isDeleted: false, fields, timestamps };
  return { ...record, pending: overlayVersion(record.pending, edits) };
}

function applyUpdate(
  record: StoredRecord,
  fields: object,
  now: number,
): StoredRecord {
  const changes = omitUndefined(fields);
  return Object.keys(changes).length === 0
    ? record
    : { ...stampFields(record, changes, now), rejection: null };
}

function applyCreate(
  record: StoredRecord,
  edit: CreateEdit,
  { userId, now }: EditContext,
): StoredRecord {
  if (isVisible(record)) {
    return edit.isGenerated ? record : applyUpdate(record, edit.fields, now);
  }
  const fields = {
    ...getDefaultFields(edit.entity, userId, new Date(now).toISOString()),
    ...omitUndefined(edit.fields),
  };
  const timestamp = edit.isGenerated ? 0 : now;
  const timestamps = Object.fromEntries(
    Object.keys(fields).map(name => [name, timestamp]),
  );
  return { ...record, pending: { isDeleted: false, fields, timestamps } };
}

/** Returns `record` itself when the edit changes nothing. Deletion is final. */
export function applyEdit(
  record: StoredRecord,
  edit: RecordEdit,
  context: EditContext,
): StoredRecord {
  if (isDeleted(record)) {
    return record;
  }
  if (edit.action === 'create') {
    return applyCreate(record, edit, context);
  }
  if (!isVisible(record)) {
    throw new Error(`Cannot ${edit.action} unknown ${edit.entity} ${edit.id}.`);
  }
  return edit.action === 'update'
    ? applyUpdate(record, edit.fields, context.now)
    : { ...record, pending: TOMBSTONE, rejection: null };
}
