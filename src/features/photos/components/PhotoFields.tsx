import { type ReactElement, useMemo } from 'react';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { useRecords } from '../../../shared/hooks/useRecords';
import { DateField } from '../../../shared/ui/form/DateField';
import {
  DATE_RULE,
  NOTE_RULE,
  OPTIONAL_ID_RULE,
} from '../../../shared/ui/form/fieldRules';
import { SegmentedField } from '../../../shared/ui/form/SegmentedField';
import { SelectField } from '../../../shared/ui/form/SelectField';
import { TextField } from '../../../shared/ui/form/TextField';
import { KIND_OPTIONS, SOURCE_OPTIONS } from '../domain/photoText';

export const PHOTO_SCHEMA = z.object({
  kind: z.enum(['inspiration', 'progress', 'receipt', 'defect']),
  source: z.enum(['own', 'contractor']),
  caption: NOTE_RULE,
  taskId: OPTIONAL_ID_RULE,
  date: DATE_RULE.refine(date => date > '1970-12-31', 'Choose a later date'),
});

interface PhotoFieldsProps {
  projectId: string;
  control: Control<
    z.input<typeof PHOTO_SCHEMA>,
    unknown,
    z.output<typeof PHOTO_SCHEMA>
  >;
}

export function PhotoFields({
  projectId,
  control,
}: PhotoFieldsProps): ReactElement {
  const tasks = useRecords('task', projectId);
  const taskOptions = useMemo(
    () => [
      { value: '', label: 'No task' },
      ...[...tasks]
        .sort((a, b) => a.order - b.order)
        .map(({ id, name }) => ({ value: id, label: name })),
    ],
    [tasks],
  );
  return (
    <>
      <TextField
        control={control}
        name="caption"
        label="Caption"
        placeholder="What does it show?"
        multiline
      />
      <SegmentedField
        control={control}
        name="kind"
        label="Type"
        options={KIND_OPTIONS}
      />
      <SegmentedField
        control={control}
        name="source"
        label="Source"
        options={SOURCE_OPTIONS}
      />
      <SelectField
        control={control}
        name="taskId"
        label="Task"
        options={taskOptions}
      />
      <DateField control={control} name="date" label="Date taken" />
    </>
  );
}
