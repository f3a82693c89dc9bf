/**
 * The rejections that the user must resolve. The server also rejects every child of a project that
 * it refused to create; those follow the project, so they are left out.
 */
import type { LocalStore } from '../store/LocalStore';
import type { RecordRejection, StoredRecord } from '../store/StoredRecord';

export type RejectedRecord = StoredRecord & { rejection: RecordRejection };

function isProjectRefused(store: LocalStore, projectId: string): boolean {
  const project = store.findStoredProject(projectId);
  return Boolean(project?.rejection && !project.server);
}

export function countRejections(store: LocalStore): number {
  return store
    .listProjectIds()
    .map(id =>
      isProjectRefused(store, id) ? 1 : store.getEntry(id).counts.rejected,
    )
    .reduce((total, count) => total + count, 0);
}

export async function listRejections(
  store: LocalStore,
): Promise<RejectedRecord[]> {
  const records = await store.listUnsyncedRecords();
  return records
    .filter((record): record is RejectedRecord => record.rejection !== null)
    .filter(
      ({ entity, projectId }) =>
        entity === 'project' || !isProjectRefused(store, projectId),
    );
}
