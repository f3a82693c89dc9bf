import { type ReactElement, useState } from 'react';

import { useServices } from '../../../shared/hooks/useServices';
import { useToday } from '../../../shared/hooks/useToday';
import { SaveButton } from '../../../shared/ui/form/SaveButton';
import { useScreenForm } from '../../../shared/ui/form/useScreenForm';
import type { RootScreenProps } from '../../../shared/ui/routes';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenScroll } from '../../../shared/ui/ScreenScroll';
import { PHOTO_SCHEMA, PhotoFields } from '../components/PhotoFields';
import { PickedPhotos } from '../components/PickedPhotos';
import { createTakenAt } from '../domain/takenAt';
import { usePhotoSession } from '../hooks/usePhotoSession';

export function NewPhotosScreen({
  route,
}: RootScreenProps<'NewPhotos'>): ReactElement {
  const { projectId, defaults } = route.params;
  const { clock } = useServices();
  const { library } = usePhotoSession();
  const [uris, setUris] = useState(route.params.uris);
  // Saving again after a failure part of the way through must not add a photo twice.
  const [savedUris] = useState(() => new Set<string>());

  const form = useScreenForm({
    schema: PHOTO_SCHEMA,
    defaultValues: {
      kind: defaults?.kind ?? 'progress',
      source: defaults?.source ?? 'own',
      caption: '',
      taskId: defaults?.taskId ?? '',
      date: useToday(),
    },
    hasUnsavedContent: true,
    async onSave({ date, ...fields }) {
      const now = clock.getTime();
      for (const uri of uris.filter(item => !savedUris.has(item))) {
        await library.addPhoto(projectId, uri, {
          ...fields,
          expenseId: null,
          defectId: null,
          takenAt: createTakenAt(date, now, uris.indexOf(uri)),
        });
        savedUris.add(uri);
      }
    },
  });

  const isSingle = uris.length === 1;
  return (
    <Screen
      title={isSingle ? 'New photo' : `${uris.length} new photos`}
      subtitle={isSingle ? undefined : 'These details apply to all of them'}
      footer={<SaveButton form={form} />}
    >
      <ScreenScroll spacing="form">
        <PickedPhotos
          uris={uris}
          onRemove={uri => setUris(uris.filter(item => item !== uri))}
        />
        <PhotoFields projectId={projectId} control={form.control} />
      </ScreenScroll>
    </Screen>
  );
}
