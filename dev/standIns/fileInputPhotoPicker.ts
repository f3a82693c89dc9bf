import {
  MAX_PHOTO_EDGE_PIXELS,
  type PhotoPicker,
  type PickedPhoto,
  type PickerResult,
} from '../../src/shared/application/ports/PhotoPicker';

function chooseFiles(isMultiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.multiple = isMultiple;
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function resizePhoto(file: File): Promise<PickedPhoto> {
  const bitmap = await createImageBitmap(file);
  const longEdge = Math.max(bitmap.width, bitmap.height);
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / longEdge);
  const width = Math.round(bitmap.width * scale);
  const height = Math.round(bitmap.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
  const uri = URL.createObjectURL(blob);
  return { uri, width, height, byteCount: blob.size };
}

async function pickPhotos(maxCount: number): Promise<PickerResult> {
  const files = (await chooseFiles(maxCount > 1)).slice(0, maxCount);
  if (files.length === 0) {
    return { status: 'cancelled' };
  }
  return Promise.all(files.map(resizePhoto)).then(
    photos => ({ status: 'picked', photos }),
    () => ({ status: 'failed' }),
  );
}

/** Both sources open the browser's file chooser. */
export const fileInputPhotoPicker: PhotoPicker = {
  takePhoto: () => pickPhotos(1),
  choosePhotos: pickPhotos,
};
