import type { ReactElement } from 'react';

import { useServices } from '../../../shared/hooks/useServices';
import { useToday } from '../../../shared/hooks/useToday';
import { SaveButton } from '../../../shared/ui/form/SaveButton';
import { useScreenForm } from '../../../shared/ui/form/useScreenForm';
import type { RootScreenProps } from '../../../shared/ui/routes';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenScroll } from '../../../shared/ui/ScreenScroll';
import { useWriteAction } from '../../../shared/ui/useWriteAction';
import { PHOTO_SCHEMA, PhotoFields } from '../components/PhotoFields';
import { PickedPhotos } from '../components/PickedPhotos';
import { createTakenAt } from '../domain/takenAt';
import { useDiscardOnUnmount } from '../hooks/useDiscardOnUnmount';
import { usePhotos } from '../hooks/usePhotos';
import { usePhotoSession } from '../hooks/usePhotoSession';

export function NewPhotosScreen({
  route,
}: RootScreenProps<'NewPhotos'>): ReactElement {
  const { projectId, photoIds } = route.params;
  const { clock } = useServices();
  const { library } = usePhotoSession();
  const runWrite = useWriteAction();
  const projectPhotos = usePhotos(projectId);
  const photos = photoIds.flatMap(
    photoId => projectPhotos.find(({ id }) => id === photoId) ?? [],
  );
  useDiscardOnUnmount(photoIds);

  const form = useScreenForm({
    schema: PHOTO_SCHEMA,
    defaultValues: {
      kind: photos[0]?.kind ?? 'progress',
      source: photos[0]?.source ?? 'own',
      caption: '',
      taskId: photos[0]?.taskId ?? '',
      date: useToday(),
    },
    hasUnsavedContent: true,
    async onSave({ date, ...fields }) {
      const now = clock.getTime();
      for (const [index, { id }] of photos.entries()) {
        await library.saveDraft(id, {
          ...fields,
          expenseId: null,
          defectId: null,
          takenAt: createTakenAt(date, now, index),
        });
      }
    },
  });

  const isSingle = photos.length === 1;
  return (
    <Screen
      title={isSingle ? 'New photo' : `${photos.length} new photos`}
      subtitle={isSingle ? undefined : 'These details apply to all of them'}
      footer={<SaveButton form={form} />}
    >
      <ScreenScroll spacing="form">
        <PickedPhotos
          photos={photos}
          onRemove={({ id }) =>
            runWrite(() => library.discardUnsavedPhotos([id]))
          }
        />
        <PhotoFields projectId={projectId} control={form.control} />
      </ScreenScroll>
    </Screen>
  );
}
