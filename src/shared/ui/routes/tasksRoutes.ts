export type TasksTabParams = {
  section?: 'tasks' | 'defects';
  status?: 'not_started' | 'in_progress' | 'blocked' | 'done';
};

export type TasksRoutes = {
  TaskDetail: { projectId: string; taskId?: string };
};
