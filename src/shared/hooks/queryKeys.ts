import type { EntityName } from '../api/records';

export const queryKeys = {
  catalogue: ['catalogue'],
  projects: ['projects'],
  project: (projectId: string) => ['project', projectId],
  projectLoad: (projectId: string) => ['projectLoad', projectId],
  projectSummaries: ['projectSummaries'],
  records: (entity: EntityName, projectId: string) => [
    'records',
    projectId,
    entity,
  ],
  syncStatus: ['syncStatus'],
  unsyncedRecords: ['unsyncedRecords'],
} as const;
