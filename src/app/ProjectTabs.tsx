import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { CostsScreen } from '../features/costs';
import { DashboardScreen } from '../features/dashboard';
import { QuoteList } from '../features/quotes';
import type { ProjectTabRoutes, RootScreenProps } from '../shared/ui/routes';
import { ProjectTabBar } from './ProjectTabBar';

const Tab = createBottomTabNavigator<ProjectTabRoutes>();

export function ProjectTabs({
  route,
}: RootScreenProps<'Project'>): ReactElement {
  const { projectId } = route.params;
  return (
    // Visited tabs stay mounted, so another project needs another navigator.
    <Tab.Navigator
      key={projectId}
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      tabBar={props => <ProjectTabBar {...props} />}
    >
      <Tab.Screen name="Overview">
        {() => <DashboardScreen projectId={projectId} params={undefined} />}
      </Tab.Screen>
      <Tab.Screen name="Costs">
        {({ route: { params } }) => (
          <CostsScreen
            projectId={projectId}
            params={params}
            QuoteList={QuoteList}
          />
        )}
      </Tab.Screen>
    </Tab.Navigator>
  );
}
