import type { EntityName } from '../../../shared/api/records';
import {
  describeLimit,
  isLimitedEntity,
} from '../../../shared/application/store/recordLimits';
import { getFields } from '../../../shared/application/store/StoredRecord';
import type { RejectedRecord } from '../../../shared/application/sync/rejections';
import { toCents } from '../../../shared/domain/money/cents';
import { formatMoney } from '../../../shared/domain/money/formatMoney';

const ENTITY_LABELS: Record<EntityName, string> = {
  project: 'Project',
  estimateLine: 'Estimate item',
  task: 'Task',
  vendor: 'Vendor',
  changeOrder: 'Change order',
  quote: 'Quote',
  expense: 'Expense',
  defect: 'Defect',
  photo: 'Photo',
  chatMessage: 'Message',
};

/** Each record has at most one of these. */
const TITLE_FIELDS = [
  'name',
  'title',
  'item',
  'description',
  'caption',
  'note',
];

const FIELD_LABELS: Record<string, string> = {
  ageYears: 'property age',
  amount: 'amount',
  budgetSgd: 'budget',
  caption: 'caption',
  categoryId: 'category',
  categoryIds: 'scope',
  changeOrderId: 'change order',
  costDelta: 'cost difference',
  date: 'date',
  daysDelta: 'number of days added',
  defectId: 'defect',
  description: 'description',
  discount: 'discount',
  durationDays: 'duration',
  earliestStartDate: 'earliest start date',
  expenseId: 'expense',
  floorAreaSqm: 'floor area',
  item: 'name',
  items: 'list of items',
  lumpSum: 'lump sum',
  name: 'name',
  note: 'note',
  noWorkPeriods: 'no-work period',
  percentDone: 'progress',
  phone: 'phone number',
  predecessorIds: 'earlier task',
  quantityOverride: 'quantity',
  quoteId: 'quote',
  rateOverride: 'rate',
  reason: 'reason',
  room: 'room',
  startDate: 'start date',
  status: 'status',
  taskId: 'task',
  title: 'title',
  trade: 'trade',
  vendorId: 'vendor',
};

export interface RejectionText {
  title: string;
  /** The kind of record, with an expense's amount. */
  kind: string;
  reason: string;
  /** What Discard does to this record. */
  discardEffect: string;
}

function describeReason({ entity, rejection }: RejectedRecord): string {
  const fieldLabel = FIELD_LABELS[rejection.field ?? ''];
  switch (rejection.code) {
    case 'invalid_field':
      return fieldLabel
        ? `The ${fieldLabel} isn't valid.`
        : "One of the details isn't valid.";
    case 'unknown_reference':
      return `The ${fieldLabel ?? 'item'} it's linked to hasn't synced.`;
    case 'cycle':
      return 'This would create a loop with a change made on another device.';
    case 'handover_rule':
      return 'Handover must stay as the one last task, lasting one day.';
    case 'not_found':
      return "It's no longer in your account.";
    default:
      return rejection.code === 'limit_reached' && isLimitedEntity(entity)
        ? describeLimit(entity)
        : "This change couldn't be saved to your account.";
  }
}

function describeDiscardEffect(record: RejectedRecord): string {
  const noun = ENTITY_LABELS[record.entity].toLowerCase();
  if (record.server) {
    return `The ${noun} goes back to the version saved in your account.`;
  }
  return record.entity === 'project'
    ? 'This project is only on this phone, so it will be deleted with everything in it.'
    : `This ${noun} is only on this phone, so it will be deleted.`;
}

export function describeRejection(record: RejectedRecord): RejectionText {
  const fields = getFields(record);
  const label = ENTITY_LABELS[record.entity];
  const title = TITLE_FIELDS.map(name => fields[name]).find(Boolean) as
    string | undefined;
  const kind =
    record.entity === 'expense' && typeof fields.amount === 'number'
      ? `${formatMoney(toCents(fields.amount))} expense`
      : label;
  return {
    title: title ?? label,
    kind,
    reason: describeReason(record),
    discardEffect: describeDiscardEffect(record),
  };
}
