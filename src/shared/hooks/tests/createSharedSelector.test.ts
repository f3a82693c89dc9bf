import { createSharedSelector } from '../createSharedSelector';

function createScaler() {
  return createSharedSelector((values: number[], factor: number) =>
    values.map(value => value * factor),
  );
}

describe('createSharedSelector', () => {
  it('returns the same object for identical arguments', () => {
    const selectScaled = createScaler();
    const values = [1, 2];

    expect(selectScaled(values, 2)).toBe(selectScaled(values, 2));
  });

  it('recalculates when a later argument changes', () => {
    const selectScaled = createScaler();
    const values = [1, 2];
    selectScaled(values, 2);

    expect(selectScaled(values, 3)).toEqual([3, 6]);
  });

  it('keeps one result for each first argument', () => {
    const selectScaled = createScaler();
    const values = [1, 2];
    const firstResult = selectScaled(values, 2);
    selectScaled([5], 2);

    expect(selectScaled(values, 2)).toBe(firstResult);
  });
});
