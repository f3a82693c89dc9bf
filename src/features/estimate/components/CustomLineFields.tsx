import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';

import type { EstimateLine } from '../../../shared/api/records';
import { AmountField } from '../../../shared/ui/form/AmountField';
import { NumberField } from '../../../shared/ui/form/NumberField';
import { SegmentedField } from '../../../shared/ui/form/SegmentedField';
import { SelectField } from '../../../shared/ui/form/SelectField';
import { TextField } from '../../../shared/ui/form/TextField';
import type { Option } from '../../../shared/ui/option';
import type { CustomLine, CustomLineValues } from '../domain/lineSchemas';

const UNIT_OPTIONS: Option<EstimateLine['unit']>[] = [
  { value: 'lot', label: 'Fixed price' },
  { value: 'sqm', label: 'Per m²' },
  { value: 'point', label: 'Per point' },
  { value: 'unit', label: 'Per unit' },
];

interface CustomLineFieldsProps {
  control: Control<CustomLineValues, unknown, CustomLine>;
  categoryOptions: Option[];
}

export function CustomLineFields({
  control,
  categoryOptions,
}: CustomLineFieldsProps): ReactElement {
  const isLot = useWatch({ control, name: 'unit' }) === 'lot';
  return (
    <>
      <TextField
        control={control}
        name="item"
        label="Item"
        placeholder="e.g. Bay window seat"
      />
      <SelectField
        control={control}
        name="categoryId"
        label="Category"
        options={categoryOptions}
      />
      <SegmentedField
        control={control}
        name="unit"
        label="Priced as"
        options={UNIT_OPTIONS}
      />
      <View className="flex-row gap-3">
        {isLot ? null : (
          <NumberField
            control={control}
            name="quantityOverride"
            label="Quantity"
            hasDecimals
            className="flex-1"
          />
        )}
        <AmountField
          control={control}
          name="rateOverride"
          label={isLot ? 'Price' : 'Rate'}
          className="flex-1"
        />
      </View>
    </>
  );
}
