import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useField, type BoundFieldProps } from './useField';
import { SwitchRow, type SwitchRowProps } from '../SwitchRow';

type SwitchFieldProps<Values extends FieldValues, Output> = BoundFieldProps<
  Values,
  Output
> &
  Omit<SwitchRowProps, 'isOn' | 'onChange'>;

/** Edits a boolean, as a row of a `ListCard`. */
export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: SwitchFieldProps<Values, Output>): ReactElement {
  const { value: isOn, onChange } = useField<boolean, Values, Output>({
    control,
    name,
  });
  return <SwitchRow isOn={isOn} onChange={onChange} {...rowProps} />;
}
