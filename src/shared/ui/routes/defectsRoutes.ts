export type DefectsRoutes = {
  DefectForm: { projectId: string; defectId?: string };
};
