import { type PhotoSource, usePhotoSource } from './usePhotoSource';
import type { PhotoFilter } from '../../../shared/ui/routes/photosRoutes';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';

/** Picks gallery photos and opens their form, preset so that they will match `defaults`. */
export function useAddPhotos(
  projectId: string,
  defaults: PhotoFilter,
): PhotoSource {
  const navigation = useRootNavigation();
  return usePhotoSource(projectId, uris =>
    navigation.navigate('NewPhotos', { projectId, uris, defaults }),
  );
}
