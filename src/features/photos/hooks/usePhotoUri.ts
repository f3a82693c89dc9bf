import {
  type QueryClient,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { usePhotoSession } from './usePhotoSession';
import type { PhotoIdentity, PhotoVariant } from '../application/PhotoFiles';

const QUERY_KEY = 'photoUri';

/** Resolves to a local file, which is downloaded from `apiPath` on first use. */
export function usePhotoUri(
  photo: PhotoIdentity,
  variant: PhotoVariant,
  apiPath: string | null,
): UseQueryResult<string> {
  const { library } = usePhotoSession();
  return useQuery({
    queryKey: [QUERY_KEY, photo.id, variant],
    queryFn: () => library.files.loadUri(photo, variant, apiPath),
  });
}

export function retryFailedDownloads(queryClient: QueryClient): void {
  void queryClient.refetchQueries({
    queryKey: [QUERY_KEY],
    type: 'active',
    predicate: query => query.state.status === 'error',
  });
}
