import type { ReactElement } from 'react';

import type { PropertyType } from '../../../shared/api/catalogue';
import {
  AREA_UNIT_NAMES,
  type AreaUnit,
} from '../../../shared/domain/estimate/floorArea';
import { Banner } from '../../../shared/ui/Banner';
import { findAreaProblem, getOtherUnit } from '../domain/propertyHints';

interface AreaWarningProps {
  areaText: string;
  unit: AreaUnit;
  propertyType: PropertyType | undefined;
  onSwitchUnit: () => void;
}

export function AreaWarning({
  areaText,
  unit,
  propertyType,
  onSwitchUnit,
}: AreaWarningProps): ReactElement | null {
  const otherUnitName = AREA_UNIT_NAMES[getOtherUnit(unit)];
  switch (findAreaProblem(areaText, unit, propertyType)) {
    case 'wrongUnit':
      return (
        <Banner
          tone="warning"
          message={`Did you mean ${areaText.trim()} ${otherUnitName}?`}
          action={{ label: `Use ${otherUnitName}`, onPress: onSwitchUnit }}
        />
      );
    case 'unusualSize':
      return (
        <Banner
          tone="warning"
          message="That's an unusual size for this type of home. Enter the area of the whole home, even if you're renovating part of it."
        />
      );
    case null:
      return null;
  }
}
