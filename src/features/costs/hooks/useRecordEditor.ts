import { useState } from 'react';

import type { EntityRecord } from '../../../shared/api/records';
import type { RecordEdit } from '../../../shared/application/store/applyEdit';
import type {
  CreateFields,
  UpdateFields,
} from '../../../shared/application/store/entityRules';
import { useRecords } from '../../../shared/hooks/useRecords';
import { useRecordWriter } from '../../../shared/hooks/useRecordWriter';
import { useServices } from '../../../shared/hooks/useServices';

type EditedEntity = 'expense' | 'vendor' | 'changeOrder';

interface RecordEditor<Entity extends EditedEntity> {
  /** The record as it was when the form opened, or undefined for a new one. */
  record: EntityRecord<Entity> | undefined;
  /** The id that `save` writes to. */
  id: string;
  /**
   * Writes `changes` to the record. It creates one from `values` instead if the form is new, or if
   * another device has deleted the record meanwhile.
   */
  save: (
    values: CreateFields<Entity>,
    changes: UpdateFields<Entity>,
  ) => Promise<void>;
}

export function useRecordEditor<Entity extends EditedEntity>(
  entity: Entity,
  projectId: string,
  recordId: string | undefined,
): RecordEditor<Entity> {
  const writer = useRecordWriter();
  const { createId } = useServices();
  const currentRecord = useRecords(entity, projectId).find(
    ({ id }) => id === recordId,
  );
  const [record] = useState(currentRecord);
  const [newId] = useState(createId);

  function save(values: CreateFields<Entity>, changes: UpdateFields<Entity>) {
    if (currentRecord) {
      return writer.update(entity, projectId, currentRecord.id, changes);
    }
    const edit = { action: 'create', entity, id: newId, fields: values };
    return writer.write(projectId, [edit as RecordEdit]);
  }

  return { record, id: currentRecord?.id ?? newId, save };
}
