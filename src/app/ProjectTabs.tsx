import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { ProjectTabBar } from './ProjectTabBar';
import { TabVisibility } from './TabVisibility';
import { AskScreen } from '../features/assistant';
import { CostsScreen } from '../features/costs';
import { DashboardScreen } from '../features/dashboard';
import { EstimateScreen } from '../features/estimate';
import { PhotosScreen } from '../features/photos';
import { QuoteList } from '../features/quotes';
import { TasksScreen } from '../features/tasks';
import { TimelineScreen } from '../features/timeline';
import type { ProjectTabRoutes, RootScreenProps } from '../shared/ui/routes';

const Tab = createBottomTabNavigator<ProjectTabRoutes>();

export function ProjectTabs(props: RootScreenProps<'Project'>): ReactElement {
  const { projectId } = props.route.params;
  return (
    // Visited tabs stay mounted, so another project needs another navigator.
    <Tab.Navigator
      key={projectId}
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabVisibility>{children}</TabVisibility>}
      tabBar={tabBarProps => <ProjectTabBar {...tabBarProps} />}
    >
      <Tab.Screen name="Overview">
        {() => <DashboardScreen projectId={projectId} />}
      </Tab.Screen>
      <Tab.Screen name="Estimate">
        {() => <EstimateScreen projectId={projectId} />}
      </Tab.Screen>
      <Tab.Screen name="Timeline">
        {() => <TimelineScreen projectId={projectId} />}
      </Tab.Screen>
      <Tab.Screen name="Tasks">
        {({ route }) => (
          <TasksScreen projectId={projectId} params={route.params} />
        )}
      </Tab.Screen>
      <Tab.Screen name="Costs">
        {({ route }) => (
          <CostsScreen
            projectId={projectId}
            params={route.params}
            QuoteList={QuoteList}
          />
        )}
      </Tab.Screen>
      <Tab.Screen name="Photos">
        {() => <PhotosScreen projectId={projectId} />}
      </Tab.Screen>
      <Tab.Screen name="Ask">
        {() => <AskScreen projectId={projectId} />}
      </Tab.Screen>
    </Tab.Navigator>
  );
}
