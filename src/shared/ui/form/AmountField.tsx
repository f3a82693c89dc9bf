import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

/** Edits SGD as text. Validate it with `createAmountRule`. */
export function AmountField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  return (
    <TextField
      prefix="$"
      placeholder="0.00"
      keyboardType="decimal-pad"
      {...props}
    />
  );
}
