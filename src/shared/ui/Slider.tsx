import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useThemeColors } from './theme/useThemeColors';

interface SliderProps {
  label: string;
  value: number;
  /** The value as shown beside the label, such as "80%". */
  valueText: string;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  step?: number;
}

export function Slider({
  label,
  value,
  valueText,
  onChange,
  min = 0,
  max = 100,
  step = 1,
}: SliderProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View>
      <View className="flex-row justify-between gap-3">
        <Text variant="label">{label}</Text>
        <Text variant="label" isTabular>
          {valueText}
        </Text>
      </View>
      <NativeSlider
        // Only React Native's own components translate `aria-label`.
        accessibilityLabel={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        tapToSeek
        onValueChange={onChange}
        minimumTrackTintColor={colors.primaryText}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.primaryText}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: 44 } });
