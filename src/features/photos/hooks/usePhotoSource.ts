import { useEffect, useState } from 'react';

import { type CameraStatus, useCameraAccess } from './useCameraAccess';
import { usePhotos } from './usePhotos';
import type { PickerResult } from '../../../shared/application/ports/PhotoPicker';
import {
  describeLimit,
  RECORD_LIMITS,
} from '../../../shared/application/store/recordLimits';
import { useServices } from '../../../shared/hooks/useServices';
import { showNotice } from '../../../shared/ui/notices';
import { checkPickedPhotos } from '../domain/checkPickedPhotos';

/** The picker resizes a whole selection before it returns. */
const MAX_SELECTION_COUNT = 30;

export type PhotoSourceName = 'camera' | 'gallery';

/** The state of `PhotoSourceSheet`. */
export interface PhotoSource {
  isSheetOpen: boolean;
  cameraStatus: CameraStatus | undefined;
  deniedSources: PhotoSourceName[];
  openSheet: () => void;
  closeSheet: () => void;
  openSettings: () => void;
  pickPhotos: (source: PhotoSourceName) => void;
}

/** Gets photos from the camera or the gallery, and passes their temporary files to `onPick`. */
export function usePhotoSource(
  projectId: string,
  onPick: (uris: string[]) => void,
): PhotoSource {
  const { appLifecycle, photoPicker } = useServices();
  const camera = useCameraAccess();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The gallery has no permission to check; only the picker's result shows a refusal.
  const [lastDenied, setLastDenied] = useState<PhotoSourceName | null>(null);
  const photoCount = usePhotos(projectId).length;
  const remainingCount = RECORD_LIMITS.photo.maximum - photoCount;

  async function launchPicker(source: PhotoSourceName): Promise<PickerResult> {
    if (source === 'gallery') {
      const maxCount = Math.min(remainingCount, MAX_SELECTION_COUNT);
      return photoPicker.choosePhotos(maxCount);
    }
    const status = await camera.requestAccess();
    if (status === 'granted') {
      return photoPicker.takePhoto();
    }
    return { status: status === 'unavailable' ? 'unavailable' : 'denied' };
  }

  function handleResult(source: PhotoSourceName, result: PickerResult) {
    setLastDenied(result.status === 'denied' ? source : null);
    if (result.status === 'picked') {
      const { uris, warning } = checkPickedPhotos(
        result.photos,
        remainingCount,
      );
      if (warning) {
        showNotice(warning, 'error');
      }
      if (uris.length > 0) {
        onPick(uris);
      }
    } else if (result.status === 'denied') {
      setIsSheetOpen(true);
    } else if (result.status === 'unavailable') {
      showNotice("The camera isn't available. Use your gallery.", 'error');
    } else if (result.status === 'failed') {
      showNotice("Couldn't get that photo. Please try again.", 'error');
    }
  }

  // The user may have changed the setting while away.
  useEffect(
    () => appLifecycle.subscribe(() => setLastDenied(null)),
    [appLifecycle],
  );

  const isCameraDenied =
    camera.status === 'blocked' || camera.status === 'refused';
  return {
    isSheetOpen,
    cameraStatus: camera.status,
    deniedSources: (['camera', 'gallery'] as const).filter(
      source =>
        source === lastDenied || (source === 'camera' && isCameraDenied),
    ),
    openSheet: () =>
      remainingCount > 0
        ? setIsSheetOpen(true)
        : showNotice(describeLimit('photo'), 'error'),
    closeSheet: () => setIsSheetOpen(false),
    openSettings() {
      setLastDenied(null);
      camera.openSettings().catch(() => {
        setIsSheetOpen(false);
        showNotice("Open your phone's Settings, then RenoKira.", 'info');
      });
    },
    pickPhotos: source =>
      void launchPicker(source).then(
        result => handleResult(source, result),
        () => handleResult(source, { status: 'failed' }),
      ),
  };
}
