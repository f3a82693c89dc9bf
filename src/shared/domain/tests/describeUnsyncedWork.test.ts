import { describeUnsyncedWork } from '../describeUnsyncedWork';

test.each([
  [0, 0, null],
  [1, 0, '1 change'],
  [0, 3, '3 photos'],
  [2, 1, '2 changes and 1 photo'],
])(
  'describes %i changes and %i photos',
  (changeCount, photoCount, expected) => {
    expect(describeUnsyncedWork(changeCount, photoCount)).toBe(expected);
  },
);
