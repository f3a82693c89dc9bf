import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';

import { useServices } from '../../../shared/hooks/useServices';
import { useSession } from '../../../shared/hooks/useSession';
import { PhotoLibrary } from '../application/PhotoLibrary';
import { UploadQueue } from '../application/UploadQueue';
import { PhotoSessionContext } from '../hooks/usePhotoSession';
import { retryFailedDownloads } from '../hooks/usePhotoUri';

interface PhotosProviderProps {
  children: ReactNode;
}

/** Runs the upload queue whenever a user is signed in. Requires `SessionProvider`. */
export function PhotosProvider({
  children,
}: PhotosProviderProps): ReactElement {
  const services = useServices();
  const queryClient = useQueryClient();
  const session = useSession();
  const userSession =
    session.status === 'signedIn' ? session.userSession : null;

  const photoSession = useMemo(() => {
    if (!userSession) {
      return null;
    }
    const library = new PhotoLibrary(userSession, services);
    const uploadQueue = new UploadQueue(library, userSession, services);
    return { library, uploadQueue };
  }, [services, userSession]);

  useEffect(() => {
    photoSession?.uploadQueue.start();
    return () => photoSession?.uploadQueue.stop();
  }, [photoSession]);

  useEffect(
    () =>
      userSession?.syncEngine.subscribeToSuccess(() =>
        retryFailedDownloads(queryClient),
      ),
    [queryClient, userSession],
  );

  return (
    <PhotoSessionContext value={photoSession}>{children}</PhotoSessionContext>
  );
}
