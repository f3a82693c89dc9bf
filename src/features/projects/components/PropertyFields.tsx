import type { ReactElement } from 'react';

import type { PropertyFormProps } from './propertyForm';
import { PropertyTypeField } from './PropertyTypeField';
import { SizeAndAgeFields } from './SizeAndAgeFields';
import { DateField } from '../../../shared/ui/form/DateField';
import { SwitchField } from '../../../shared/ui/form/SwitchField';
import { TextField } from '../../../shared/ui/form/TextField';
import { ListCard } from '../../../shared/ui/ListCard';

/** The fields that step 1 and the project settings share. */
export function PropertyFields({ form }: PropertyFormProps): ReactElement {
  const { control } = form;
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Project name"
        placeholder="e.g. Tampines resale"
      />
      <PropertyTypeField form={form} />
      <SizeAndAgeFields form={form} />
      <DateField control={control} name="startDate" label="Planned start" />
      <ListCard>
        <SwitchField
          control={control}
          name="shouldSkipPublicHolidays"
          title="Skip public holidays"
          subtitle="Sundays are always skipped"
        />
      </ListCard>
    </>
  );
}
