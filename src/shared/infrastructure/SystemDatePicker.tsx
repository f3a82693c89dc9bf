import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { Platform, StyleSheet } from 'react-native';

import type {
  DatePicker,
  DatePickerProps,
} from '../application/ports/DatePicker';
import { toCalendarDate, toLocalDate } from '../domain/calendar/calendarDate';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { useThemeColors } from '../ui/theme/useThemeColors';

function AndroidDatePicker({
  value,
  onSelect,
  onDismiss,
}: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalDate(value),
      onValueChange: (_event, date) => onSelect(toCalendarDate(date)),
      onDismiss,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function IosDatePicker({
  label,
  value,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const colors = useThemeColors();
  const [date, setDate] = useState(value);
  const [isOpen, setIsOpen] = useState(true);
  const isConfirmedRef = useRef(false);

  function confirmDate() {
    isConfirmedRef.current = true;
    setIsOpen(false);
  }

  return (
    <Sheet
      title={label}
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      onClosed={() => (isConfirmedRef.current ? onSelect(date) : onDismiss())}
      footer={<Button label="Done" onPress={confirmDate} />}
    >
      <DateTimePicker
        mode="date"
        display="inline"
        accentColor={colors.primaryText}
        style={styles.calendar}
        value={toLocalDate(date)}
        onValueChange={(_event, selectedDate) =>
          setDate(toCalendarDate(selectedDate))
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });

export const SystemDatePicker: DatePicker =
  Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
