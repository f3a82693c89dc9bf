import { queryKeys } from './queryKeys';
import { useUserSession } from './useSession';
import { useStoreQuery } from './useStoreQuery';
import type { Project } from '../api/records';

/** The user's projects, newest first. It loads none of their records. */
export function useProjects(): Project[] {
  const { store } = useUserSession();
  return useStoreQuery(queryKeys.projects, () => store.listProjects());
}
