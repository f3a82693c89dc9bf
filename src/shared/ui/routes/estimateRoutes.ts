export type EstimateRoutes = {
  EditScope: { projectId: string };
  BenchmarkLineForm: { projectId: string; lineId: string };
  CustomLineForm: { projectId: string; categoryId: string; lineId?: string };
  RateSources: { projectId: string };
};
