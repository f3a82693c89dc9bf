import type { Photo } from '../../api/records';

export type PhotoFilter = Partial<
  Pick<Photo, 'kind' | 'source' | 'taskId' | 'expenseId' | 'defectId'>
>;

export type PhotosRoutes = {
  /** `photoIds` are drafts in the photo library, and the first one presets the form. */
  NewPhotos: { projectId: string; photoIds: string[] };
  EditPhoto: { projectId: string; photoId: string };
  /** The user swipes through the photos that match `filter`. */
  PhotoViewer: { projectId: string; photoId: string; filter?: PhotoFilter };
};
