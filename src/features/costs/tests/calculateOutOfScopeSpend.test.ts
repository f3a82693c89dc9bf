import {
  buildChangeOrder,
  buildExpense,
  buildQuote,
  catalogue,
} from '../../../../test/factories';
import type { ForecastInput } from '../../../shared/domain/totals/calculateForecast';
import { ESTIMATE } from '../../../shared/domain/totals/tests/fixtures';
import { calculateOutOfScopeSpend } from '../domain/calculateOutOfScopeSpend';

/** The scope is Flooring and Painting. */
function calculateSpend(input: Partial<ForecastInput>) {
  return calculateOutOfScopeSpend(
    {
      estimate: ESTIMATE,
      expenses: [],
      changeOrders: [],
      quotes: [],
      ...input,
    },
    catalogue.workCategories,
  );
}

const aircon = buildExpense({ categoryId: 'aircon', amount: 4500 });

test('totals work outside the scope, net of its refunds', () => {
  const refund = { ...aircon, amount: 500, isRefund: true };

  expect(calculateSpend({ expenses: [aircon, refund] })).toEqual({
    cents: 400_000,
    categoryIds: ['aircon'],
  });
});

test("does not offset one category with another's refund", () => {
  const refund = buildExpense({ categoryId: 'doors', isRefund: true });

  expect(calculateSpend({ expenses: [aircon, refund] })).toEqual({
    cents: 450_000,
    categoryIds: ['aircon'],
  });
});

test.each(['flooring', 'appliances', 'main_contract'])(
  'excludes an expense under %s',
  categoryId => {
    expect(
      calculateSpend({ expenses: [buildExpense({ categoryId })] }).cents,
    ).toBe(0);
  },
);

test.each([
  ['accepted', 0],
  ['received', 450_000],
] as const)(
  'with a quote for the work %s, totals %d cents',
  (status, cents) => {
    const quote = buildQuote({
      status,
      items: [{ categoryId: 'aircon', amount: 4500 }],
    });

    expect(calculateSpend({ expenses: [aircon], quotes: [quote] }).cents).toBe(
      cents,
    );
  },
);

test.each([
  ['approved', 0],
  ['proposed', 450_000],
] as const)(
  "with the expense's change order %s, totals %d cents",
  (status, cents) => {
    const order = buildChangeOrder({ status });
    const expense = { ...aircon, changeOrderId: order.id };

    expect(
      calculateSpend({ expenses: [expense], changeOrders: [order] }).cents,
    ).toBe(cents);
  },
);
