import { useMemo, useSyncExternalStore } from 'react';

import { usePhotoSession } from './usePhotoSession';
import { useRecords } from '../../../shared/hooks/useRecords';
import {
  getParentId,
  mergePhotos,
  type PendingPhoto,
  type PhotoItem,
} from '../domain/photoItem';

function usePendingPhotos(): readonly PendingPhoto[] {
  const { pending } = usePhotoSession().library;
  return useSyncExternalStore(pending.subscribe, pending.listPhotos);
}

/** A project's photos of every kind, uploaded or not, newest first. */
export function usePhotos(projectId: string): PhotoItem[] {
  const records = useRecords('photo', projectId);
  const pendingPhotos = usePendingPhotos();
  return useMemo(
    () =>
      mergePhotos(
        records,
        pendingPhotos.filter(photo => photo.projectId === projectId),
      ),
    [records, pendingPhotos, projectId],
  );
}

/** True while the form of an unsaved expense or defect has photos, which closing it would lose. */
export function useHasDraftPhotos(parentId: string): boolean {
  const { library } = usePhotoSession();
  return usePendingPhotos().some(
    photo =>
      !photo.isDiscarded &&
      getParentId(photo.details) === parentId &&
      library.isUnsaved(photo),
  );
}
