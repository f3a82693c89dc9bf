import type { Photo } from '../../../shared/api/records';

/** The fields that the user sets. */
export type PhotoDetails = Pick<
  Photo,
  | 'kind'
  | 'source'
  | 'caption'
  | 'taskId'
  | 'expenseId'
  | 'defectId'
  | 'takenAt'
>;

export type UploadFailure =
  'transfer' | 'limit' | 'refused' | 'missingFile' | 'rejectedReference';

/** A photo that exists only on this device, as far as the device knows. */
export interface PendingPhoto {
  id: string;
  projectId: string;
  details: PhotoDetails;
  /** The part of `details` that the user changed after adding the photo. */
  edits: Partial<PhotoDetails>;
  failureCount: number;
  /** Set once the queue has stopped retrying. */
  failure: UploadFailure | null;
  /** Deleted by the user. It is kept until a sync shows whether an attempt reached the server. */
  isDiscarded: boolean;
  /** Picked, and shown in a New photo form that has not been saved. */
  isDraft: boolean;
}

/** What a screen shows of a photo, uploaded or not. The URLs are null until it is uploaded. */
export interface PhotoItem
  extends PhotoDetails, Partial<Pick<Photo, 'width' | 'height'>> {
  id: string;
  projectId: string;
  blobUrl: string | null;
  thumbnailUrl: string | null;
  failure?: UploadFailure | null;
}

export function createDetails(
  preset: Partial<PhotoDetails>,
  now: number,
): PhotoDetails {
  return {
    kind: preset.kind ?? 'progress',
    source: preset.source ?? 'own',
    caption: '',
    taskId: preset.taskId ?? null,
    expenseId: preset.expenseId ?? null,
    defectId: preset.defectId ?? null,
    takenAt: new Date(now).toISOString(),
  };
}

export function isUploaded(photo: PhotoItem): boolean {
  return photo.blobUrl !== null;
}

/** Returns the photos of `projectId`, newest first. A pending photo hides its record, which a sync can deliver first. */
export function mergePhotos(
  records: readonly Photo[],
  pendingPhotos: readonly PendingPhoto[],
  projectId: string,
): PhotoItem[] {
  const pendingIds = new Set(pendingPhotos.map(({ id }) => id));
  const pendingItems = pendingPhotos
    .filter(photo => photo.projectId === projectId && !photo.isDiscarded)
    .map(({ id, details, failure }) => ({
      ...details,
      id,
      projectId,
      failure,
      blobUrl: null,
      thumbnailUrl: null,
    }));
  return [
    ...pendingItems,
    ...records.filter(({ id }) => !pendingIds.has(id)),
  ].sort(compareNewestFirst);
}

function compareNewestFirst(a: PhotoItem, b: PhotoItem): number {
  return (
    Date.parse(b.takenAt) - Date.parse(a.takenAt) || (a.id < b.id ? -1 : 1)
  );
}

/** Receipts and defect photos belong to another record, and stay out of the gallery. */
export function isAttachment({ kind }: PhotoDetails): boolean {
  return kind === 'receipt' || kind === 'defect';
}

export function getParentId(details: PhotoDetails): string | null {
  return isAttachment(details) ? (details.expenseId ?? details.defectId) : null;
}

const RECOVERY_CAPTIONS: Partial<Record<PhotoDetails['kind'], string>> = {
  receipt: "Receipt from an expense that wasn't saved",
  defect: "From a defect that wasn't saved",
};

/** Returns the details that show a photo in the gallery after its unsaved form was lost. */
export function recoverDetails(details: PhotoDetails): PhotoDetails {
  const caption = RECOVERY_CAPTIONS[details.kind];
  return caption
    ? { ...details, kind: 'progress', caption, expenseId: null, defectId: null }
    : details;
}
