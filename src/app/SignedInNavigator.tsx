import { createStaticNavigation, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ProjectTabs } from './ProjectTabs';
import { accountScreens } from '../features/account';
import { assistantScreens } from '../features/assistant';
import { costsScreens } from '../features/costs';
import { defectsScreens } from '../features/defects';
import { estimateScreens } from '../features/estimate';
import { photosScreens } from '../features/photos';
import { projectsScreens } from '../features/projects';
import { quotesScreens } from '../features/quotes';
import { ProjectGate, SyncNotices, syncScreens } from '../features/sync';
import { tasksScreens } from '../features/tasks';

const Navigation = createStaticNavigation(
  createNativeStackNavigator({
    screenOptions: {
      headerShown: false,
      // iOS 26 goes back on a swipe anywhere, which would take drags from the chart and sliders.
      fullScreenGestureEnabled: false,
    },
    screenLayout: ({ route, children }) => {
      const { projectId } = (route.params ?? {}) as { projectId?: string };
      return projectId ? (
        <ProjectGate projectId={projectId}>{children}</ProjectGate>
      ) : (
        children
      );
    },
    screens: {
      // The first screen is the initial route.
      ...projectsScreens,
      Project: ProjectTabs,
      ...accountScreens,
      ...assistantScreens,
      ...costsScreens,
      ...defectsScreens,
      ...estimateScreens,
      ...photosScreens,
      ...quotesScreens,
      ...syncScreens,
      ...tasksScreens,
    },
  }),
);

export function SignedInNavigator({ theme }: { theme: Theme }): ReactElement {
  return (
    <>
      <Navigation theme={theme} />
      <SyncNotices />
    </>
  );
}
