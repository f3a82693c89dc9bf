import type { EstimateLine } from '../../../shared/api/records';
import type { RecordEdit } from '../../../shared/application/store/applyEdit';
import type { UpdateFields } from '../../../shared/application/store/entityRules';

/** Returns the edits that save catalogue lines without overwriting another device's overrides. */
export function toGeneratedLineEdits(
  lines: readonly EstimateLine[],
): RecordEdit[] {
  return lines.map(({ id, projectId, ...fields }) => ({
    action: 'create',
    entity: 'estimateLine',
    id,
    fields,
    isGenerated: true,
  }));
}

export function toLineUpdateEdit(
  id: string,
  fields: UpdateFields<'estimateLine'>,
): RecordEdit {
  return { action: 'update', entity: 'estimateLine', id, fields };
}
