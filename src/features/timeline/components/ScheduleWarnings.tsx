import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';

import { ChartNotice } from './ChartNotice';
import {
  formatDate,
  formatDayCount,
} from '../../../shared/domain/calendar/formatDate';
import type { ProjectSchedule } from '../../../shared/domain/schedule/calculateProjectSchedule';

interface ScheduleWarningsProps {
  schedule: ProjectSchedule;
  today: string;
  onTaskPress: (taskId: string) => void;
}

/** A cycle and a delay, each of which opens the task that causes it. */
export function ScheduleWarnings({
  schedule,
  today,
  onTaskPress,
}: ScheduleWarningsProps): ReactElement {
  const { causingTask, lateDayCount, projectedHandoverDate } = schedule;
  const [ignoredLink] = schedule.ignoredLinks;
  const getName = (taskId: string) => schedule.taskById.get(taskId)?.name;
  return (
    <>
      {ignoredLink ? (
        <ChartNotice
          tone="destructive"
          icon={Repeat}
          title="Tasks form a loop, so one link is ignored"
          message={`${getName(ignoredLink.taskId)} after ${getName(ignoredLink.predecessorId)}`}
          onPress={() => onTaskPress(ignoredLink.taskId)}
        />
      ) : null}
      {causingTask ? (
        <ChartNotice
          tone="warning"
          icon={ClockAlert}
          title={`Running ${formatDayCount(lateDayCount)} late · likely ${formatDate(projectedHandoverDate, today)}`}
          message={
            causingTask.isHandover
              ? 'Mark Handover done once it has happened'
              : `Held up by ${causingTask.name}`
          }
          onPress={() => onTaskPress(causingTask.id)}
        />
      ) : null}
    </>
  );
}
