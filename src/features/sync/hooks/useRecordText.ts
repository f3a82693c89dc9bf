import type { StoredRecord } from '../../../shared/application/store/StoredRecord';
import { useProjects } from '../../../shared/hooks/useProjects';
import { describeRecord, type RecordText } from '../domain/describeRecord';

export function useRecordText(record: StoredRecord): RecordText {
  const project = useProjects().find(({ id }) => id === record.projectId);
  return describeRecord(record, project?.name);
}
