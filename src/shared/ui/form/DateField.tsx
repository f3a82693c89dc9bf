import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useField, type BoundFieldProps } from './useField';
import { DateInput, type DateInputProps } from '../DateInput';

type DateFieldProps<Values extends FieldValues, Output> = BoundFieldProps<
  Values,
  Output
> &
  Omit<DateInputProps, 'value' | 'error' | 'onChange'>;

/** Edits a `yyyy-MM-dd` string. Validate it with `DATE_RULE`. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  ...dateProps
}: DateFieldProps<Values, Output>): ReactElement {
  const { value, error, onChange } = useField<string, Values, Output>({
    control,
    name,
  });
  return (
    <DateInput value={value} error={error} onChange={onChange} {...dateProps} />
  );
}
