import { AGE_RULE, AREA_RULES } from './propertySchema';
import type { PropertyType } from '../../../shared/api/catalogue';
import { findAgeBand } from '../../../shared/domain/estimate/ageFactor';
import {
  formatArea,
  formatAreaRange,
  type AreaUnit,
} from '../../../shared/domain/estimate/floorArea';

export function getOtherUnit(unit: AreaUnit): AreaUnit {
  return unit === 'sqm' ? 'sqft' : 'sqm';
}

/** "About 1,001 sq ft. Typical for this type: 85–105 m².", with the parts that are known. */
export function describeArea(
  areaText: string,
  unit: AreaUnit,
  propertyType: PropertyType | undefined,
): string {
  const areaSqm = AREA_RULES[unit].safeParse(areaText).data;
  const sentences = [];
  if (areaSqm !== undefined) {
    sentences.push(`About ${formatArea(areaSqm, getOtherUnit(unit))}.`);
  }
  if (propertyType) {
    sentences.push(
      `Typical for this type: ${formatAreaRange(propertyType.minAreaSqm, propertyType.maxAreaSqm, unit)}.`,
    );
  }
  return sentences.join(' ');
}

/** Returns null unless `ageText` is an age with a factor above 1. */
export function describeAgeFactor(ageText: string): string | null {
  const band = findAgeBand(AGE_RULE.safeParse(ageText).data ?? 0);
  if (!band) {
    return null;
  }
  const percent = Math.round((band.factor - 1) * 100);
  return `Homes ${band.minAgeYears} years or older cost about ${percent}% more.`;
}
