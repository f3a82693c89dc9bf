import { type NavigationProp, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useProject } from '../../../shared/hooks/useProject';
import type {
  ProjectTabProps,
  ProjectTabRoutes,
} from '../../../shared/ui/routes';
import { Screen } from '../../../shared/ui/Screen';
import { SegmentedControl } from '../../../shared/ui/SegmentedControl';
import { DefectList } from '../../defects';
import { ShareButton } from '../../exports';
import { TaskList } from '../components/TaskList';

const SECTIONS = [
  { value: 'tasks', label: 'Tasks' },
  { value: 'defects', label: 'Defects' },
] as const;

export function TasksScreen({
  projectId,
  params,
}: ProjectTabProps<'Tasks'>): ReactElement {
  const project = useProject(projectId);
  const navigation = useNavigation<NavigationProp<ProjectTabRoutes, 'Tasks'>>();
  const section = params?.section ?? 'tasks';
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
      toolbar={
        <SegmentedControl
          label="Section"
          options={SECTIONS}
          value={section}
          onChange={nextSection =>
            navigation.setParams({ section: nextSection })
          }
        />
      }
    >
      {section === 'defects' ? (
        <DefectList projectId={projectId} />
      ) : (
        <TaskList
          projectId={projectId}
          filter={params?.status ?? 'all'}
          onFilterChange={filter =>
            navigation.setParams({
              status: filter === 'all' ? undefined : filter,
            })
          }
        />
      )}
    </Screen>
  );
}
