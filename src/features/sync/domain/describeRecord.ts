import type { EntityName } from '../../../shared/api/records';
import {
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

export function describeRecord(
  record: StoredRecord,
  projectName: string | undefined,
): RecordText {
  const { entity } = record;
  const fields = getFields(record);
  const name = TITLE_FIELDS.map(field => fields[field]).find(Boolean) as
    string | undefined;
  const kind =
    entity === 'expense' && typeof fields.amount === 'number'
      ? `${formatMoney(toCents(fields.amount))} expense`
      : ENTITY_LABELS[entity];
  return {
    title: name ?? kind,
    subtitle: [name && kind, entity !== 'project' && projectName]
      .filter(Boolean)
      .join(' · '),
  };
}
