import { queryKeys } from './queryKeys';
import { useUserSession } from './useSession';
import { useStoreQuery } from './useStoreQuery';
import type { Catalogue } from '../api/catalogue';

/** The device's copy. A signed-in user always has one. */
export function useCatalogue(): Catalogue {
  const { catalogueCache } = useUserSession();
  return useStoreQuery(queryKeys.catalogue, () =>
    catalogueCache.getCatalogue(),
  );
}
