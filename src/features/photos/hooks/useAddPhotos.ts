import { usePhotoSession } from './usePhotoSession';
import { type PhotoSource, usePhotoSource } from './usePhotoSource';
import { useServices } from '../../../shared/hooks/useServices';
import type { PhotoFilter } from '../../../shared/ui/routes/photosRoutes';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { useWriteAction } from '../../../shared/ui/useWriteAction';
import { createDetails } from '../domain/photoItem';

/** Stores picked photos as drafts and opens their form, preset so that they will match `defaults`. */
export function useAddPhotos(
  projectId: string,
  defaults: PhotoFilter,
): PhotoSource {
  const navigation = useRootNavigation();
  const { clock } = useServices();
  const { library } = usePhotoSession();
  const runWrite = useWriteAction();

  async function addDrafts(uris: string[]) {
    const details = createDetails(defaults, clock.getTime());
    const photoIds: string[] = [];
    try {
      for (const uri of uris) {
        photoIds.push(
          await library.addPhoto(projectId, uri, details, { isDraft: true }),
        );
      }
    } finally {
      // When storage fills up part of the way through, the stored photos still get their form.
      if (photoIds.length > 0) {
        navigation.navigate('NewPhotos', { projectId, photoIds });
      }
    }
  }

  return usePhotoSource(projectId, uris => runWrite(() => addDrafts(uris)));
}
