import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { View } from 'react-native';

import { FieldFrame } from '../../../shared/ui/FieldFrame';
import { useField } from '../../../shared/ui/form/useField';
import { Input } from '../../../shared/ui/Input';
import { SegmentedControl } from '../../../shared/ui/SegmentedControl';
import { Stepper } from '../../../shared/ui/Stepper';
import {
  MAX_DAYS_ADDED,
  splitCostSign,
  type ChangeOrderFormOutput as Output,
  type ChangeOrderFormValues as Values,
} from '../domain/changeOrderForm';

const DIRECTIONS = [
  { value: 'adds', label: 'Adds' },
  { value: 'saves', label: 'Saves' },
];

/** A change order's cost difference and days added, at least one of which must not be 0. */
export function DeltaFields({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactElement {
  const directionField = useField<string, Values, Output>({
    control,
    name: 'direction',
  });
  const { inputRef, ...costField } = useField<string, Values, Output>({
    control,
    name: 'cost',
  });
  const daysField = useField<string, Values, Output>({
    control,
    name: 'days',
    dependentName: 'cost',
  });

  function setCost(text: string) {
    const { direction, cost } = splitCostSign(text);
    if (direction) {
      directionField.onChange(direction);
    }
    costField.onChange(cost);
  }

  return (
    <>
      <View className="gap-2">
        <FieldFrame label="Cost">
          <SegmentedControl
            label="Cost"
            options={DIRECTIONS}
            value={directionField.value}
            onChange={directionField.onChange}
          />
        </FieldFrame>
        <Input
          ref={inputRef}
          label="Cost difference"
          isLabelHidden
          prefix="$"
          placeholder="0.00"
          keyboardType="decimal-pad"
          value={costField.value}
          error={costField.error}
          onChangeText={setCost}
          onBlur={costField.onBlur}
        />
      </View>
      <Stepper
        label="Days added"
        hint="Working days before handover"
        min={0}
        max={MAX_DAYS_ADDED}
        value={daysField.value}
        error={daysField.error}
        onChange={daysField.onChange}
        onBlur={daysField.onBlur}
      />
    </>
  );
}
