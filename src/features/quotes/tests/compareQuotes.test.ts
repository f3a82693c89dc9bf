import {
  buildItemisedQuote,
  estimate,
  tileLine,
  vinylLine,
} from './sampleEstimate';
import { compareQuotes } from '../domain/compareQuotes';
import { describeComparison } from '../domain/describeComparison';
import { groupOverlappingQuotes } from '../domain/overlap';

const fullQuote = buildItemisedQuote(
  { flooring: 10_500, painting: 2_000 },
  { vendorId: 'Oakline' },
);
const flooringQuote = buildItemisedQuote(
  { flooring: 11_000 },
  { vendorId: 'Northpoint' },
);
const tilerQuote = buildItemisedQuote(
  { flooring: 6_100 },
  { coveredLineIds: [tileLine.id] },
);
const vinylQuote = buildItemisedQuote(
  { flooring: 3_900 },
  { coveredLineIds: [vinylLine.id] },
);

const compareFirstCell = quote =>
  compareQuotes([quote], estimate).quotes[0].cells[0];

test('compares only the categories that a quote covers', () => {
  expect(
    compareQuotes([flooringQuote, fullQuote], estimate).categories,
  ).toEqual([
    { categoryId: 'flooring', estimateCents: 1_000_000 },
    { categoryId: 'painting', estimateCents: 200_000 },
  ]);
});

test('fills a category that is left out from the estimate', () => {
  const [compared] = compareQuotes([flooringQuote, fullQuote], estimate).quotes;

  expect(compared).toMatchObject({
    likeForLikeCents: 1_300_000,
    cells: [
      { coverage: 'priced' },
      { coverage: 'left_out', gapCents: 200_000 },
    ],
  });
});

test('fills the lines that a partial quote leaves out', () => {
  expect(
    compareQuotes([tilerQuote, flooringQuote], estimate).quotes[0]
      .likeForLikeCents,
  ).toBe(1_010_000);
});

test('an included category adds nothing like for like', () => {
  const [compared] = compareQuotes(
    [buildItemisedQuote({ flooring: 12_000, painting: null })],
    estimate,
  ).quotes;

  expect(compared).toMatchObject({
    likeForLikeCents: 1_200_000,
    cells: [{}, { coverage: 'included' }],
  });
});

test.each([
  [11_000, null],
  [9_000, null],
  [12_700, 27],
  [8_000, -20],
])(
  'a price of %i against an estimate of 10,000 is flagged as %s',
  (amount, expected) => {
    expect(
      compareFirstCell(buildItemisedQuote({ flooring: amount }))
        .deviationPercent,
    ).toBe(expected);
  },
);

test('compares prices after discount and GST', () => {
  const quote = buildItemisedQuote(
    { flooring: 11_000 },
    { discount: 1_000, gst: 'added' },
  );

  expect(compareFirstCell(quote).cents).toBe(1_090_000);
});

test('says when the cheaper quote is dearer like for like', () => {
  const names = {
    getVendorName: quote => quote.vendorId,
    describeCategories: ids => ids.join(),
  };

  expect(
    describeComparison(
      compareQuotes([fullQuote, flooringQuote], estimate),
      names,
    ),
  ).toMatchObject([
    {
      title: 'Northpoint looks $1,500 cheaper, but leaves out painting.',
      message: 'That adds about $2,000. Ask them to price it.',
    },
    {
      title: 'Oakline is lowest like for like.',
      message: '$500 below Northpoint for the same work.',
    },
  ]);
});

describe('groupOverlappingQuotes', () => {
  test('separates quotes for different lines of one category', () => {
    expect(groupOverlappingQuotes([tilerQuote, vinylQuote], estimate)).toEqual([
      [tilerQuote],
      [vinylQuote],
    ]);
  });

  test('joins quotes that overlap through a third', () => {
    const quotes = [tilerQuote, vinylQuote, flooringQuote];

    expect(groupOverlappingQuotes(quotes, estimate)).toEqual([quotes]);
  });

  test('joins quotes for a category outside the scope', () => {
    const quotes = [
      buildItemisedQuote({ aircon: 4_000 }),
      buildItemisedQuote({ aircon: 4_500 }),
    ];

    expect(groupOverlappingQuotes(quotes, estimate)).toEqual([quotes]);
  });

  test('omits a withdrawn quote', () => {
    expect(
      groupOverlappingQuotes([{ ...fullQuote, status: 'withdrawn' }], estimate),
    ).toEqual([]);
  });
});
