import { notifyManager, type QueryClient } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';
import type { UserSession } from '../application/session/UserSession';
import type { StoreEvent } from '../application/store/LocalStore';

/** Keeps the query cache equal to the session's data. Returns the function that disconnects it. */
export function connectQueryClient(
  queryClient: QueryClient,
  { catalogueCache, store, syncEngine }: UserSession,
): () => void {
  const replaceData = (queryKey: readonly string[], read: () => unknown) =>
    queryClient.setQueriesData({ queryKey, exact: true }, read);

  const publishStoreEvent = (event: StoreEvent) => {
    for (const { entity, projectId } of event) {
      if (entity === 'project') {
        replaceData(queryKeys.projects, () => store.listProjects());
        // Undefined leaves a deleted project's last value for the screens that are closing.
        replaceData(queryKeys.project(projectId), () =>
          store.findProject(projectId),
        );
      } else {
        replaceData(queryKeys.records(entity, projectId), () =>
          store.getProjectRecords(projectId).listRecords(entity),
        );
      }
    }
    replaceData(queryKeys.projectSummaries, () => store.getSummaries());
    void queryClient.invalidateQueries({ queryKey: queryKeys.unsyncedRecords });
  };

  const unsubscribers = [
    store.subscribe(event =>
      notifyManager.batch(() => publishStoreEvent(event)),
    ),
    catalogueCache.subscribe(() =>
      replaceData(queryKeys.catalogue, () => catalogueCache.getCatalogue()),
    ),
    syncEngine.subscribe(() =>
      replaceData(queryKeys.syncStatus, () => syncEngine.getStatus()),
    ),
  ];
  return () => {
    unsubscribers.forEach(unsubscribe => unsubscribe());
    queryClient.clear();
  };
}
