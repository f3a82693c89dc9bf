import {
  createBlankValues,
  PROPERTY_SCHEMA,
  type PropertyValues,
} from '../domain/propertySchema';

function parseProperty(overrides: Partial<PropertyValues>) {
  return PROPERTY_SCHEMA.safeParse({
    ...createBlankValues('2027-03-01'),
    name: 'Tampines flat',
    propertyTypeId: 'hdb_4_room',
    floorArea: '93',
    ageYears: '5',
    ...overrides,
  });
}

describe('PROPERTY_SCHEMA', () => {
  it.each<Partial<PropertyValues>>([
    { name: '🏠'.repeat(60) },
    { floorArea: '10' },
    { floorArea: '1,000' },
    { floorArea: '108', areaUnit: 'sqft' },
    { floorArea: '10,764', areaUnit: 'sqft' },
    { ageYears: '0' },
    { ageYears: '99' },
  ])('accepts %j', overrides => {
    expect(parseProperty(overrides).error).toBeUndefined();
  });

  it.each<[Partial<PropertyValues>, string]>([
    [{ name: '   ' }, 'Give your project a name'],
    [{ name: 'a'.repeat(61) }, 'Use at most 60 characters'],
    [{ floorArea: '9.99' }, 'Enter a number from 10 to 1,000'],
    [{ floorArea: '1001' }, 'Enter a number from 10 to 1,000'],
    [
      { floorArea: '93', areaUnit: 'sqft' },
      'Enter a number from 108 to 10,764',
    ],
    [{ ageYears: '100' }, 'Enter a whole number from 0 to 99'],
    [{ ageYears: '2.5' }, 'Enter a whole number from 0 to 99'],
  ])('refuses %j', (overrides, message) => {
    expect(parseProperty(overrides).error?.issues).toMatchObject([{ message }]);
  });

  it('stores square feet as square metres', () => {
    expect(
      parseProperty({ floorArea: '1001', areaUnit: 'sqft' }).data?.floorAreaSqm,
    ).toBe(93);
  });
});

describe('createBlankValues', () => {
  it.each(['2027-03-01', '2027-03-07'])(
    'starts on the fourth Monday after %s',
    today => {
      expect(createBlankValues(today).startDate).toBe('2027-03-29');
    },
  );
});
