import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useField, type BoundFieldProps } from './useField';
import { FieldFrame, type FieldProps } from '../FieldFrame';
import { SegmentedControl, type Segment } from '../SegmentedControl';

type SegmentedFieldProps<Values extends FieldValues, Output> = BoundFieldProps<
  Values,
  Output
> &
  Omit<FieldProps, 'error'> & { options: readonly Segment<string>[] };

export function SegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...field
}: SegmentedFieldProps<Values, Output>): ReactElement {
  const { value, error, onChange } = useField<string, Values, Output>({
    control,
    name,
  });
  return (
    <FieldFrame error={error} {...field}>
      <SegmentedControl
        label={field.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
