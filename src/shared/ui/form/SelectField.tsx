import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useField, type BoundFieldProps } from './useField';
import { Select, type SelectProps } from '../Select';

type SelectFieldProps<Values extends FieldValues, Output> = BoundFieldProps<
  Values,
  Output
> &
  Omit<SelectProps, 'value' | 'error' | 'onChange'>;

/** Edits a string. `''` means that nothing is chosen. */
export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...selectProps
}: SelectFieldProps<Values, Output>): ReactElement {
  const { value, error, onChange } = useField<string, Values, Output>({
    control,
    name,
  });
  return (
    <Select value={value} error={error} onChange={onChange} {...selectProps} />
  );
}
