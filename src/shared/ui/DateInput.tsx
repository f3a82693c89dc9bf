import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerButton } from './PickerBox';
import { formatDate } from '../domain/calendar/formatDate';
import { useServices } from '../hooks/useServices';
import { useToday } from '../hooks/useToday';

export interface DateInputProps extends FieldProps {
  /** `yyyy-MM-dd`, or `''` for none. */
  value: string;
  onChange: (date: string) => void;
  placeholder?: string;
}

/** Opens the platform's date picker. In a form, use `form/DateField`. */
export function DateInput({
  value,
  onChange,
  placeholder = 'Choose a date',
  ...field
}: DateInputProps): ReactElement {
  const { DatePicker } = useServices();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldFrame {...field}>
      <View>
        <PickerButton
          label={field.label}
          text={value ? formatDate(value, today) : placeholder}
          isPlaceholder={!value}
          trailingIcon={Calendar}
          error={field.error}
          onPress={() => setIsOpen(true)}
        />
        {isOpen ? (
          <DatePicker
            label={field.label}
            value={value || today}
            onSelect={date => {
              setIsOpen(false);
              onChange(date);
            }}
            onDismiss={() => setIsOpen(false)}
          />
        ) : null}
      </View>
    </FieldFrame>
  );
}
