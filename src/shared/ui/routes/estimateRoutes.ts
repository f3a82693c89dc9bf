export type EstimateRoutes = {
  EditScope: { projectId: string };
  RateSources: { projectId: string };
};
