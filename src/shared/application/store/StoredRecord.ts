import { DERIVED_FIELDS } from './entityRules';
import type { EntityName } from '../../api/records';

export type Fields = Record<string, unknown>;

export interface RecordVersion {
  isDeleted: boolean;
  fields: Fields;
  /** Milliseconds since the Unix epoch, by field name. */
  timestamps: Record<string, number>;
}

export interface RecordRejection {
  code: string;
  field: string | null;
  /** The cursor of the rejected request. The record is retried once the cursor has passed it. */
  cursor: number;
}

export interface RecordIdentity {
  entity: EntityName;
  id: string;
  projectId: string;
}

/** One storage value. Instances are immutable. */
export interface StoredRecord extends RecordIdentity {
  /** Null until the server has sent the record. */
  server: RecordVersion | null;
  /** The edits that the server has not acknowledged. */
  pending: RecordVersion | null;
  rejection: RecordRejection | null;
}

/** `derived` is queued like `edited`, but has nothing that the user entered. */
export type QueueState = 'synced' | 'edited' | 'derived' | 'rejected';

export const TOMBSTONE: RecordVersion = {
  isDeleted: true,
  fields: {},
  timestamps: {},
};

export function createEmptyRecord({
  entity,
  id,
  projectId,
}: RecordIdentity): StoredRecord {
  return {
    entity,
    id,
    projectId,
    server: null,
    pending: null,
    rejection: null,
  };
}

export function isDeleted({ server, pending }: StoredRecord): boolean {
  return Boolean(server?.isDeleted || pending?.isDeleted);
}

/** False for a deleted record, and for one that was discarded before the server accepted it. */
export function isVisible(record: StoredRecord): boolean {
  return Boolean(record.server ?? record.pending) && !isDeleted(record);
}

export function getFields({ server, pending }: StoredRecord): Fields {
  return { ...server?.fields, ...pending?.fields };
}

export function getQueueState(record: StoredRecord): QueueState {
  const { entity, pending, rejection } = record;
  if (!pending) {
    return 'synced';
  }
  if (rejection) {
    return 'rejected';
  }
  const isDerived = (name: string) => DERIVED_FIELDS[entity]?.includes(name);
  return !pending.isDeleted && Object.keys(pending.fields).every(isDerived)
    ? 'derived'
    : 'edited';
}

export function filterFields(
  version: RecordVersion,
  shouldKeep: (name: string, timestamp: number) => boolean,
): RecordVersion {
  const entries = Object.entries(version.timestamps).filter(
    ([name, timestamp]) => shouldKeep(name, timestamp),
  );
  return {
    isDeleted: version.isDeleted,
    fields: Object.fromEntries(
      entries.map(([name]) => [name, version.fields[name]]),
    ),
    timestamps: Object.fromEntries(entries),
  };
}

/** Returns `base` with the fields of `overlay` written over its own. */
export function overlayVersion(
  base: RecordVersion | null,
  overlay: RecordVersion | null,
): RecordVersion {
  if (base?.isDeleted || overlay?.isDeleted) {
    return TOMBSTONE;
  }
  return {
    isDeleted: false,
    fields: { ...base?.fields, ...overlay?.fields },
    timestamps: { ...base?.timestamps, ...overlay?.timestamps },
  };
}
