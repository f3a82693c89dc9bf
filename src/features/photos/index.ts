export { PhotosProvider } from './components/PhotosProvider';
export { usePendingPhotoCount } from './hooks/usePhotos';

export const photosScreens = {};
