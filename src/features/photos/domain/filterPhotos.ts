import { isAttachment, type PhotoItem } from './photoItem';
import type { PhotoFilter } from '../../../shared/ui/routes/photosRoutes';

/** Matches every inspiration and progress photo. */
export const GALLERY_FILTER: PhotoFilter = {};

/** Returns the photos that equal `filter` in every field that it sets. No `kind` means the gallery. */
export function filterPhotos(
  photos: readonly PhotoItem[],
  filter: PhotoFilter,
): PhotoItem[] {
  const conditions = Object.entries(filter).filter(([, value]) => value);
  return photos.filter(
    photo =>
      (filter.kind !== undefined || !isAttachment(photo)) &&
      conditions.every(
        ([name, value]) => photo[name as keyof PhotoFilter] === value,
      ),
  );
}
