export type SyncRoutes = {
  SyncIssues: undefined;
};
