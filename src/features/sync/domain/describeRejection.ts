import { ENTITY_LABELS } from './describeRecord';
import {
  describeLimit,
  isLimitedEntity,
} from '../../../shared/application/store/recordLimits';
import type { RejectedRecord } from '../../../shared/application/sync/rejections';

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
  return {
    reason: describeReason(record),
    discardEffect: describeDiscardEffect(record),
  };
}
