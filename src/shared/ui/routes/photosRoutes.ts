export type PhotosRoutes = {
  PhotoViewer: { projectId: string; photoId: string };
};
