/** What the store needs to know about each entity. It mirrors the server's record schemas. */
import type { EntityFields, EntityName } from '../../api/records';
import { LINE_DEFAULTS } from '../../domain/estimate/createLine';
import { createTaskDefaults } from '../../domain/schedule/taskChanges';

/** Each entity refers only to itself and to those before it, so changes are pushed in this order. */
export const ENTITY_NAMES: readonly EntityName[] = [
  'project',
  'estimateLine',
  'task',
  'vendor',
  'changeOrder',
  'quote',
  'expense',
  'defect',
  'photo',
  'chatMessage',
];

/** Photos and chat messages are created by their own routes. */
export type UserCreatedEntity = Exclude<EntityName, 'photo' | 'chatMessage'>;

type ByEntity<Value> = Partial<Record<EntityName, Value>>;

/** The entity that each id field refers to. */
export const REFERENCE_FIELDS: ByEntity<Record<string, EntityName>> = {
  task: { predecessorIds: 'task' },
  quote: { vendorId: 'vendor', coveredLineIds: 'estimateLine' },
  expense: {
    vendorId: 'vendor',
    changeOrderId: 'changeOrder',
    quoteId: 'quote',
    taskId: 'task',
  },
  defect: { vendorId: 'vendor' },
  photo: { taskId: 'task', expenseId: 'expense', defectId: 'defect' },
};

/** Copies of calculated values, for the server's readers. Screens never display them. */
export const DERIVED_FIELDS: ByEntity<string[]> = {
  project: [
    'status',
    'forecastSgd',
    'percentComplete',
    'projectedHandoverDate',
  ],
  estimateLine: ['quantity', 'unitRate', 'amount'],
  task: ['earlyStart', 'earlyFinish', 'slackDays', 'critical'],
  expense: ['dueDate'],
};

/** The entities that a project's summary is calculated from. */
export const SUMMARY_ENTITIES: readonly EntityName[] = [
  'project',
  'estimateLine',
  'task',
  'changeOrder',
  'photo',
];

const PAIRED_FIELDS = [
  ['status', 'percentDone'],
  ['costDelta', 'daysDelta'],
];

/** Returns `name` and the other fields of `values` that share a rule with it. */
export function getFieldGroup(name: string, values: object): string[] {
  const pair = PAIRED_FIELDS.find(
    names => names.includes(name) && names.every(member => member in values),
  );
  return pair ?? [name];
}

function createDefaults(ownerId: string, createdAt: string) {
  return {
    project: {
      ownerId,
      budgetSgd: null,
      shouldSkipPublicHolidays: false,
      noWorkPeriods: [],
      createdAt,
      updatedAt: createdAt,
      status: null,
      forecastSgd: null,
      percentComplete: null,
      projectedHandoverDate: null,
    },
    estimateLine: LINE_DEFAULTS,
    task: createTaskDefaults(),
    vendor: { trade: '', phone: '' },
    changeOrder: {
      costDelta: 0,
      daysDelta: 0,
      reason: '',
      status: 'proposed',
      createdAt,
    },
    quote: {
      vendorId: null,
      status: 'received',
      isMainContract: false,
      items: [],
      lumpSum: null,
      discount: 0,
      gst: 'included',
      coveredLineIds: null,
      note: '',
      createdAt,
    },
    expense: {
      vendorId: null,
      note: '',
      paid: false,
      isRefund: false,
      changeOrderId: null,
      quoteId: null,
      taskId: null,
      createdAt,
      dueDate: null,
    },
    defect: { vendorId: null, status: 'open', createdAt },
  } satisfies { [Entity in UserCreatedEntity]: Partial<EntityFields[Entity]> };
}

type Defaults = ReturnType<typeof createDefaults>;

export function getDefaultFields<Entity extends UserCreatedEntity>(
  entity: Entity,
  ownerId: string,
  createdAt: string,
): Defaults[Entity] {
  return createDefaults(ownerId, createdAt)[entity];
}

export type UpdateFields<Entity extends EntityName> = Partial<
  EntityFields[Entity]
>;

/** Fields with a default are optional. */
export type CreateFields<Entity extends UserCreatedEntity> = Omit<
  EntityFields[Entity],
  keyof Defaults[Entity]
> &
  UpdateFields<Entity>;
