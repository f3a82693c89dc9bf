import { queryKeys } from './queryKeys';
import { useUserSession } from './useSession';
import { useStoreQuery } from './useStoreQuery';
import type { Project } from '../api/records';

/** Requires an open project: see `useOpenProject`. */
export function useProject(projectId: string): Project {
  const { store } = useUserSession();
  return useStoreQuery(queryKeys.project(projectId), () => {
    const project = store.findProject(projectId);
    if (!project) {
      throw new Error(`Project ${projectId} does not exist.`);
    }
    return project;
  });
}
