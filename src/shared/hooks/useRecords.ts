import { queryKeys } from './queryKeys';
import { useUserSession } from './useSession';
import { useStoreQuery } from './useStoreQuery';
import type { EntityName, EntityRecord } from '../api/records';

/**
 * A project's records of one entity, in no defined order. The array and each record keep their
 * identity until they change, so do not mutate them: sort a copy. References to deleted records
 * read as none. Requires an open project: see `useOpenProject`.
 */
export function useRecords<Entity extends Exclude<EntityName, 'project'>>(
  entity: Entity,
  projectId: string,
): EntityRecord<Entity>[] {
  const { store } = useUserSession();
  return useStoreQuery(queryKeys.records(entity, projectId), () =>
    store.getProjectRecords(projectId).listRecords(entity),
  );
}
