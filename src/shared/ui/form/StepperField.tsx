import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useField, type BoundFieldProps } from './useField';
import { Stepper, type StepperProps } from '../Stepper';

type StepperFieldProps<Values extends FieldValues, Output> = BoundFieldProps<
  Values,
  Output
> &
  Omit<StepperProps, 'value' | 'error' | 'onChange' | 'onBlur'>;

/** Edits a whole number as text. Validate it with `createNumberRule`. */
export function StepperField<Values extends FieldValues, Output>({
  control,
  name,
  ...stepperProps
}: StepperFieldProps<Values, Output>): ReactElement {
  const { value, error, onChange, onBlur } = useField<string, Values, Output>({
    control,
    name,
  });
  return (
    <Stepper
      value={value}
      error={error}
      onChange={onChange}
      onBlur={onBlur}
      {...stepperProps}
    />
  );
}
