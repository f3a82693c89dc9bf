import {
  MAX_PHOTO_EDGE_PIXELS,
  type PickedPhoto,
} from '../../../shared/application/ports/PhotoPicker';
import { describeLimit } from '../../../shared/application/store/recordLimits';
import { formatCount } from '../../../shared/domain/formatCount';

/** The server's limit for a request is 10 MiB, which leaves room for the text fields. */
const MAX_FILE_BYTES = 10_000_000;

function isCompressed({ width, height, byteCount }: PickedPhoto): boolean {
  return (
    Math.max(width, height) <= MAX_PHOTO_EDGE_PIXELS &&
    byteCount <= MAX_FILE_BYTES
  );
}

/**
 * Returns the photos that can be added, and tells the user about the others. The picker returns
 * the original when it fails to resize, and some Android galleries ignore the selection limit.
 */
export function checkPickedPhotos(
  photos: readonly PickedPhoto[],
  remainingCount: number,
): { uris: string[]; warning: string | null } {
  const compressedPhotos = photos.filter(isCompressed);
  const uris = compressedPhotos.slice(0, remainingCount).map(({ uri }) => uri);
  const oversizedCount = photos.length - compressedPhotos.length;
  if (compressedPhotos.length > remainingCount) {
    return { uris, warning: describeLimit('photo') };
  }
  if (oversizedCount > 0) {
    const warning = `Left out ${formatCount(oversizedCount, 'photo')} that couldn't be made smaller. Try a screenshot instead.`;
    return { uris, warning };
  }
  return { uris, warning: null };
}
