import { EditPhotoScreen } from './screens/EditPhotoScreen';
import { NewPhotosScreen } from './screens/NewPhotosScreen';
import { PhotoViewerScreen } from './screens/PhotoViewerScreen';

export { AttachmentPhotos, ReceiptPhotos } from './components/AttachmentPhotos';
export { LatestPhotos } from './components/LatestPhotos';
export { PhotosProvider } from './components/PhotosProvider';
export { PhotoThumbnail } from './components/PhotoThumbnail';
export { ProjectCover } from './components/ProjectCover';
export { TaskPhotos } from './components/TaskPhotos';
export { isUploaded, type PhotoItem } from './domain/photoItem';
export { useHasDraftPhotos, usePhotos } from './hooks/usePhotos';
export { PhotosScreen } from './screens/PhotosScreen';

export const photosScreens = {
  EditPhoto: EditPhotoScreen,
  NewPhotos: NewPhotosScreen,
  PhotoViewer: {
    screen: PhotoViewerScreen,
    // Swiping back would compete with swiping to the previous photo.
    options: { animation: 'fade', gestureEnabled: false },
  } as const,
};
