import type { ReactElement } from 'react';
import { z } from 'zod';

import { useRecordEditor } from '../../../shared/hooks/useRecordEditor';
import { useRecordWriter } from '../../../shared/hooks/useRecordWriter';
import { DeleteButton } from '../../../shared/ui/DeleteButton';
import {
  createNameRule,
  NOTE_RULE,
  OPTIONAL_ID_RULE,
} from '../../../shared/ui/form/fieldRules';
import { SaveButton } from '../../../shared/ui/form/SaveButton';
import { SegmentedField } from '../../../shared/ui/form/SegmentedField';
import { TextField } from '../../../shared/ui/form/TextField';
import { useScreenForm } from '../../../shared/ui/form/useScreenForm';
import type { RootScreenProps } from '../../../shared/ui/routes';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenScroll } from '../../../shared/ui/ScreenScroll';
import { VendorField } from '../../costs';
import { AttachmentPhotos, useHasDraftPhotos } from '../../photos';
import { RoomField } from '../components/RoomField';
import { STATUS_LABELS, STATUSES } from '../domain/defectStatus';

const DEFECT_SCHEMA = z.object({
  room: createNameRule('Enter or pick a room'),
  description: NOTE_RULE.min(1, 'Describe what needs fixing'),
  vendorId: OPTIONAL_ID_RULE,
  status: z.enum(STATUSES),
});

const STATUS_OPTIONS = STATUSES.map(value => ({
  value,
  label: STATUS_LABELS[value],
}));

export function DefectFormScreen({
  route,
}: RootScreenProps<'DefectForm'>): ReactElement {
  const { projectId, defectId } = route.params;
  const writer = useRecordWriter();
  const {
    record: defect,
    recordId,
    save,
  } = useRecordEditor('defect', projectId, defectId);
  const form = useScreenForm({
    schema: DEFECT_SCHEMA,
    defaultValues: {
      room: defect?.room ?? '',
      description: defect?.description ?? '',
      vendorId: defect?.vendorId ?? '',
      status: defect?.status ?? 'open',
    },
    hasUnsavedContent: useHasDraftPhotos(recordId),
    onSave: save,
  });
  const { control } = form;

  return (
    <Screen
      title={defect ? 'Edit defect' : 'New defect'}
      actions={
        defect ? (
          <DeleteButton
            label="Delete defect"
            getConfirmation={() => ({
              title: 'Delete this defect?',
              message: 'Its photos are deleted too.',
            })}
            onDelete={() => writer.delete('defect', projectId, defect.id)}
            onDeleted={form.leave}
          />
        ) : null
      }
      footer={<SaveButton form={form} />}
    >
      <ScreenScroll spacing="form">
        <AttachmentPhotos
          projectId={projectId}
          kind="defect"
          parentId={recordId}
        />
        <RoomField projectId={projectId} control={control} name="room" />
        <TextField
          control={control}
          name="description"
          label="What needs fixing?"
          placeholder="Such as a hollow tile beside the sink"
          multiline
        />
        <VendorField projectId={projectId} control={control} name="vendorId" />
        <SegmentedField
          control={control}
          name="status"
          label="Status"
          hint="Fixed means the vendor says so. Checked means you have seen it."
          options={STATUS_OPTIONS}
        />
      </ScreenScroll>
    </Screen>
  );
}
