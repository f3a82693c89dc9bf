import { useSyncExternalStore } from 'react';

import { usePhotoSession } from './usePhotoSession';
import { createSharedSelector } from '../../../shared/hooks/createSharedSelector';
import { useRecords } from '../../../shared/hooks/useRecords';
import { mergePhotos, type PhotoItem } from '../domain/photoItem';

const selectPhotos = createSharedSelector(mergePhotos);

/** A project's photos of every kind, uploaded or not, newest first. Computed once per change. */
export function usePhotos(projectId: string): PhotoItem[] {
  const { pending } = usePhotoSession().library;
  return selectPhotos(
    useRecords('photo', projectId),
    useSyncExternalStore(pending.subscribe, pending.listPhotos),
    projectId,
  );
}

/** True while the form of an unsaved expense or defect has photos, which closing it would lose. */
export function useHasDraftPhotos(parentId: string): boolean {
  const { library } = usePhotoSession();
  return useSyncExternalStore(library.subscribe, () =>
    library.hasUnsavedPhotos(parentId),
  );
}
