import Big from 'big.js';

import { formatDecimal } from './formatDecimal';

export type AreaUnit = 'sqm' | 'sqft';

export const AREA_UNIT_NAMES: Record<AreaUnit, string> = {
  sqm: 'm²',
  sqft: 'sq ft',
};

export const MIN_AREA_SQM = 10;
export const MAX_AREA_SQM = 1000;

const SQM_PER_SQFT = 0.09290304;

/** A value in square feet is rounded to 0.1 m², which is about 1 sq ft. */
export function toSquareMetres(value: number, unit: AreaUnit): number {
  return unit === 'sqm'
    ? value
    : new Big(value).times(SQM_PER_SQFT).round(1, Big.roundHalfUp).toNumber();
}

/** "93 m²" or "1,001 sq ft", with a no-break space after the number. */
export function formatArea(areaSqm: number, unit: AreaUnit = 'sqm'): string {
  return `${formatAreaValue(areaSqm, unit)}\u00a0${AREA_UNIT_NAMES[unit]}`;
}

/** "85–105 m²" or "915–1,130 sq ft", with a word joiner so that no line breaks at the dash. */
export function formatAreaRange(
  minAreaSqm: number,
  maxAreaSqm: number,
  unit: AreaUnit,
): string {
  return `${formatAreaValue(minAreaSqm, unit)}–\u2060${formatArea(maxAreaSqm, unit)}`;
}

function formatAreaValue(areaSqm: number, unit: AreaUnit): string {
  return unit === 'sqm'
    ? formatDecimal(areaSqm)
    : formatDecimal(areaSqm / SQM_PER_SQFT, 0);
}
