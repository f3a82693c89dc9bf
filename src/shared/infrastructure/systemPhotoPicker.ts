import {
  type Asset,
  type ErrorCode,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';

import {
  MAX_PHOTO_EDGE_PIXELS,
  type PhotoPicker,
  type PickedPhoto,
  type PickerResult,
} from '../application/ports/PhotoPicker';

// `includeExtra` stays unset, because it makes iOS ask for access to the whole library.
const OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_EDGE_PIXELS,
  maxHeight: MAX_PHOTO_EDGE_PIXELS,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

const STATUS_BY_ERROR_CODE = {
  camera_unavailable: 'unavailable',
  permission: 'denied',
  others: 'failed',
} as const satisfies Record<ErrorCode, PickerResult['status']>;

function convertAsset(asset: Asset): PickedPhoto[] {
  const { uri, width = 0, height = 0, fileSize = 0 } = asset;
  return uri ? [{ uri, width, height, byteCount: fileSize }] : [];
}

function convertResponse(response: ImagePickerResponse): PickerResult {
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  if (response.errorCode) {
    return { status: STATUS_BY_ERROR_CODE[response.errorCode] };
  }
  const photos = response.assets?.flatMap(convertAsset) ?? [];
  return photos.length > 0
    ? { status: 'picked', photos }
    : { status: 'failed' };
}

export const systemPhotoPicker: PhotoPicker = {
  takePhoto: async () => convertResponse(await launchCamera(OPTIONS)),
  choosePhotos: async maxCount =>
    convertResponse(
      await launchImageLibrary({ ...OPTIONS, selectionLimit: maxCount }),
    ),
};
