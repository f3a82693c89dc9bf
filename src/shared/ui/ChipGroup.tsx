import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { useWindowDimensions, View, type ScrollView } from 'react-native';

import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import type { Option } from './option';

/** Shows part of the next chip beside the selected one. */
const SCROLL_MARGIN = 48;

interface ChipGroupProps<Value extends string> {
  /** Read by screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  overflow?: 'scroll' | 'wrap';
}

/** Chips of which at most one is selected. A scrolling group keeps that one in view. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  overflow,
}: ChipGroupProps<Value>): ReactElement {
  const { width: windowWidth } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const rightEdgesRef = useRef(new Map<Value | null, number>());
  const scrollToSelected = useCallback(() => {
    const rightEdge = rightEdgesRef.current.get(value);
    if (rightEdge !== undefined) {
      scrollRef.current?.scrollTo({
        x: Math.max(rightEdge + SCROLL_MARGIN - windowWidth, 0),
        animated: false,
      });
    }
  }, [value, windowWidth]);
  useEffect(scrollToSelected, [scrollToSelected]);

  return (
    <View role="radiogroup" aria-label={label}>
      <ChipRow overflow={overflow} scrollRef={scrollRef}>
        {options.map(option => (
          <Chip
            key={option.value}
            variant="choice"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent: { layout } }) => {
              rightEdgesRef.current.set(option.value, layout.x + layout.width);
              if (option.value === value) {
                scrollToSelected();
              }
            }}
          />
        ))}
      </ChipRow>
    </View>
  );
}
