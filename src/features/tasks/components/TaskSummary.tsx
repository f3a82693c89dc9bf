import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  formatDate,
  formatDayCount,
} from '../../../shared/domain/calendar/formatDate';
import type { ProjectSchedule } from '../../../shared/domain/schedule/calculateProjectSchedule';
import { Card } from '../../../shared/ui/Card';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import { StatusStrip } from '../../../shared/ui/StatusStrip';
import { Text } from '../../../shared/ui/Text';

const HANDOVER_TONES = {
  planning: 'neutral',
  in_progress: 'accent',
  completed: 'success',
} as const;

interface TaskSummaryProps {
  schedule: ProjectSchedule;
  today: string;
}

export function TaskSummary({
  schedule,
  today,
}: TaskSummaryProps): ReactElement {
  const { percentComplete, causingTask, lateDayCount, status } = schedule;
  return (
    <Card variant="flush">
      <View className="gap-2.5 p-4">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="figure" isTabular>
            {percentComplete}% complete
          </Text>
          <Text variant="footnote" color="mutedForeground">
            {schedule.taskCountByStatus.done} of {schedule.tasks.length} done
          </Text>
        </View>
        <ProgressBar fraction={percentComplete / 100} />
      </View>
      {causingTask ? (
        <StatusStrip
          tone="warning"
          icon={ClockAlert}
          label={`Running ${formatDayCount(lateDayCount)} late: ${causingTask.name}`}
        />
      ) : (
        <StatusStrip
          tone={schedule.isHandedOver ? 'success' : HANDOVER_TONES[status]}
          icon={Flag}
          label={
            schedule.isHandedOver
              ? 'Handed over'
              : `Handover ${formatDate(schedule.handoverDate, today)}`
          }
        />
      )}
    </Card>
  );
}
