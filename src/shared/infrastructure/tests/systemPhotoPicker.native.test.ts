import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { systemPhotoPicker } from '../systemPhotoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const COMPRESSION_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 2000,
  maxHeight: 2000,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

it('asks the camera for a compressed photo and no library access', async () => {
  jest.mocked(launchCamera).mockResolvedValue({ didCancel: true });

  await systemPhotoPicker.takePhoto();

  expect(launchCamera).toHaveBeenLastCalledWith(COMPRESSION_OPTIONS);
});

it('limits the gallery selection to maxCount', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  await systemPhotoPicker.choosePhotos(7);

  expect(launchImageLibrary).toHaveBeenLastCalledWith({
    ...COMPRESSION_OPTIONS,
    selectionLimit: 7,
  });
});

describe.each([
  ['camera', launchCamera, () => systemPhotoPicker.takePhoto()],
  ['gallery', launchImageLibrary, () => systemPhotoPicker.choosePhotos(5)],
])('%s', (_source, launchPicker, pickPhotos) => {
  it('returns the URI and size of each asset', async () => {
    jest.mocked(launchPicker).mockResolvedValue({
      assets: [{ uri: 'file:///a.jpg', width: 20, height: 10, fileSize: 99 }],
    });

    expect(await pickPhotos()).toEqual({
      status: 'picked',
      photos: [{ uri: 'file:///a.jpg', width: 20, height: 10, byteCount: 99 }],
    });
  });

  it.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' as const }, 'denied'],
    [{ errorCode: 'camera_unavailable' as const }, 'unavailable'],
    [{ errorCode: 'others' as const }, 'failed'],
    [{ assets: [] }, 'failed'],
    [{ assets: [{ width: 20 }] }, 'failed'],
  ])('maps %j to %s', async (response, status) => {
    jest.mocked(launchPicker).mockResolvedValue(response);

    expect(await pickPhotos()).toEqual({ status });
  });
});
