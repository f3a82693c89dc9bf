import { catalogue } from '../../../../test/factories';
import { findPropertyType } from '../../../shared/domain/estimate/catalogueLookup';
import type { AreaUnit } from '../../../shared/domain/estimate/floorArea';
import { convertYearToAge, findAreaProblem } from '../domain/propertyHints';

describe('findAreaProblem for a 4-room flat', () => {
  const propertyType = findPropertyType(catalogue, 'hdb_4_room');

  it.each<[string, AreaUnit, ReturnType<typeof findAreaProblem>]>([
    ['93', 'sqm', null],
    ['73', 'sqm', null],
    ['1,001', 'sqft', null],
    ['', 'sqm', null],
    ['5', 'sqm', null],
    ['990', 'sqm', 'wrongUnit'],
    ['1,100', 'sqm', 'wrongUnit'],
    ['93', 'sqft', 'wrongUnit'],
    ['12', 'sqm', 'unusualSize'],
    ['300', 'sqm', 'unusualSize'],
  ])('classifies "%s" %s as %s', (areaText, unit, expected) => {
    expect(findAreaProblem(areaText, unit, propertyType)).toBe(expected);
  });
});

describe('convertYearToAge in 2027', () => {
  it.each([
    ['1998', 29],
    ['2027', 0],
    ['1928', 99],
    ['1927', null],
    ['2028', null],
    ['25', null],
  ])('converts "%s" to %s', (ageText, expected) => {
    expect(convertYearToAge(ageText, 2027)).toBe(expected);
  });
});
