import type { Photo } from '../../api/records';

export type PhotoFilter = Partial<
  Pick<Photo, 'kind' | 'source' | 'taskId' | 'expenseId' | 'defectId'>
>;

export type PhotosRoutes = {
  /** `uris` are the picker's temporary files, and `defaults` presets the form. */
  NewPhotos: { projectId: string; uris: string[]; defaults?: PhotoFilter };
  EditPhoto: { projectId: string; photoId: string };
  /** The user swipes through the photos that match `filter`. */
  PhotoViewer: { projectId: string; photoId: string; filter?: PhotoFilter };
};
