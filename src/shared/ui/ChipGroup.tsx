import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import type { Option } from './option';

interface ChipGroupProps<Value extends string> {
  /** Read by screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  overflow?: 'scroll' | 'wrap';
}

/** Chips of which at most one is selected. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  overflow,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <ChipRow overflow={overflow}>
        {options.map(option => (
          <Chip
            key={option.value}
            variant="choice"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
