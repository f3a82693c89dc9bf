import { diffFields } from '../store/diffFields';

describe('diffFields', () => {
  test('returns only the changed fields', () => {
    expect(
      diffFields({ amount: 5, note: '' }, { amount: 5, note: 'Tiles' }),
    ).toEqual({ note: 'Tiles' });
  });

  test('compares arrays and objects by value', () => {
    const initial = { items: [{ categoryId: 'flooring', amount: 5 }] };

    expect(
      diffFields(initial, { items: [{ amount: 5, categoryId: 'flooring' }] }),
    ).toEqual({});
  });

  test('returns a field that was cleared', () => {
    expect(
      diffFields<{ vendorId: string | null }>(
        { vendorId: 'a' },
        { vendorId: null },
      ),
    ).toEqual({ vendorId: null });
  });

  test('keeps paired fields together', () => {
    const initial = { title: 'Niche', costDelta: 500, daysDelta: 0 };

    expect(diffFields(initial, { ...initial, daysDelta: 2 })).toEqual({
      costDelta: 500,
      daysDelta: 2,
    });
  });
});
