import { useState } from 'react';

import { useRecords } from './useRecords';
import { useRecordWriter } from './useRecordWriter';
import { useServices } from './useServices';
import type { EntityRecord } from '../api/records';
import type { RecordEdit } from '../application/store/applyEdit';
import type {
  CreateFields,
  UpdateFields,
} from '../application/store/entityRules';

type EditedEntity = 'expense' | 'vendor' | 'changeOrder' | 'defect';

interface RecordEditor<Entity extends EditedEntity> {
  /** The record as it was when the form opened, or undefined for a new one. */
  record: EntityRecord<Entity> | undefined;
  /** The id that `save` writes to. */
  recordId: string;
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
  existingId: string | undefined,
): RecordEditor<Entity> {
  const writer = useRecordWriter();
  const { createId } = useServices();
  const currentRecord = useRecords(entity, projectId).find(
    ({ id }) => id === existingId,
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

  return { record, recordId: currentRecord?.id ?? newId, save };
}
