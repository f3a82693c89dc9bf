export const MAX_PHOTO_EDGE_PIXELS = 2000;

/** A temporary file, which the system can delete at any time. */
export interface PickedPhoto {
  uri: string;
  width: number;
  height: number;
  byteCount: number;
}

export type PickerResult =
  | { status: 'picked'; photos: PickedPhoto[] }
  | { status: 'cancelled' | 'denied' | 'unavailable' | 'failed' };

/**
 * The system camera and gallery. Both scale photos down to `MAX_PHOTO_EDGE_PIXELS`, but return
 * the original when scaling fails, so the caller checks each photo's size.
 */
export interface PhotoPicker {
  /** Requires the camera permission, which the caller requests first. */
  takePhoto(): Promise<PickerResult>;
  choosePhotos(maxCount: number): Promise<PickerResult>;
}
