import { AGE_RULE, AREA_RULES } from './propertySchema';
import type { PropertyType } from '../../../shared/api/catalogue';
import { findAgeBand } from '../../../shared/domain/estimate/ageFactor';
import {
  formatArea,
  formatAreaRange,
  type AreaUnit,
} from '../../../shared/domain/estimate/floorArea';

/** An area is unusual once it is this factor outside its type's typical range. */
const UNUSUAL_AREA_FACTOR = 2;
const YEAR_PATTERN = /^\d{4}$/;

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

function isPlausibleArea(
  areaSqm: number | undefined,
  { minAreaSqm, maxAreaSqm }: PropertyType,
): boolean {
  return (
    areaSqm !== undefined &&
    areaSqm >= minAreaSqm / UNUSUAL_AREA_FACTOR &&
    areaSqm <= maxAreaSqm * UNUSUAL_AREA_FACTOR
  );
}

/** Finds a likely mistake that the field's range cannot, such as 990 m² for a flat of 990 sq ft. */
export function findAreaProblem(
  areaText: string,
  unit: AreaUnit,
  propertyType: PropertyType | undefined,
): 'wrongUnit' | 'unusualSize' | null {
  const areaSqm = AREA_RULES[unit].safeParse(areaText).data;
  if (!propertyType || isPlausibleArea(areaSqm, propertyType)) {
    return null;
  }
  const otherAreaSqm = AREA_RULES[getOtherUnit(unit)].safeParse(areaText).data;
  if (isPlausibleArea(otherAreaSqm, propertyType)) {
    return 'wrongUnit';
  }
  return areaSqm === undefined ? null : 'unusualSize';
}

/** Returns the age in `currentYear` if `ageText` is a year of completion, or null. */
export function convertYearToAge(
  ageText: string,
  currentYear: number,
): number | null {
  if (!YEAR_PATTERN.test(ageText.trim())) {
    return null;
  }
  return AGE_RULE.safeParse(String(currentYear - Number(ageText))).data ?? null;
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
