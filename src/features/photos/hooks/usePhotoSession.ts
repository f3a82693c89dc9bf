import { createContext, useContext } from 'react';

import type { PhotoLibrary } from '../application/PhotoLibrary';
import type { UploadQueue } from '../application/UploadQueue';

export interface PhotoSession {
  library: PhotoLibrary;
  uploadQueue: UploadQueue;
}

export const PhotoSessionContext = createContext<PhotoSession | null>(null);

export function usePhotoSession(): PhotoSession {
  const photoSession = useContext(PhotoSessionContext);
  if (!photoSession) {
    throw new Error('Photo hooks require PhotosProvider and a signed-in user.');
  }
  return photoSession;
}
