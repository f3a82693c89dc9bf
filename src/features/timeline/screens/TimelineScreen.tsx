import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useCallback, useMemo } from 'react';

import {
  formatDayCount,
  formatShortDateRange,
} from '../../../shared/domain/calendar/formatDate';
import { useProject } from '../../../shared/hooks/useProject';
import { useSchedule } from '../../../shared/hooks/useSchedule';
import { useToday } from '../../../shared/hooks/useToday';
import { EmptyState } from '../../../shared/ui/EmptyState';
import type { ProjectTabProps } from '../../../shared/ui/routes';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenScroll } from '../../../shared/ui/ScreenScroll';
import { Text } from '../../../shared/ui/Text';
import { ShareButton } from '../../exports';
import { ChartLegend } from '../components/ChartLegend';
import { GanttChart } from '../components/GanttChart';
import { HolidayOffer } from '../components/HolidayOffer';
import { ScheduleWarnings } from '../components/ScheduleWarnings';
import { buildChartModel } from '../domain/chartModel';

/** Uses no-break spaces, so that the range wraps only after its dash. */
function keepDatesUnbroken(range: string): string {
  return range.replaceAll(' ', '\u00a0').replace('–\u00a0', '– ');
}

export function TimelineScreen({
  projectId,
}: ProjectTabProps<'Timeline'>): ReactElement {
  const navigation = useRootNavigation();
  const project = useProject(projectId);
  const schedule = useSchedule(projectId);
  const today = useToday();
  const model = useMemo(
    () => buildChartModel(schedule, today),
    [schedule, today],
  );
  const openTask = useCallback(
    (taskId?: string) =>
      navigation.navigate('TaskDetail', { projectId, taskId }),
    [navigation, projectId],
  );

  if (schedule.tasks.every(task => task.isHandover)) {
    return (
      <Screen title="Timeline" subtitle={project.name}>
        <ScreenScroll isRefreshable>
          <EmptyState
            illustration="tasks"
            title="Nothing is scheduled"
            message="Add a task to start the timeline."
            action={{
              label: 'Add task',
              icon: Plus,
              onPress: () => openTask(),
            }}
          />
        </ScreenScroll>
      </Screen>
    );
  }

  const { startDate, handoverDate, holidays } = schedule;
  const shouldOfferHolidays =
    !project.shouldSkipPublicHolidays &&
    schedule.status !== 'completed' &&
    holidays.some(({ date }) => date >= today);

  return (
    <Screen
      title="Timeline"
      subtitle={project.name}
      actions={
        <ShareButton
          projectId={projectId}
          documents={['estimate', 'scope', 'calendar']}
        />
      }
    >
      <GanttChart
        model={model}
        today={today}
        onTaskPress={openTask}
        summary={
          <>
            <Text variant="footnote" color="mutedForeground">
              {formatDayCount(schedule.workingDayCount, 'working')}
            </Text>
            <Text variant="heading" weight="bold">
              {keepDatesUnbroken(
                formatShortDateRange(startDate, handoverDate, today),
              )}
            </Text>
          </>
        }
        notices={
          <ScheduleWarnings
            schedule={schedule}
            today={today}
            onTaskPress={openTask}
          />
        }
      />
      <ChartLegend model={model} />
      {shouldOfferHolidays ? (
        <HolidayOffer
          projectId={projectId}
          holidays={holidays}
          handoverDate={handoverDate}
          today={today}
        />
      ) : null}
    </Screen>
  );
}
