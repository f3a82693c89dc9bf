import type { RecordEdit } from './applyEdit';
import type { TaskChanges } from '../../domain/schedule/taskChanges';

export function toTaskEdits({
  created = [],
  relinked = [],
  deletedIds = [],
}: Partial<TaskChanges>): RecordEdit[] {
  return [
    ...created.map(({ id, projectId, ...fields }): RecordEdit => ({
      action: 'create',
      entity: 'task',
      id,
      fields,
    })),
    ...relinked.map(({ id, ...fields }): RecordEdit => ({
      action: 'update',
      entity: 'task',
      id,
      fields,
    })),
    ...deletedIds.map((id): RecordEdit => ({
      action: 'delete',
      entity: 'task',
      id,
    })),
  ];
}
