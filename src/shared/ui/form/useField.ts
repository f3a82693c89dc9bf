import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';

export interface BoundFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

interface FieldOptions<
  Values extends FieldValues,
  Output,
> extends BoundFieldProps<Values, Output> {
  /** Validated again when this field changes, for a rule that spans both. */
  dependentName?: FieldPath<Values>;
}

interface Field<Value> {
  value: Value;
  error: string | undefined;
  onChange: (value: Value) => void;
  onBlur: () => void;
  inputRef: RefCallBack;
}

/** Binds a control that edits a `Value` to the form field `name`. */
export function useField<Value, Values extends FieldValues, Output>({
  control,
  name,
  dependentName,
}: FieldOptions<Values, Output>): Field<Value> {
  const {
    field: { value, onChange, onBlur, ref },
    fieldState: { error, isDirty },
  } = useController({ control, name, rules: { deps: dependentName } });
  return {
    value,
    error: error?.message,
    onChange,
    // Blur starts validation. A field that the user only passed through waits for the submit.
    onBlur: () => {
      if (isDirty) {
        onBlur();
      }
    },
    inputRef: ref,
  };
}
