import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';

import { describeProperty } from '../../../shared/domain/estimate/catalogueLookup';
import { TIER_NAMES } from '../../../shared/domain/estimate/tiers';
import { useCatalogue } from '../../../shared/hooks/useCatalogue';
import { useProject } from '../../../shared/hooks/useProject';
import { useSchedule } from '../../../shared/hooks/useSchedule';
import { useToday } from '../../../shared/hooks/useToday';
import { IconButton } from '../../../shared/ui/IconButton';
import type { ProjectTabProps } from '../../../shared/ui/routes';
import type { TasksTabParams } from '../../../shared/ui/routes/tasksRoutes';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenScroll } from '../../../shared/ui/ScreenScroll';
import { BudgetCard } from '../../costs';
import { LatestPhotos } from '../../photos';
import { PaymentSummary } from '../../quotes';
import { DelayBanner } from '../components/DelayBanner';
import { EstimateCard } from '../components/EstimateCard';
import { HandoverCard } from '../components/HandoverCard';
import { TaskCounts } from '../components/TaskCounts';
import { ThisWeek } from '../components/ThisWeek';

export function DashboardScreen({
  projectId,
}: ProjectTabProps<'Overview'>): ReactElement {
  const navigation = useRootNavigation();
  const project = useProject(projectId);
  const schedule = useSchedule(projectId);
  const today = useToday();
  const catalogue = useCatalogue();

  const openTask = (taskId: string) =>
    navigation.navigate('TaskDetail', { projectId, taskId });
  const openTasks = (status?: TasksTabParams['status']) =>
    navigation.navigate('Project', {
      projectId,
      screen: 'Tasks',
      params: { section: 'tasks', status },
    });

  return (
    <Screen
      title={project.name}
      subtitle={`${describeProperty(catalogue, project)} · ${TIER_NAMES[project.tier]}`}
      actions={
        <IconButton
          icon={Ellipsis}
          label="Project settings"
          onPress={() => navigation.navigate('ProjectSettings', { projectId })}
        />
      }
    >
      <ScreenScroll isRefreshable>
        <HandoverCard
          schedule={schedule}
          today={today}
          onPress={() =>
            navigation.navigate('Project', { projectId, screen: 'Timeline' })
          }
        />
        <DelayBanner schedule={schedule} today={today} onOpenTask={openTask} />
        {schedule.status === 'planning' ? (
          <EstimateCard projectId={projectId} />
        ) : null}
        <BudgetCard projectId={projectId} />
        <PaymentSummary projectId={projectId} />
        <TaskCounts counts={schedule.taskCountByStatus} onSelect={openTasks} />
        <LatestPhotos projectId={projectId} />
        <ThisWeek
          schedule={schedule}
          today={today}
          onOpenTask={openTask}
          onOpenAll={() => openTasks()}
        />
      </ScreenScroll>
    </Screen>
  );
}
