import { listForecastTerms } from '../domain/listForecastTerms';

test('subtracts the estimate lines that accepted quotes replace', () => {
  const terms = listForecastTerms({
    estimateCents: 1000,
    replacedCents: 400,
    acceptedQuotesCents: 450,
    plannedCents: 1050,
    approvedChangesCents: -20,
    purchasesCents: 70,
    totalCents: 1100,
  });

  expect(terms.map(term => term.cents)).toEqual([1000, -400, 450, -20, 70]);
});
