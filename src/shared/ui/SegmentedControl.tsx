import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { joinClasses } from './joinClasses';
import type { Option } from './option';
import { Text } from './Text';
import { SHADOWS } from './theme/shadows';

const MAX_EQUAL_SEGMENT_COUNT = 3;

export interface Segment<Value extends string> extends Option<Value> {
  /** A second line, such as a tier's total. */
  detail?: string;
}

interface SegmentedControlProps<Value extends string> {
  /** Read by screen readers. */
  label: string;
  options: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { fontScale } = useWindowDimensions();
  // More segments, or larger text, fit only when each is as wide as its label.
  const hasEqualWidths =
    options.length <= MAX_EQUAL_SEGMENT_COUNT && fontScale <= 1;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-control border border-border bg-muted px-[3px]"
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'foreground' : 'mutedForeground';
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={
              option.detail ? `${option.label}, ${option.detail}` : option.label
            }
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={joinClasses(
              'min-h-11 shrink grow py-[3px] active:opacity-70',
              hasEqualWidths && 'basis-0',
            )}
          >
            <View
              className={joinClasses(
                'grow items-center justify-center rounded-[9px] px-1 py-1.5',
                isSelected && 'bg-raised',
              )}
              style={isSelected ? SHADOWS.raised : undefined}
            >
              <Text variant="label" color={color} className="text-center">
                {option.label}
              </Text>
              {option.detail ? (
                <Text
                  variant="footnote"
                  color={color}
                  isTabular
                  className="text-center"
                >
                  {option.detail}
                </Text>
              ) : null}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
