import { useIsFocused } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useEffect, useState } from 'react';
import { StatusBar } from 'react-native';

import { formatDate } from '../../../shared/domain/calendar/formatDate';
import { useToday } from '../../../shared/hooks/useToday';
import { IconButton } from '../../../shared/ui/IconButton';
import { showNotice } from '../../../shared/ui/notices';
import type { RootScreenProps } from '../../../shared/ui/routes';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { Screen } from '../../../shared/ui/Screen';
import { ThemeProvider } from '../../../shared/ui/theme/ThemeProvider';
import { useConfirm } from '../../../shared/ui/useConfirm';
import { useWriteAction } from '../../../shared/ui/useWriteAction';
import { PagerControls } from '../components/PagerControls';
import { PhotoCaption } from '../components/PhotoCaption';
import { PhotoPager } from '../components/PhotoPager';
import { PhotoStatus } from '../components/PhotoStatus';
import { filterPhotos, GALLERY_FILTER } from '../domain/filterPhotos';
import { isAttachment, type PhotoItem } from '../domain/photoItem';
import { getTakenDate } from '../domain/takenAt';
import { usePhotos } from '../hooks/usePhotos';
import { usePhotoSession } from '../hooks/usePhotoSession';

export function PhotoViewerScreen({
  route,
}: RootScreenProps<'PhotoViewer'>): ReactElement | null {
  const { projectId, photoId, filter = GALLERY_FILTER } = route.params;
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();
  const confirm = useConfirm();
  const runWrite = useWriteAction();
  const today = useToday();
  const { library } = usePhotoSession();
  const photos = filterPhotos(usePhotos(projectId), filter);

  // The id follows the photo when others are added. The index selects its successor after a deletion.
  const [selection, setSelection] = useState(() => ({
    id: photoId,
    index: photos.findIndex(({ id }) => id === photoId),
  }));
  const photo =
    photos.find(({ id }) => id === selection.id) ??
    photos[selection.index] ??
    photos.at(-1);

  useEffect(() => {
    if (!photo && isFocused) {
      navigation.goBack();
    }
  }, [isFocused, navigation, photo]);

  if (!photo) {
    return null;
  }
  const index = photos.indexOf(photo);
  const hasSeveralPhotos = photos.length > 1;

  function selectPhoto(nextIndex: number) {
    const nextPhoto = photos[nextIndex];
    if (nextPhoto) {
      setSelection({ id: nextPhoto.id, index: nextIndex });
    }
  }

  async function deletePhoto(target: PhotoItem) {
    const isConfirmed = await confirm({
      title: 'Delete this photo?',
      message: 'It will be removed from this project on all your devices.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await library.deletePhoto(target);
      showNotice('Photo deleted');
    }
  }

  return (
    <ThemeProvider scheme="dark">
      {isFocused ? <StatusBar barStyle="light-content" /> : null}
      <Screen
        title={formatDate(getTakenDate(photo), today)}
        subtitle={
          hasSeveralPhotos ? `${index + 1} of ${photos.length}` : undefined
        }
        shouldShowSyncStatus={false}
        actions={
          <>
            {isAttachment(photo) ? null : (
              <IconButton
                icon={Pencil}
                label="Edit photo"
                onPress={() =>
                  navigation.navigate('EditPhoto', {
                    projectId,
                    photoId: photo.id,
                  })
                }
              />
            )}
            <IconButton
              icon={Trash2}
              label="Delete photo"
              onPress={() => runWrite(() => deletePhoto(photo))}
            />
          </>
        }
        footer={
          <>
            <PhotoStatus photo={photo} />
            <PhotoCaption key={photo.id} photo={photo} />
          </>
        }
      >
        <PhotoPager photos={photos} photo={photo} onIndexChange={selectPhoto} />
        {hasSeveralPhotos ? (
          <PagerControls
            photos={photos}
            index={index}
            onIndexChange={selectPhoto}
          />
        ) : null}
      </Screen>
    </ThemeProvider>
  );
}
