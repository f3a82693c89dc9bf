import { formatCount } from '../../../shared/domain/formatCount';

/** "2 changes and 1 photo", or null when the server has everything. */
export function describeUnsyncedWork(
  changeCount: number,
  photoCount: number,
): string | null {
  const parts = [
    changeCount > 0 && formatCount(changeCount, 'change'),
    photoCount > 0 && formatCount(photoCount, 'photo'),
  ];
  return parts.filter(Boolean).join(' and ') || null;
}
