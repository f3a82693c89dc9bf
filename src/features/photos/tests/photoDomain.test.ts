import { buildPhoto, PROJECT_ID } from '../../../../test/factories';
import { buildGridRows } from '../domain/buildGridRows';
import { checkPickedPhotos } from '../domain/checkPickedPhotos';
import { filterPhotos } from '../domain/filterPhotos';
import { mergePhotos } from '../domain/photoItem';
import { createTakenAt, getTakenDate } from '../domain/takenAt';
import {
  clampOffset,
  fitImage,
  getSwipeTarget,
} from '../domain/viewerGeometry';

const buildPhotoOn = (date: string) =>
  buildPhoto({ takenAt: new Date(`${date}T12:00`).toISOString() });

describe('buildGridRows', () => {
  it('puts rows of three under a heading for each Monday-to-Sunday week', () => {
    const dates = ['03-17', '03-16', '03-15', '03-15', '03-14', '03-01'];
    const photos = dates.map(date => buildPhotoOn(`2027-${date}`));

    const rows = buildGridRows(photos, '2027-03-17');

    expect(
      rows.map(row => (row.type === 'heading' ? row.title : row.photos.length)),
    ).toEqual(['This week', 3, 1, 'Last week', 1, '1–7 Mar', 1]);
  });
});

describe('mergePhotos', () => {
  it('sorts newest first', () => {
    const older = buildPhotoOn('2027-02-01');
    const newer = buildPhotoOn('2027-02-02');

    expect(mergePhotos([older, newer], [], PROJECT_ID)).toEqual([newer, older]);
  });
});

describe('filterPhotos', () => {
  const photos = [
    buildPhoto({ id: 'idea', kind: 'inspiration' }),
    buildPhoto({ id: 'mine', taskId: 'tiling' }),
    buildPhoto({ id: 'theirs', source: 'contractor' }),
    buildPhoto({ id: 'receipt', kind: 'receipt', expenseId: 'sink' }),
    buildPhoto({ id: 'defect', kind: 'defect', defectId: 'crack' }),
  ];

  it.each([
    [{}, ['idea', 'mine', 'theirs']],
    [{ kind: 'progress' }, ['mine', 'theirs']],
    [{ kind: 'progress', source: 'own' }, ['mine']],
    [{ taskId: 'tiling' }, ['mine']],
    [{ kind: 'receipt', expenseId: 'sink' }, ['receipt']],
    [{ kind: 'receipt', expenseId: 'tap' }, []],
  ] as const)('applies %j', (filter, expectedIds) => {
    expect(filterPhotos(photos, filter).map(({ id }) => id)).toEqual(
      expectedIds,
    );
  });
});

describe('checkPickedPhotos', () => {
  const photo = { uri: 'a', width: 2000, height: 2000, byteCount: 500_000 };

  it('accepts a photo of exactly 2,000 pixels', () => {
    expect(checkPickedPhotos([photo], 1)).toEqual({
      uris: ['a'],
      warning: null,
    });
  });

  it.each([{ width: 2001 }, { height: 2001 }, { byteCount: 10_000_001 }])(
    'leaves out a photo with %j',
    overrides => {
      const oversized = { ...photo, uri: 'b', ...overrides };

      expect(checkPickedPhotos([oversized, photo], 5)).toEqual({
        uris: ['a'],
        warning: expect.stringContaining('Left out 1 photo'),
      });
    },
  );

  it('leaves out the photos beyond the limit', () => {
    expect(checkPickedPhotos([photo, { ...photo, uri: 'b' }], 1)).toEqual({
      uris: ['a'],
      warning: expect.stringContaining('up to 300 photos'),
    });
  });
});

describe('createTakenAt', () => {
  const now = new Date(2027, 2, 1, 9, 30).getTime();

  it('uses the current time for today', () => {
    expect(Date.parse(createTakenAt('2027-03-01', now))).toBe(now);
  });

  it('keeps another date', () => {
    const takenAt = createTakenAt('2027-02-14', now, 29);

    expect(getTakenDate({ takenAt })).toBe('2027-02-14');
  });
});

describe('viewer geometry', () => {
  it('fits a landscape photo to the width of a portrait viewport', () => {
    expect(
      fitImage({ width: 2000, height: 1500 }, { width: 400, height: 600 }),
    ).toEqual({ width: 400, height: 300 });
  });

  it.each([
    [500, 1000, 300],
    [-500, 1000, -300],
    [120, 1000, 120],
    [50, 300, 0],
  ])(
    'clamps offset %i of an image %i long to %i',
    (offset, length, expected) => {
      expect(clampOffset(offset, length, 400)).toBe(expected);
    },
  );

  it.each([
    ['a long drag left', 1, -200, 0, 2],
    ['a fast flick right', 1, 30, 900, 0],
    ['a short, slow drag', 1, -60, 0, 1],
    ['a drag before the first page', 0, 300, 0, 0],
    ['a drag past the last page', 2, -300, 0, 2],
  ])(
    'chooses the page after %s',
    (_name, index, translationX, velocityX, expected) => {
      expect(
        getSwipeTarget(
          { translationX, velocityX },
          { index, pageCount: 3, width: 390 },
        ),
      ).toBe(expected);
    },
  );
});
