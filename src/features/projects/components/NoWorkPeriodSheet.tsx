import type { ReactElement } from 'react';

import type { NoWorkPeriod } from '../../../shared/api/records';
import { DateField } from '../../../shared/ui/form/DateField';
import { FormSheet } from '../../../shared/ui/form/FormSheet';
import { TextField } from '../../../shared/ui/form/TextField';
import { NO_WORK_PERIOD_SCHEMA } from '../domain/noWorkPeriodSchema';

const BLANK_PERIOD: NoWorkPeriod = { name: '', startDate: '', endDate: '' };

interface NoWorkPeriodSheetProps {
  /** Undefined adds a period. */
  period: NoWorkPeriod | undefined;
  onDone: (period: NoWorkPeriod) => void;
  onClosed: () => void;
}

export function NoWorkPeriodSheet({
  period,
  onDone,
  onClosed,
}: NoWorkPeriodSheetProps): ReactElement {
  return (
    <FormSheet
      title={period ? 'Edit no-work period' : 'Add no-work period'}
      saveLabel={period ? 'Update period' : 'Add period'}
      schema={NO_WORK_PERIOD_SCHEMA}
      defaultValues={period ?? BLANK_PERIOD}
      onSave={values => Promise.resolve(onDone(values))}
      onClosed={onClosed}
    >
      {({ control }) => (
        <>
          <TextField
            control={control}
            name="name"
            label="Reason"
            placeholder="e.g. Chinese New Year shutdown"
          />
          <DateField control={control} name="startDate" label="First day" />
          <DateField control={control} name="endDate" label="Last day" />
        </>
      )}
    </FormSheet>
  );
}
