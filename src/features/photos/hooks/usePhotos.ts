import { useMemo, useSyncExternalStore } from 'react';

import { useRecords } from '../../../shared/hooks/useRecords';
import {
  mergePhotos,
  type PendingPhoto,
  type PhotoItem,
} from '../domain/photoItem';
import { usePhotoSession } from './usePhotoSession';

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

/** The number of photos, in all projects, that signing out would lose. */
export function usePendingPhotoCount(): number {
  return usePendingPhotos().filter(photo => !photo.isDiscarded).length;
}
