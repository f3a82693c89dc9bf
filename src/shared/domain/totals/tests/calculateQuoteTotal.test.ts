import { buildQuote } from '../../../../../test/factories';
import { calculateQuoteTotal } from '../calculateQuoteTotal';

describe('calculateQuoteTotal', () => {
  it('adds the lump sum to the priced items', () => {
    const items = [
      { categoryId: 'flooring', amount: 5000.1 },
      { categoryId: 'painting', amount: null },
    ];

    expect(
      calculateQuoteTotal(buildQuote({ items, lumpSum: 1200.2 })).totalCents,
    ).toBe(620030);
  });

  it('adds 9% GST after the discount', () => {
    expect(
      calculateQuoteTotal(buildQuote({ discount: 1000, gst: 'added' })),
    ).toEqual({
      subtotalCents: 500000,
      discountCents: 100000,
      addedGstCents: 36000,
      totalCents: 436000,
    });
  });

  it('rounds half a cent of GST up', () => {
    expect(
      calculateQuoteTotal(
        buildQuote({ items: [], lumpSum: 100.5, gst: 'added' }),
      ).addedGstCents,
    ).toBe(905);
  });

  it.each(['included', 'none'] as const)('adds nothing when gst is %p', gst => {
    expect(calculateQuoteTotal(buildQuote({ gst })).totalCents).toBe(500000);
  });

  it('limits the discount to the subtotal', () => {
    expect(calculateQuoteTotal(buildQuote({ discount: 6000 })).totalCents).toBe(
      0,
    );
  });
});
