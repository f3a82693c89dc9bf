import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';

import { ActionMenu } from '../../../shared/ui/ActionMenu';
import { Banner } from '../../../shared/ui/Banner';
import { Button } from '../../../shared/ui/Button';
import type { CameraStatus } from '../hooks/useCameraAccess';
import type { PhotoSource } from '../hooks/usePhotoSource';

const EXPLANATIONS = {
  camera: {
    title: 'Camera access is off',
    message:
      'RenoKira needs the camera to photograph your renovation. Allow it in Settings, or choose from your gallery.',
  },
  gallery: {
    title: 'Gallery access is off',
    message:
      'RenoKira needs it to add the photos that you choose, and sees no others. Allow it in Settings.',
  },
};

const CAMERA_PROBLEMS: Partial<Record<CameraStatus, string>> = {
  blocked: 'Needs camera access',
  unavailable: 'Not available on this device',
};

interface PhotoSourceSheetProps {
  source: PhotoSource;
  title?: string;
}

export function PhotoSourceSheet({
  source,
  title = 'Add photo',
}: PhotoSourceSheetProps): ReactElement {
  const { cameraStatus, deniedSources, pickPhotos } = source;
  const cameraProblem = cameraStatus && CAMERA_PROBLEMS[cameraStatus];
  return (
    <ActionMenu
      title={title}
      subtitle="Only you can see your photos"
      isOpen={source.isSheetOpen}
      onClose={source.closeSheet}
      actions={[
        {
          label: 'Take photo',
          description: cameraProblem ?? 'Use the camera now',
          icon: Camera,
          isDisabled: cameraProblem !== undefined,
          onPress: () => pickPhotos('camera'),
        },
        {
          label: 'Choose from gallery',
          description: 'Pick one or several',
          icon: Images,
          onPress: () => pickPhotos('gallery'),
        },
      ]}
    >
      {deniedSources.map(name => (
        <Banner key={name} tone="warning" icon={Lock} {...EXPLANATIONS[name]} />
      ))}
      {deniedSources.length > 0 ? (
        <Button
          label="Open settings"
          icon={Settings}
          onPress={source.openSettings}
        />
      ) : null}
    </ActionMenu>
  );
}
