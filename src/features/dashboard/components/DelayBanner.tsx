import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';

import {
  formatDate,
  formatDayCount,
} from '../../../shared/domain/calendar/formatDate';
import type { ProjectSchedule } from '../../../shared/domain/schedule/calculateProjectSchedule';
import { Banner } from '../../../shared/ui/Banner';

interface DelayBannerProps {
  schedule: ProjectSchedule;
  today: string;
  onOpenTask: (taskId: string) => void;
}

export function DelayBanner({
  schedule,
  today,
  onOpenTask,
}: DelayBannerProps): ReactElement | null {
  const { lateDayCount, causingTask, projectedHandoverDate } = schedule;
  if (lateDayCount === 0) {
    return null;
  }
  const cause = causingTask ? `${causingTask.name} is behind. ` : '';
  return (
    <Banner
      tone="warning"
      icon={CalendarClock}
      title={`Running ${formatDayCount(lateDayCount)} late`}
      message={`${cause}Handover is heading for ${formatDate(projectedHandoverDate, today)}.`}
      onPress={causingTask ? () => onOpenTask(causingTask.id) : undefined}
    />
  );
}
