import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { FieldFrame, getBoxClassName, type FieldProps } from './FieldFrame';
import { IconButton } from './IconButton';

export interface StepperProps extends FieldProps {
  /** Text, because the number can also be typed. */
  value: string;
  onChange: (text: string) => void;
  onBlur?: () => void;
  min: number;
  max: number;
}

/** A whole number with minus and plus buttons. In a form, use `form/StepperField`. */
export function Stepper({
  value,
  onChange,
  onBlur,
  min,
  max,
  ...field
}: StepperProps): ReactElement {
  const count = Math.trunc(Number(value)) || 0;
  const stepBy = (step: number) =>
    onChange(String(Math.min(Math.max(count + step, min), max)));
  return (
    <FieldFrame {...field}>
      <View className={getBoxClassName(field.error)}>
        <IconButton
          icon={Minus}
          label={`Decrease ${field.label.toLowerCase()}`}
          variant="link"
          isDisabled={count <= min}
          onPress={() => stepBy(-1)}
        />
        <TextInput
          aria-label={field.label}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          keyboardType="number-pad"
          selectTextOnFocus
          className="w-0 flex-1 self-stretch p-0 text-center text-input font-semibold text-foreground"
        />
        <IconButton
          icon={Plus}
          label={`Increase ${field.label.toLowerCase()}`}
          variant="link"
          isDisabled={count >= max}
          onPress={() => stepBy(1)}
        />
      </View>
    </FieldFrame>
  );
}
