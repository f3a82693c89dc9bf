import { type NavigationProp, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useProject } from '../../../shared/hooks/useProject';
import type {
  ProjectTabProps,
  ProjectTabRoutes,
} from '../../../shared/ui/routes';
import { Screen } from '../../../shared/ui/Screen';
import { ShareButton } from '../../exports';
import { TaskList } from '../components/TaskList';

export function TasksScreen({
  projectId,
  params,
}: ProjectTabProps<'Tasks'>): ReactElement {
  const project = useProject(projectId);
  const navigation = useNavigation<NavigationProp<ProjectTabRoutes, 'Tasks'>>();
  return (
    <Screen
      title="Tasks"
      subtitle={project.name}
      actions={
        <ShareButton
          projectId={projectId}
          documents={['defects', 'calendar']}
        />
      }
    >
      <TaskList
        projectId={projectId}
        filter={params?.status ?? 'all'}
        onFilterChange={filter =>
          navigation.setParams({
            status: filter === 'all' ? undefined : filter,
          })
        }
      />
    </Screen>
  );
}
