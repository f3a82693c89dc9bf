import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { FieldFrame, getBoxClassName, type FieldProps } from './FieldFrame';
import { joinClasses } from './joinClasses';
import { Text } from './Text';
import { useThemeColors } from './theme/useThemeColors';

export interface InputProps
  extends FieldProps, Omit<TextInputProps, 'className' | 'style'> {
  ref?: Ref<TextInput>;
  prefix?: string;
  suffix?: string;
  /** A control at the end of the box. */
  accessory?: ReactNode;
  /** `large` suits a form's leading figure. */
  size?: 'regular' | 'large';
}

/** A labelled text input. In a form, use `form/TextField`. */
export function Input({
  label,
  isLabelHidden,
  hint,
  error,
  className,
  prefix,
  suffix,
  accessory,
  size = 'regular',
  onFocus,
  onBlur,
  ...inputProps
}: InputProps): ReactElement {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const isLarge = size === 'large';
  return (
    <FieldFrame {...{ label, isLabelHidden, hint, error, className }}>
      <View className={getBoxClassName(error, isFocused)}>
        {prefix ? (
          <Text
            variant={isLarge ? 'title' : 'body'}
            color="mutedForeground"
            className="pl-3.5"
          >
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.mutedForeground}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          // iOS scrolls a multiline input above the keyboard only if it does not scroll itself.
          scrollEnabled={false}
          className={joinClasses(
            'w-0 flex-1 self-stretch py-3 text-foreground',
            isLarge ? 'text-[28px] font-bold' : 'text-input',
            prefix ? 'pl-1' : 'pl-3.5',
            suffix || accessory ? 'pr-1' : 'pr-3.5',
            inputProps.multiline && 'min-h-24',
          )}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix ? (
          <Text variant="footnote" color="mutedForeground" className="pr-3.5">
            {suffix}
          </Text>
        ) : null}
        {accessory}
      </View>
    </FieldFrame>
  );
}
