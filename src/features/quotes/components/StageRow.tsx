import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Expense } from '../../../shared/api/records';
import { formatShortDate } from '../../../shared/domain/calendar/formatDate';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import {
  getDueDate,
  getStageTask,
} from '../../../shared/domain/payments/stages';
import { getExpenseCents } from '../../../shared/domain/totals/expenseCents';
import { useSchedule } from '../../../shared/hooks/useSchedule';
import { useToday } from '../../../shared/hooks/useToday';
import { Badge } from '../../../shared/ui/Badge';
import { getDueTone } from '../../../shared/ui/getDueTone';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import { Text } from '../../../shared/ui/Text';
import { useHasRoomForRowIcon } from '../../../shared/ui/useHasRoomForRowIcon';
import { describeDueTask, getStageName } from '../domain/describeStage';

function getStageStatus(stage: Expense, dueDate: string, today: string) {
  if (!stage.paid) {
    const tone = getDueTone(dueDate, today);
    const label = `Due ${formatShortDate(dueDate, today)}`;
    return { icon: Clock, tone, label } as const;
  }
  const dateText = formatShortDate(stage.date, today);
  return {
    icon: stage.isRefund ? Undo2 : Check,
    tone: 'success',
    label: `${stage.isRefund ? 'Refunded' : 'Paid'} ${dateText}`,
  } as const;
}

interface StageRowProps {
  stage: Expense;
  onPress: () => void;
}

export function StageRow({ stage, onPress }: StageRowProps): ReactElement {
  const schedule = useSchedule(stage.projectId);
  const today = useToday();
  const hasRoomForIcon = useHasRoomForRowIcon();
  const task = getStageTask(stage, schedule);
  const { icon, tone, label } = getStageStatus(
    stage,
    getDueDate(stage, schedule, today),
    today,
  );
  return (
    <ListRow
      title={getStageName(stage)}
      subtitle={task ? describeDueTask(task) : undefined}
      onPress={onPress}
      leading={
        hasRoomForIcon ? (
          <IconTile icon={icon} tone={tone} size="small" />
        ) : null
      }
      trailing={
        <View className="items-end gap-1">
          <Text
            weight="semibold"
            color={stage.isRefund ? 'success' : 'foreground'}
            isTabular
          >
            {formatMoney(getExpenseCents(stage), { decimals: 'always' })}
          </Text>
          <Badge tone={tone} label={label} />
        </View>
      }
    />
  );
}
