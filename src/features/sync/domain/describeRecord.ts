import type { EntityName } from '../../../shared/api/records';
import {
  type Fields,
  getFields,
  type StoredRecord,
} from '../../../shared/application/store/StoredRecord';
import { toCents } from '../../../shared/domain/money/cents';
import { formatMoney } from '../../../shared/domain/money/formatMoney';

export const ENTITY_LABELS: Record<EntityName, string> = {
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

export interface RecordText {
  title: string;
  /** The kind of record and its project, such as "$500 expense · Tampines flat". */
  subtitle: string;
}

function describeKind(entity: EntityName, fields: Fields): string {
  if (entity !== 'expense' || typeof fields.amount !== 'number') {
    return ENTITY_LABELS[entity];
  }
  const noun = fields.isRefund ? 'refund' : 'expense';
  return `${formatMoney(toCents(fields.amount))} ${noun}`;
}

export function describeRecord(
  record: StoredRecord,
  projectName: string | undefined,
): RecordText {
  const { entity } = record;
  const fields = getFields(record);
  const name = TITLE_FIELDS.map(field => fields[field]).find(Boolean) as
    string | undefined;
  const kind = describeKind(entity, fields);
  return {
    title: name ?? kind,
    subtitle: [name && kind, entity !== 'project' && projectName]
      .filter(Boolean)
      .join(' · '),
  };
}
