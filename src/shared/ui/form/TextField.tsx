import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useField, type BoundFieldProps } from './useField';
import { Input, type InputProps } from '../Input';

export type TextFieldProps<
  Values extends FieldValues,
  Output,
> = BoundFieldProps<Values, Output> &
  Omit<InputProps, 'value' | 'error' | 'onBlur' | 'ref'>;

/** Edits a string. Pass `multiline` for notes. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const { value, error, onChange, onBlur, inputRef } = useField<
    string,
    Values,
    Output
  >({ control, name });
  return (
    <Input
      ref={inputRef}
      value={value}
      error={error}
      onBlur={onBlur}
      onChangeText={text => {
        onChange(text);
        onChangeText?.(text);
      }}
      {...inputProps}
    />
  );
}
