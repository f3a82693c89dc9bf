import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Pressable, View } from 'react-native';

import { AreaWarning } from './AreaWarning';
import type { PropertyFormProps } from './propertyForm';
import { toLocalDate } from '../../../shared/domain/calendar/calendarDate';
import { findPropertyType } from '../../../shared/domain/estimate/catalogueLookup';
import { AREA_UNIT_NAMES } from '../../../shared/domain/estimate/floorArea';
import { useCatalogue } from '../../../shared/hooks/useCatalogue';
import { useToday } from '../../../shared/hooks/useToday';
import { Banner } from '../../../shared/ui/Banner';
import { NumberField } from '../../../shared/ui/form/NumberField';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';
import {
  convertYearToAge,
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
  const { touchedFields } = useFormState({ control, name: 'floorArea' });
  const currentYear = toLocalDate(useToday()).getFullYear();
  const propertyType = findPropertyType(catalogue, propertyTypeId);
  const areaHint = describeArea(floorArea, areaUnit, propertyType);
  const ageNote = describeAgeFactor(ageYears);

  // The typed number is kept: people often type square feet before they notice the unit.
  function switchUnit() {
    form.setValue('areaUnit', getOtherUnit(areaUnit), { shouldDirty: true });
    if (floorArea !== '') {
      void form.trigger('floorArea');
    }
  }

  function replaceYearWithAge(ageText: string) {
    const age = convertYearToAge(ageText, currentYear);
    if (age !== null) {
      form.setValue('ageYears', String(age), {
        shouldDirty: true,
        shouldValidate: true,
      });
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
          placeholder="0 if new"
          suffix="years"
          onChangeText={replaceYearWithAge}
          className="flex-1"
        />
      </View>
      {areaHint ? (
        <Text variant="footnote" color="mutedForeground">
          {areaHint}
        </Text>
      ) : null}
      {/* A partly typed area looks too small, so the warning waits for the first blur. */}
      {touchedFields.floorArea ? (
        <AreaWarning
          areaText={floorArea}
          unit={areaUnit}
          propertyType={propertyType}
          onSwitchUnit={switchUnit}
        />
      ) : null}
      {ageNote ? (
        <View className="pt-1.5">
          <Banner message={ageNote} />
        </View>
      ) : null}
    </View>
  );
}
