import type { components } from './schema.generated';

type Schemas = components['schemas'];

export type SyncRequest = Schemas['SyncRequest'];
export type SyncResponse = Schemas['SyncResponse'];
export type SyncChange = NonNullable<SyncRequest['changes']>[number];
/** A live record with all of its fields, or a tombstone. `isDeleted` tells them apart. */
export type SyncRecord = SyncResponse['records'][number];
export type Rejection = Schemas['Rejection'];

export type EntityName = Schemas['Tombstone']['entity'];

export type EntityFields = {
  [Entity in EntityName]: Extract<
    SyncRecord,
    { entity: Entity; isDeleted: false }
  >['fields'];
};

export type EntityRecord<Entity extends EntityName> = EntityFields[Entity] & {
  id: string;
  projectId: string;
};

export type Project = EntityRecord<'project'>;
export type EstimateLine = EntityRecord<'estimateLine'>;
export type Task = EntityRecord<'task'>;
export type Vendor = EntityRecord<'vendor'>;
export type Expense = EntityRecord<'expense'>;
export type ChangeOrder = EntityRecord<'changeOrder'>;
export type Quote = EntityRecord<'quote'>;
export type Defect = EntityRecord<'defect'>;
export type Photo = EntityRecord<'photo'>;
export type ChatMessage = EntityRecord<'chatMessage'>;

export type NoWorkPeriod = Project['noWorkPeriods'][number];
