import { useState } from 'react';

import type { EntityRecord } from '../../../shared/api/records';
import type {
  CreateFields,
  UpdateFields,
} from '../../../shared/application/store/entityRules';
import { useRecords } from '../../../shared/hooks/useRecords';
import { useRecordWriter } from '../../../shared/hooks/useRecordWriter';

type EditedEntity = 'expense' | 'vendor' | 'changeOrder';

interface RecordEditor<Entity extends EditedEntity> {
  /** The record as it was when the form opened, or undefined for a new one. */
  record: EntityRecord<Entity> | undefined;
  /**
   * Writes `changes` to the record. It creates one from `values` instead if the form is new, or if
   * another device has deleted the record meanwhile. Resolves to the record's id.
   */
  save: (
    values: CreateFields<Entity>,
    changes: UpdateFields<Entity>,
  ) => Promise<string>;
}

export function useRecordEditor<Entity extends EditedEntity>(
  entity: Entity,
  projectId: string,
  recordId: string | undefined,
): RecordEditor<Entity> {
  const writer = useRecordWriter();
  const currentRecord = useRecords(entity, projectId).find(
    ({ id }) => id === recordId,
  );
  const [record] = useState(currentRecord);

  async function save(
    values: CreateFields<Entity>,
    changes: UpdateFields<Entity>,
  ) {
    if (!currentRecord) {
      return writer.create(entity, projectId, values);
    }
    await writer.update(entity, projectId, currentRecord.id, changes);
    return currentRecord.id;
  }

  return { record, save };
}
