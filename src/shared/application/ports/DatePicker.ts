import type { ComponentType } from 'react';

export interface DatePickerProps {
  label: string;
  /** The initial selection, as `yyyy-MM-dd`. */
  value: string;
  onSelect: (date: string) => void;
  onDismiss: () => void;
}

/** The platform's date picker. Mounting opens it; the caller unmounts it after either callback. */
export type DatePicker = ComponentType<DatePickerProps>;
