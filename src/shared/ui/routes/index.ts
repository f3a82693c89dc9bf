import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { AccountRoutes } from './accountRoutes';
import type { AssistantRoutes } from './assistantRoutes';
import type { CostsRoutes, CostsTabParams } from './costsRoutes';
import type { DefectsRoutes } from './defectsRoutes';
import type { EstimateRoutes } from './estimateRoutes';
import type { PhotosRoutes } from './photosRoutes';
import type { ProjectsRoutes } from './projectsRoutes';
import type { QuotesRoutes } from './quotesRoutes';
import type { SyncRoutes } from './syncRoutes';
import type { TasksRoutes, TasksTabParams } from './tasksRoutes';

export type ProjectTabRoutes = {
  Overview: undefined;
  Estimate: undefined;
  Timeline: undefined;
  Tasks: TasksTabParams | undefined;
  Costs: CostsTabParams | undefined;
  Photos: undefined;
  Ask: undefined;
};

export type RootRoutes = {
  Project: { projectId: string } & Partial<
    NavigatorScreenParams<ProjectTabRoutes>
  >;
} & AccountRoutes &
  AssistantRoutes &
  CostsRoutes &
  DefectsRoutes &
  EstimateRoutes &
  PhotosRoutes &
  ProjectsRoutes &
  QuotesRoutes &
  SyncRoutes &
  TasksRoutes;

export type RootNavigation = NativeStackNavigationProp<RootRoutes>;

export interface RootScreenProps<Name extends keyof RootRoutes> {
  route: { params: RootRoutes[Name] };
}

export interface ProjectTabProps<Name extends keyof ProjectTabRoutes> {
  projectId: string;
  params?: ProjectTabRoutes[Name];
}
