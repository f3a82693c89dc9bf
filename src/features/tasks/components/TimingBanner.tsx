import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Flag from 'lucide-react-native/icons/flag';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';

import {
  formatDate,
  formatDateRange,
} from '../../../shared/domain/calendar/formatDate';
import type { PlannedTask } from '../../../shared/domain/schedule/calculatePlan';
import type { ScheduledTask } from '../../../shared/domain/schedule/calculateProjectSchedule';
import { describeSlack } from '../../../shared/domain/schedule/describeTask';
import { Banner } from '../../../shared/ui/Banner';

interface TimingBannerProps {
  /** The task with the form's dates. */
  task: PlannedTask;
  /** Undefined for a new task. */
  savedTask: ScheduledTask | undefined;
  today: string;
}

export function TimingBanner({
  task,
  savedTask,
  today,
}: TimingBannerProps): ReactElement {
  const dates = formatDateRange(task.earlyStart, task.earlyFinish, today);
  if (savedTask?.status === 'done') {
    return <Banner tone="success" title={`Done · ${dates}`} />;
  }
  // The projection belongs to the saved dates, so an edit to them hides it.
  const isBehind =
    savedTask?.earlyFinish === task.earlyFinish &&
    savedTask.projectedFinish > savedTask.earlyFinish;
  if (isBehind) {
    const slackText = task.isHandover ? 'Running late' : describeSlack(task);
    return (
      <Banner
        tone="warning"
        icon={ClockAlert}
        title={`${savedTask.isOverdue ? 'Overdue' : slackText} · ${dates}`}
        message={`At the progress entered, it ${task.isHandover ? 'falls on' : 'ends'} ${formatDate(savedTask.projectedFinish, today)}.`}
      />
    );
  }
  if (task.isHandover) {
    return (
      <Banner
        icon={Flag}
        title={dates}
        message="It follows every other task and the days of approved change orders."
      />
    );
  }
  return (
    <Banner
      tone={task.critical ? 'destructive' : 'accent'}
      icon={task.critical ? Route : CalendarClock}
      title={`${describeSlack(task)} · ${dates}`}
      message={
        task.critical
          ? 'Each extra day here moves handover by a day.'
          : `It can end as late as ${formatDate(task.lateFinish, today)} without moving handover.`
      }
    />
  );
}
