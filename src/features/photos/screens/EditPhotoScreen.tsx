import { type ReactElement, useState } from 'react';

import { useServices } from '../../../shared/hooks/useServices';
import { SaveButton } from '../../../shared/ui/form/SaveButton';
import { useScreenForm } from '../../../shared/ui/form/useScreenForm';
import type { RootScreenProps } from '../../../shared/ui/routes';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenScroll } from '../../../shared/ui/ScreenScroll';
import { PHOTO_SCHEMA, PhotoFields } from '../components/PhotoFields';
import { PhotoThumbnail } from '../components/PhotoThumbnail';
import type { PhotoItem } from '../domain/photoItem';
import { createTakenAt, getTakenDate } from '../domain/takenAt';
import { usePhotos } from '../hooks/usePhotos';
import { usePhotoSession } from '../hooks/usePhotoSession';

export function EditPhotoScreen({
  route,
}: RootScreenProps<'EditPhoto'>): ReactElement | null {
  const { projectId, photoId } = route.params;
  const photos = usePhotos(projectId);
  // The form stays open if another device deletes the photo, and saving then changes nothing.
  const [photo] = useState(() => photos.find(({ id }) => id === photoId));
  return photo ? <EditPhotoForm photo={photo} /> : null;
}

function EditPhotoForm({ photo }: { photo: PhotoItem }): ReactElement {
  const { clock } = useServices();
  const { library } = usePhotoSession();
  const form = useScreenForm({
    schema: PHOTO_SCHEMA,
    defaultValues: {
      kind: photo.kind,
      source: photo.source,
      caption: photo.caption,
      taskId: photo.taskId ?? '',
      date: getTakenDate(photo),
    },
    onSave: (_values, { date, ...changes }) =>
      library.updatePhoto(photo, {
        ...changes,
        ...(date && { takenAt: createTakenAt(date, clock.getTime()) }),
      }),
  });

  return (
    <Screen title="Edit photo" footer={<SaveButton form={form} />}>
      <ScreenScroll spacing="form">
        <PhotoThumbnail photo={photo} className="h-48 rounded-card" />
        <PhotoFields projectId={photo.projectId} control={form.control} />
      </ScreenScroll>
    </Screen>
  );
}
