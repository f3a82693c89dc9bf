import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Pressable, View } from 'react-native';

import type { PropertyFormProps } from './propertyForm';
import { findPropertyType } from '../../../shared/domain/estimate/catalogueLookup';
import { AREA_UNIT_NAMES } from '../../../shared/domain/estimate/floorArea';
import { useCatalogue } from '../../../shared/hooks/useCatalogue';
import { Banner } from '../../../shared/ui/Banner';
import { NumberField } from '../../../shared/ui/form/NumberField';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';
import {
  describeAgeFactor,
  describeArea,
  getOtherUnit,
} from '../domain/propertyHints';

export function SizeAndAgeFields({ form }: PropertyFormProps): ReactElement {
  const { control } = form;
  const catalogue = useCatalogue();
  const [floorArea, areaUnit, ageYears, propertyTypeId] = useWatch({
    control,
    name: ['floorArea', 'areaUnit', 'ageYears', 'propertyTypeId'],
  });
  const areaHint = describeArea(
    floorArea,
    areaUnit,
    findPropertyType(catalogue, propertyTypeId),
  );
  const ageNote = describeAgeFactor(ageYears);

  // The typed number is kept: people often type square feet before they notice the unit.
  function switchUnit() {
    form.setValue('areaUnit', getOtherUnit(areaUnit), { shouldDirty: true });
    if (floorArea !== '') {
      void form.trigger('floorArea');
    }
  }

  return (
    <View className="gap-1.5">
      <View className="flex-row gap-3">
        <NumberField
          control={control}
          name="floorArea"
          label="Floor area"
          hasDecimals
          className="flex-1"
          accessory={
            <Pressable
              role="button"
              aria-label={`${AREA_UNIT_NAMES[areaUnit]}, switch to ${AREA_UNIT_NAMES[getOtherUnit(areaUnit)]}`}
              onPress={switchUnit}
              className="min-h-11 min-w-11 flex-row items-center justify-end gap-1 pr-3 active:opacity-60"
            >
              <Text variant="label" color="primaryText">
                {AREA_UNIT_NAMES[areaUnit]}
              </Text>
              <Icon icon={ArrowLeftRight} color="primaryText" size={13} />
            </Pressable>
          }
        />
        <NumberField
          control={control}
          name="ageYears"
          label="Property age"
          suffix="years"
          className="flex-1"
        />
      </View>
      {areaHint ? (
        <Text variant="footnote" color="mutedForeground">
          {areaHint}
        </Text>
      ) : null}
      {ageNote ? (
        <View className="pt-1.5">
          <Banner message={ageNote} />
        </View>
      ) : null}
    </View>
  );
}
