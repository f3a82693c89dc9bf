import ClockAlert from 'lucide-react-native/icons/clock-alert';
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
  if (!causingTask) {
    return null;
  }
  const message = causingTask.isHandover
    ? 'The work is finished. Mark Handover done once it has happened.'
    : `${causingTask.name} is behind. Handover is heading for ${formatDate(projectedHandoverDate, today)}.`;
  return (
    <Banner
      tone="warning"
      icon={ClockAlert}
      title={`Running ${formatDayCount(lateDayCount)} late`}
      message={message}
      onPress={() => onOpenTask(causingTask.id)}
    />
  );
}
