import { useQuery } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';
import { useUserSession } from './useSession';
import type { ProjectSummary } from '../application/store/manifest';

/**
 * The figures of the Projects list by project id, without loading any project's records. A summary
 * follows an edit after a short delay, and is missing until a new project's first one is stored.
 */
export function useProjectSummaries(): Record<string, ProjectSummary> {
  const { store } = useUserSession();
  const readSummaries = () => store.getSummaries();
  return useQuery({
    queryKey: queryKeys.projectSummaries,
    queryFn: readSummaries,
    initialData: readSummaries,
  }).data;
}
