import Big from 'big.js';
import fc from 'fast-check';

import type { EstimateLine } from '../../../api/records';
import { getAgeFactor } from '../ageFactor';
import { priceLine, type PricingInput } from '../priceLine';
import { buildBenchmark, buildSavedLine } from './fixtures';

function priceVinyl(
  line: Partial<EstimateLine>,
  project: Partial<PricingInput> = {},
) {
  return priceLine(buildSavedLine(buildBenchmark(), line), {
    ageYears: 5,
    floorAreaSqm: 90,
    tier: 'standard',
    ...project,
  });
}

describe('getAgeFactor', () => {
  it.each([
    [0, 1],
    [9, 1],
    [10, 1.05],
    [19, 1.05],
    [20, 1.1],
    [99, 1.1],
  ])('maps age %p to %p', (ageYears, factor) => {
    expect(getAgeFactor(ageYears)).toBe(factor);
  });
});

describe('priceLine', () => {
  it('rounds an exact half up, where binary floats round down', () => {
    expect(priceVinyl({ qtyPerSqm: 0.35, rateStandard: 5 })).toMatchObject({
      quantity: 31.5,
      amountCents: 15800,
    });
  });

  it('rounds once, after the age factor', () => {
    const line = priceVinyl(
      { qtyPerSqm: 0.35, rateStandard: 5 },
      { ageYears: 20 },
    );

    // 157.5 × 1.1 = 173.25; rounding first would give 174.
    expect(line.amountCents).toBe(17300);
  });

  it('prices all three tiers', () => {
    expect(priceVinyl({}).tierAmountCents).toEqual({
      budget: 360000,
      standard: 450000,
      premium: 720000,
    });
  });

  it("reports the rate and amount of the project's tier", () => {
    expect(priceVinyl({}, { tier: 'premium' })).toMatchObject({
      unitRate: 80,
      amountCents: 720000,
    });
  });

  it('gives a lot quantity 1, even with a quantity override', () => {
    expect(priceVinyl({ unit: 'lot', quantityOverride: 3 })).toMatchObject({
      quantity: 1,
      amountCents: 5000,
    });
  });

  it('applies the tier rate and the age factor to a quantity override', () => {
    expect(
      priceVinyl({ quantityOverride: 20 }, { ageYears: 25 }),
    ).toMatchObject({
      amountCents: 110000,
      isOverridden: true,
    });
  });

  it('uses a rate override in every tier', () => {
    expect(priceVinyl({ rateOverride: 10 }).tierAmountCents).toEqual({
      budget: 90000,
      standard: 90000,
      premium: 90000,
    });
  });

  it('applies no age factor to a rate override', () => {
    expect(priceVinyl({ rateOverride: 10 }, { ageYears: 25 })).toMatchObject({
      ageFactor: 1,
      amountCents: 90000,
    });
  });

  it('prices an excluded line at 0', () => {
    expect(priceVinyl({ isExcluded: true }).tierAmountCents).toEqual({
      budget: 0,
      standard: 0,
      premium: 0,
    });
  });

  it('agrees with arbitrary-precision arithmetic', () => {
    const anyFactors = fc.record({
      qtyPerSqm: fc.nat(50_000).map(value => value / 10_000),
      floorAreaSqm: fc
        .integer({ min: 1000, max: 100_000 })
        .map(value => value / 100),
      rateStandard: fc.nat(1_000_000_000).map(value => value / 100),
    });
    fc.assert(
      fc.property(anyFactors, ({ qtyPerSqm, floorAreaSqm, rateStandard }) => {
        const quantity = new Big(qtyPerSqm).times(floorAreaSqm);
        const dollars = quantity
          .times(rateStandard)
          .times('1.05')
          .round(0, Big.roundHalfUp);

        expect(
          priceVinyl(
            { qtyPerSqm, rateStandard },
            { floorAreaSqm, ageYears: 10 },
          ),
        ).toMatchObject({
          quantity: quantity.toNumber(),
          amountCents: dollars.times(100).toNumber(),
        });
      }),
      { seed: 2027, numRuns: 2000 },
    );
  });
});
