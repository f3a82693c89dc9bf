import { Picker } from '@react-native-picker/picker';
import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { FieldFrame, type FieldProps } from './FieldFrame';
import type { Option } from './option';
import { PickerBox, PickerButton } from './PickerBox';
import { Sheet } from './Sheet';
import { useThemeColors } from './theme/useThemeColors';

export interface SelectProps extends FieldProps {
  /** An option may have the value `''`, for "none". */
  options: readonly Option[];
  value: string;
  onChange: (value: string) => void;
  /** Shown while no option has `value`. */
  placeholder?: string;
  icon?: LucideIcon;
}

/** The platform's picker: a wheel in a sheet on iOS, a dialog on Android. In a form, use `form/SelectField`. */
export function Select({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  icon,
  ...field
}: SelectProps): ReactElement {
  const colors = useThemeColors();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  const items = selectedOption
    ? options
    : [{ value, label: placeholder }, ...options];
  const isIos = Platform.OS === 'ios';

  const boxProps = {
    text: selectedOption?.label ?? placeholder,
    isPlaceholder: !selectedOption,
    leadingIcon: icon,
    trailingIcon: ChevronDown,
    error: field.error,
  };
  const picker = (
    <Picker
      accessibilityLabel={field.label}
      prompt={field.label}
      selectedValue={value}
      onValueChange={nextValue => onChange(nextValue)}
      itemStyle={{ color: colors.foreground }}
      style={isIos ? undefined : styles.transparentCover}
    >
      {items.map(item => (
        <Picker.Item key={item.value} value={item.value} label={item.label} />
      ))}
    </Picker>
  );
  const closeWheel = () => setIsWheelOpen(false);

  return (
    <FieldFrame {...field}>
      {isIos ? (
        <View>
          <PickerButton
            label={field.label}
            onPress={() => setIsWheelOpen(true)}
            {...boxProps}
          />
          <Sheet
            isOpen={isWheelOpen}
            title={field.label}
            onClose={closeWheel}
            footer={<Button label="Done" onPress={closeWheel} />}
          >
            {picker}
          </Sheet>
        </View>
      ) : (
        <View>
          <PickerBox {...boxProps} />
          {picker}
        </View>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  /** The picker takes the touches and the box under it draws the value. */
  transparentCover: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    // TalkBack skips a view whose opacity is 0.
    opacity: Platform.select({ android: 0.01, default: 0 }),
  },
});
