import { useEffect, useEffectEvent } from 'react';

import { usePhotoSession } from './usePhotoSession';

/** Drops the unsaved photos of a form when it closes. `ids` are of photos or of their parent. */
export function useDiscardOnUnmount(ids: readonly string[]): void {
  const { library } = usePhotoSession();
  const discardPhotos = useEffectEvent(() => {
    // After a storage failure the photos stay, and the next start recovers them.
    library.discardUnsavedPhotos(ids).catch(() => undefined);
  });
  useEffect(() => () => discardPhotos(), []);
}
