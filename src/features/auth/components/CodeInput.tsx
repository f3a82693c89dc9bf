import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { FieldFrame, getBoxClassName } from '../../../shared/ui/FieldFrame';
import { joinClasses } from '../../../shared/ui/joinClasses';
import { Text } from '../../../shared/ui/Text';
import { CODE_LENGTH, parseCodeInput } from '../domain/signInCode';

const LABEL = `${CODE_LENGTH}-digit code`;

interface CodeInputProps {
  code: string;
  error?: string;
  onChange: (code: string) => void;
}

/** One transparent input lies over the digit boxes, so autofill, paste and screen readers work. */
export function CodeInput({
  code,
  error,
  onChange,
}: CodeInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={LABEL} error={error}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={joinClasses(
                getBoxClassName(error, isFocused && index === code.length),
                'h-16 flex-1 justify-center',
              )}
            >
              <Text variant="title" isTabular maxFontSizeMultiplier={1.4}>
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={LABEL}
          value={code}
          onChangeText={text => onChange(parseCodeInput(text, code))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          caretHidden
          // iOS ignores touches on a view with an opacity below 0.01.
          className="absolute inset-0 text-input text-transparent opacity-[0.02] outline-none"
        />
      </View>
    </FieldFrame>
  );
}
