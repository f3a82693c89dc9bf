import fc from 'fast-check';

import {
  buildExpense,
  buildQuote,
  buildVendor,
} from '../../../../../test/factories';
import { MAX_AMOUNT_CENTS, sumCents } from '../../money/cents';
import {
  getExpenseCategoryIds,
  indexItemisedQuotes,
} from '../calculateCategoryTotals';
import { totalProject } from './fixtures';

const VENDOR = buildVendor();
const QUOTE = buildQuote({
  status: 'accepted',
  items: [
    { categoryId: 'flooring', amount: 200 },
    { categoryId: 'painting', amount: 100 },
  ],
});

describe('spend', () => {
  it('commits every expense and counts only paid ones as paid', () => {
    const expenses = [
      buildExpense({ amount: 19.99, paid: true }),
      buildExpense({ amount: 100 }),
    ];

    expect(totalProject({ expenses })).toMatchObject({
      committedCents: 11999,
      paidCents: 1999,
      owedCents: 10000,
    });
  });

  it('is net of refunds', () => {
    const expenses = [
      buildExpense({ amount: 500, paid: true }),
      buildExpense({ amount: 120, paid: true, isRefund: true }),
    ];

    expect(totalProject({ expenses })).toMatchObject({
      committedCents: 38000,
      paidCents: 38000,
    });
  });

  it('reports the amount committed beyond the forecast', () => {
    expect(
      totalProject({ expenses: [buildExpense({ amount: 33_000 })] })
        .committedOverForecastCents,
    ).toBe(100000);
  });
});

describe('the budget state', () => {
  it('is null without a budget', () => {
    expect(totalProject({}).budget).toBeNull();
  });

  it('is not over when the expenses equal the budget to the cent', () => {
    const expenses = [4329.1, 3910.8, 1760.1].map(amount =>
      buildExpense({ amount }),
    );

    expect(totalProject({ budgetSgd: 10_000, expenses }).budget).toMatchObject({
      isOver: false,
      overCents: 0,
      remainingCents: 0,
    });
  });

  it('reports the amount over', () => {
    expect(
      totalProject({
        budgetSgd: 10_000,
        expenses: [buildExpense({ amount: 11_000 })],
      }).budget,
    ).toMatchObject({
      isOver: true,
      overCents: 100000,
      remainingCents: 0,
    });
  });

  it('flags a forecast above the budget while spend is below it', () => {
    const expenses = [buildExpense({ categoryId: 'appliances', amount: 6000 })];

    expect(totalProject({ budgetSgd: 35_000, expenses })).toMatchObject({
      forecast: { totalCents: 3800000 },
      budget: {
        isOver: false,
        remainingCents: 2900000,
        forecastOverCents: 300000,
      },
    });
  });
});

describe('totals by vendor', () => {
  it('separate paid from owed', () => {
    const expenses = [
      buildExpense({ vendorId: VENDOR.id, amount: 300, paid: true }),
      buildExpense({ vendorId: VENDOR.id, amount: 700 }),
    ];

    expect(totalProject({ vendors: [VENDOR], expenses }).byVendor).toEqual([
      {
        vendorId: VENDOR.id,
        committedCents: 100000,
        paidCents: 30000,
        owedCents: 70000,
      },
    ]);
  });

  it("put a deleted vendor's expenses with those that have none", () => {
    const expenses = [
      buildExpense({ vendorId: VENDOR.id }),
      buildExpense({ vendorId: null }),
    ];

    expect(totalProject({ vendors: [], expenses }).byVendor).toMatchObject([
      { vendorId: null, committedCents: 20000 },
    ]);
  });

  it('list a vendor without expenses last', () => {
    expect(
      totalProject({ vendors: [VENDOR], expenses: [buildExpense()] }).byVendor,
    ).toMatchObject([
      { vendorId: null },
      { vendorId: VENDOR.id, committedCents: 0 },
    ]);
  });
});

describe('totals by category', () => {
  it('show spend beside the estimate, highest spend first', () => {
    const expenses = [
      buildExpense({ categoryId: 'painting' }),
      buildExpense({ categoryId: 'fees', amount: 250 }),
    ];

    expect(totalProject({ expenses }).byCategory).toEqual([
      { categoryId: 'fees', committedCents: 25000, estimateCents: null },
      { categoryId: 'painting', committedCents: 10000, estimateCents: 800000 },
      { categoryId: 'flooring', committedCents: 0, estimateCents: 2400000 },
    ]);
  });

  it("reproduce a quote's items from a full schedule of stages", () => {
    const stages = [100, 100, 100].map(amount =>
      buildExpense({ amount, categoryId: 'main_contract', quoteId: QUOTE.id }),
    );

    expect(
      totalProject({ quotes: [QUOTE], expenses: stages }).byCategory,
    ).toMatchObject([
      { categoryId: 'flooring', committedCents: 20000 },
      { categoryId: 'painting', committedCents: 10000 },
    ]);
  });

  it('keep the stage of a deleted quote in its own category', () => {
    const stage = buildExpense({
      categoryId: 'main_contract',
      quoteId: QUOTE.id,
    });

    expect(totalProject({ expenses: [stage] }).byCategory[0]).toMatchObject({
      categoryId: 'main_contract',
      committedCents: 10000,
    });
  });
});

describe('getExpenseCategoryIds', () => {
  const itemisedQuotes = indexItemisedQuotes([QUOTE]);

  it("returns the categories of a stage's quote", () => {
    const stage = buildExpense({
      categoryId: 'main_contract',
      quoteId: QUOTE.id,
    });

    expect(getExpenseCategoryIds(stage, itemisedQuotes)).toEqual([
      'flooring',
      'painting',
    ]);
  });

  it('returns the own category of any other expense', () => {
    expect(
      getExpenseCategoryIds(
        buildExpense({ categoryId: 'fees' }),
        itemisedQuotes,
      ),
    ).toEqual(['fees']);
  });
});

describe('for any expenses, with refunds and stages', () => {
  const lumpSumQuote = buildQuote({
    lumpSum: 777.77,
    items: QUOTE.items.map(item => ({ ...item, amount: null })),
  });
  const anyEntries = fc.array(
    fc.record({
      cents: fc.integer({ min: 1, max: MAX_AMOUNT_CENTS }),
      categoryId: fc.constantFrom('flooring', 'appliances', 'main_contract'),
      vendorId: fc.constantFrom(VENDOR.id, 'deleted', null),
      quoteId: fc.constantFrom(QUOTE.id, lumpSumQuote.id, 'deleted', null),
      paid: fc.boolean(),
      isRefund: fc.boolean(),
    }),
    { maxLength: 200, size: 'max' },
  );

  it('the category totals, the vendor totals and committed spend agree to the cent', () => {
    fc.assert(
      fc.property(anyEntries, entries => {
        const expectedCents = sumCents(
          entries.map(({ cents, isRefund }) => (isRefund ? -cents : cents)),
        );
        const expenses = entries.map(({ cents, ...fields }) =>
          buildExpense({ ...fields, amount: cents / 100 }),
        );

        const totals = totalProject({
          expenses,
          vendors: [VENDOR],
          quotes: [QUOTE, lumpSumQuote],
        });

        expect(totals.committedCents).toBe(expectedCents);
        expect(
          sumCents(totals.byCategory.map(total => total.committedCents)),
        ).toBe(expectedCents);
        expect(
          sumCents(
            totals.byVendor.map(total => total.paidCents + total.owedCents),
          ),
        ).toBe(expectedCents);
      }),
      { seed: 2027, numRuns: 200 },
    );
  });
});
