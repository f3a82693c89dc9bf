import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

/** Edits a number as text, with its unit as `suffix`. Validate it with `createNumberRule`. */
export function NumberField<Values extends FieldValues, Output>({
  hasDecimals = false,
  ...props
}: TextFieldProps<Values, Output> & { hasDecimals?: boolean }): ReactElement {
  return (
    <TextField
      keyboardType={hasDecimals ? 'decimal-pad' : 'number-pad'}
      {...props}
    />
  );
}
