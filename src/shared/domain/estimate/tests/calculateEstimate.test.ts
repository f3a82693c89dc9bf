import { buildBenchmark, buildSavedLine, estimateFlat } from './fixtures';
import { buildEstimateLine } from '../../../../../test/factories';

const VINYL = buildBenchmark();
const SKIRTING = buildBenchmark({
  id: 'skirting',
  item: 'Skirting',
  order: 1,
  unit: 'lot',
  rateStandard: 45,
});
const PAINT = buildBenchmark({
  id: 'paint',
  item: 'Paint',
  categoryId: 'painting',
  qtyPerSqm: 0.5,
});

describe('calculateEstimate', () => {
  it('adds the lines into subtotals and a total', () => {
    const estimate = estimateFlat({ benchmarks: [VINYL, SKIRTING, PAINT] });

    expect(estimate).toMatchObject({
      categories: [
        { categoryId: 'flooring', subtotalCents: 454500 },
        { categoryId: 'painting', subtotalCents: 225000 },
      ],
      totalCents: 679500,
    });
  });

  it('adds the rounded lines instead of rounding the sum', () => {
    const benchmarks = ['first', 'second'].map(id =>
      buildBenchmark({ id, qtyPerSqm: 0.35, rateStandard: 5 }),
    );

    expect(estimateFlat({ benchmarks }).totalCents).toBe(31600);
  });

  it('puts the low and high figures 10% from the total, in whole dollars', () => {
    const estimate = estimateFlat({ benchmarks: [VINYL, SKIRTING] });

    expect(estimate).toMatchObject({ lowCents: 409100, highCents: 500000 });
  });

  it('totals every tier', () => {
    expect(estimateFlat({ benchmarks: [VINYL, PAINT] }).tierTotalCents).toEqual(
      {
        budget: 540000,
        standard: 675000,
        premium: 1080000,
      },
    );
  });

  it('orders categories as the catalogue does, with unknown ones last', () => {
    const estimate = estimateFlat({
      project: { categoryIds: ['withdrawn', 'painting', 'hacking'] },
    });

    expect(estimate.categories.map(category => category.categoryId)).toEqual([
      'hacking',
      'painting',
      'withdrawn',
    ]);
  });

  it('marks a category without a benchmark for the property type, at $0', () => {
    const estimate = estimateFlat({
      benchmarks: [VINYL, { ...PAINT, propertyTypeId: 'bungalow' }],
    });

    expect(estimate.categories[1]).toEqual({
      categoryId: 'painting',
      lines: [],
      subtotalCents: 0,
      hasBenchmark: false,
    });
  });

  it('prices a saved line from its copy after the catalogue changes', () => {
    const estimate = estimateFlat({
      lines: [buildSavedLine(VINYL)],
      benchmarks: [{ ...VINYL, rateStandard: 70 }],
    });

    expect(estimate.totalCents).toBe(450000);
  });

  it('adds no new benchmark to a category that has saved lines', () => {
    const estimate = estimateFlat({
      lines: [buildSavedLine(VINYL)],
      benchmarks: [VINYL, SKIRTING],
    });

    expect(estimate.lines.map(line => line.record.item)).toEqual([
      'Vinyl flooring',
    ]);
  });

  it('takes a category without saved lines from the catalogue', () => {
    const estimate = estimateFlat({
      lines: [buildSavedLine(VINYL)],
      benchmarks: [VINYL, PAINT],
    });

    expect(estimate.unsavedLines).toEqual([buildSavedLine(PAINT)]);
  });

  it('hides a saved line outside the scope', () => {
    const estimate = estimateFlat({
      project: { categoryIds: ['painting'] },
      lines: [buildSavedLine(VINYL)],
    });

    expect(estimate).toMatchObject({ lines: [], totalCents: 0 });
  });

  it('replaces the saved lines of another property type with catalogue lines', () => {
    const estimate = estimateFlat({
      project: { propertyTypeId: 'bungalow' },
      lines: [buildSavedLine(VINYL)],
      benchmarks: [
        VINYL,
        buildBenchmark({
          id: 'marble',
          item: 'Marble',
          propertyTypeId: 'bungalow',
        }),
      ],
    });

    expect(estimate.lines.map(line => line.record.item)).toEqual(['Marble']);
  });

  it("lists a custom line after its category's catalogue lines", () => {
    const customLine = buildEstimateLine({
      item: 'Platform',
      rateOverride: 700,
    });

    const estimate = estimateFlat({
      lines: [customLine],
      benchmarks: [SKIRTING],
    });

    expect(
      estimate.lines.map(line => [line.record.item, line.amountCents]),
    ).toEqual([
      ['Skirting', 4500],
      ['Platform', 70000],
    ]);
  });

  it('counts a custom line in a category without a benchmark', () => {
    const estimate = estimateFlat({
      lines: [buildEstimateLine({ rateOverride: 700 })],
    });

    expect(estimate.categories[0]).toMatchObject({
      subtotalCents: 70000,
      hasBenchmark: false,
    });
  });
});
