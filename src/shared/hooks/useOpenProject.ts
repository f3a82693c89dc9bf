import { useQuery } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';
import { useProjects } from './useProjects';
import { useUserSession } from './useSession';

export interface OpenProjectResult {
  status: 'loading' | 'failed' | 'deleted' | 'open';
  retry: () => void;
}

/**
 * Loads a project's records into memory. The navigator wraps every screen that has a `projectId`
 * parameter in `ProjectGate`, which calls this hook and mounts the screen only while the status is
 * `open`. Screens therefore read `useProject` and `useRecords` synchronously, and have no loading
 * or project-deleted state of their own.
 */
export function useOpenProject(projectId: string): OpenProjectResult {
  const { store } = useUserSession();
  const hasProject = useProjects().some(({ id }) => id === projectId);
  const { isError, isSuccess, refetch } = useQuery({
    queryKey: queryKeys.projectLoad(projectId),
    queryFn: () => store.loadProjects([projectId]).then(() => true),
    initialData: () => store.isProjectLoaded(projectId) || undefined,
  });
  const retry = () => void refetch();

  if (!hasProject) {
    return { status: 'deleted', retry };
  }
  if (isSuccess) {
    return { status: 'open', retry };
  }
  return { status: isError ? 'failed' : 'loading', retry };
}
