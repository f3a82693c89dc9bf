export type ProjectsRoutes = {
  Projects: undefined;
  NewProject: undefined;
  ProjectSettings: { projectId: string };
};
