import {
  buildChangeOrder,
  buildExpense,
  buildQuote,
} from '../../../../../test/factories';
import type { TotalsInput } from '../calculateTotals';
import { TILES, totalProject, VINYL } from './fixtures';

function forecastCents(input: Partial<TotalsInput>): number {
  return totalProject(input).forecast.totalCents;
}

describe('the forecast of a $32,000 estimate', () => {
  it('adds approved change orders, whatever their sign', () => {
    const changeOrders = [2000, -450.5].map(costDelta =>
      buildChangeOrder({ costDelta, status: 'approved' }),
    );

    expect(forecastCents({ changeOrders })).toBe(3354950);
  });

  it.each(['proposed', 'rejected'] as const)(
    'ignores a %s change order',
    status => {
      expect(
        forecastCents({ changeOrders: [buildChangeOrder({ status })] }),
      ).toBe(3200000);
    },
  );

  it.each(['flooring', 'main_contract'])(
    'is not changed by paying for %s',
    categoryId => {
      expect(
        forecastCents({ expenses: [buildExpense({ categoryId, paid: true })] }),
      ).toBe(3200000);
    },
  );

  it.each(['appliances', 'furniture', 'fees', 'other'])(
    'adds a purchase under %s',
    categoryId => {
      expect(
        forecastCents({
          expenses: [buildExpense({ categoryId, amount: 600 })],
        }),
      ).toBe(3260000);
    },
  );

  it('nets a refund from the purchases', () => {
    const expenses = [
      buildExpense({ categoryId: 'furniture', amount: 600 }),
      buildExpense({ categoryId: 'furniture', amount: 200, isRefund: true }),
    ];

    expect(forecastCents({ expenses })).toBe(3240000);
  });

  it('counts a purchase under an approved change order once', () => {
    const order = buildChangeOrder({ costDelta: 2000, status: 'approved' });
    const expense = buildExpense({
      categoryId: 'other',
      amount: 2000,
      changeOrderId: order.id,
    });

    expect(forecastCents({ changeOrders: [order], expenses: [expense] })).toBe(
      3400000,
    );
  });

  it('counts a purchase whose change order was reversed', () => {
    const order = buildChangeOrder({ costDelta: 2000, status: 'rejected' });
    const expense = buildExpense({
      categoryId: 'other',
      amount: 500,
      changeOrderId: order.id,
    });

    expect(forecastCents({ changeOrders: [order], expenses: [expense] })).toBe(
      3250000,
    );
  });

  it("replaces an accepted quote's categories with its total", () => {
    const quote = buildQuote({
      status: 'accepted',
      items: [{ categoryId: 'flooring', amount: 20_000 }],
      gst: 'added',
    });

    expect(totalProject({ quotes: [quote] }).forecast).toEqual({
      estimateCents: 3200000,
      replacedCents: 2400000,
      acceptedQuotesCents: 2180000,
      plannedCents: 2980000,
      approvedChangesCents: 0,
      purchasesCents: 0,
      totalCents: 2980000,
    });
  });

  it.each(['received', 'withdrawn'] as const)('ignores a %s quote', status => {
    expect(forecastCents({ quotes: [buildQuote({ status })] })).toBe(3200000);
  });

  it('replaces only the chosen lines of a partial quote', () => {
    const quote = buildQuote({
      status: 'accepted',
      coveredLineIds: [VINYL.id],
    });

    expect(forecastCents({ quotes: [quote] })).toBe(2700000);
  });

  it('removes a line once when two accepted quotes cover it', () => {
    const quotes = [
      buildQuote({ status: 'accepted' }),
      buildQuote({ status: 'accepted', coveredLineIds: [TILES.id] }),
    ];

    expect(forecastCents({ quotes })).toBe(1800000);
  });

  it("does not count an accepted quote's stage as a purchase", () => {
    const quote = buildQuote({ status: 'accepted' });
    const stage = buildExpense({ categoryId: 'other', quoteId: quote.id });

    expect(forecastCents({ quotes: [quote], expenses: [stage] })).toBe(1300000);
  });
});
