import type {
  PickedPhoto,
  PickerResult,
} from '../../src/shared/application/ports/PhotoPicker';

export function createPickedPhoto(
  overrides: Partial<PickedPhoto> = {},
): PickedPhoto {
  return {
    uri: 'file:///tmp/picked.jpg',
    width: 2000,
    height: 1500,
    byteCount: 400_000,
    ...overrides,
  };
}

/** Both sources return one photo unless a test overrides the result. */
export function createFakePhotoPicker() {
  const pickOnePhoto = async (): Promise<PickerResult> => ({
    status: 'picked',
    photos: [createPickedPhoto()],
  });
  return {
    takePhoto: jest.fn(pickOnePhoto),
    choosePhotos: jest.fn((_maxCount: number) => pickOnePhoto()),
  };
}
