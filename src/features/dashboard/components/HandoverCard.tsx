import Diamond from 'lucide-react-native/icons/diamond';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  formatDate,
  formatDayCount,
} from '../../../shared/domain/calendar/formatDate';
import type { ProjectSchedule } from '../../../shared/domain/schedule/calculateProjectSchedule';
import { Badge } from '../../../shared/ui/Badge';
import { Card } from '../../../shared/ui/Card';
import { Icon } from '../../../shared/ui/Icon';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import { Text } from '../../../shared/ui/Text';

interface HandoverCardProps {
  schedule: ProjectSchedule;
  today: string;
  onPress: () => void;
}

function describePhase(
  {
    isHandedOver,
    status,
    startDate,
    weekNumber,
    weekCount,
    lateDayCount,
  }: ProjectSchedule,
  today: string,
): string {
  if (status === 'completed') {
    return 'Completed';
  }
  if (isHandedOver) {
    return 'Handed over';
  }
  if (weekNumber !== null) {
    return `Week ${weekNumber} of ${weekCount}`;
  }
  return today < startDate
    ? `Starts ${formatDate(startDate, today)}`
    : `${formatDayCount(lateDayCount)} late`;
}

export function HandoverCard({
  schedule,
  today,
  onPress,
}: HandoverCardProps): ReactElement {
  const { handoverDate, percentComplete, nextMilestone } = schedule;
  return (
    <Card variant="hero" className="gap-2.5" onPress={onPress}>
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="overline" color="primaryForeground">
          Handover
        </Text>
        <Badge
          tone="hero"
          label={describePhase(schedule, today)}
          className="shrink"
        />
      </View>
      <View className="-mt-1.5 flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="title" color="primaryForeground">
          {formatDate(handoverDate, today)}
        </Text>
        <Text variant="label" color="primaryForeground">
          {percentComplete}% complete
        </Text>
      </View>
      <ProgressBar fraction={percentComplete / 100} color="primaryForeground" />
      {nextMilestone ? (
        <View className="flex-row items-center gap-2">
          <Icon icon={Diamond} color="primaryForeground" size={14} />
          <Text variant="footnote" color="primaryForeground" className="flex-1">
            Next milestone: {nextMilestone.milestoneName ?? nextMilestone.name},{' '}
            {nextMilestone.isOverdue ? 'was due ' : ''}
            {formatDate(nextMilestone.earlyFinish, today)}
          </Text>
        </View>
      ) : null}
    </Card>
  );
}
