import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { PayStageSheet } from './PayStageSheet';
import { StageBalanceBanner } from './StageBalanceBanner';
import type { Expense, Quote } from '../../../shared/api/records';
import { formatShortDate } from '../../../shared/domain/calendar/formatDate';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import {
  getDueDate,
  getStageTask,
  isPayable,
} from '../../../shared/domain/payments/stages';
import { getExpenseCents } from '../../../shared/domain/totals/expenseCents';
import { useSchedule } from '../../../shared/hooks/useSchedule';
import { useToday } from '../../../shared/hooks/useToday';
import { Badge } from '../../../shared/ui/Badge';
import { ListCard } from '../../../shared/ui/ListCard';
import { ListRow } from '../../../shared/ui/ListRow';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import { Text } from '../../../shared/ui/Text';

function StageRow({
  stage,
  today,
  onPress,
}: {
  stage: Expense;
  today: string;
  onPress: () => void;
}): ReactElement {
  const schedule = useSchedule(stage.projectId);
  const task = getStageTask(stage, schedule);
  const dueDate = getDueDate(stage, schedule, today);
  return (
    <ListRow
      title={stage.note || (stage.isRefund ? 'Refund' : 'Payment')}
      subtitle={
        task ? `${task.isHandover ? 'At' : 'After'} ${task.name}` : undefined
      }
      onPress={onPress}
      trailing={
        <View className="items-end gap-1">
          <Text weight="semibold" isTabular>
            {formatMoney(getExpenseCents(stage), { decimals: 'always' })}
          </Text>
          {stage.paid ? (
            <Badge
              tone="success"
              label={`${stage.isRefund ? 'Refunded' : 'Paid'} ${formatShortDate(stage.date, today)}`}
            />
          ) : (
            <Badge
              tone={dueDate <= today ? 'warning' : 'neutral'}
              label={`Due ${formatShortDate(dueDate, today)}`}
            />
          )}
        </View>
      }
    />
  );
}

export function StageList({
  quote,
  stages,
}: {
  quote: Quote;
  stages: Expense[];
}): ReactElement | null {
  const { projectId, id: quoteId } = quote;
  const navigation = useRootNavigation();
  const today = useToday();
  const [stageToPay, setStageToPay] = useState<Expense | null>(null);
  const isAccepted = quote.status === 'accepted';
  const editSchedule = () =>
    navigation.navigate('PaymentSchedule', { projectId, quoteId });
  const balanceBanner = isAccepted ? (
    <StageBalanceBanner quote={quote} stages={stages} />
  ) : null;

  if (stages.length === 0) {
    return balanceBanner;
  }
  return (
    <>
      <SectionHeader
        title="Payments"
        action={
          isAccepted
            ? { label: 'Edit stages', onPress: editSchedule }
            : undefined
        }
      />
      {balanceBanner}
      <ListCard>
        {stages.map(stage => (
          <StageRow
            key={stage.id}
            stage={stage}
            today={today}
            onPress={() =>
              isPayable(stage)
                ? setStageToPay(stage)
                : navigation.navigate('ExpenseForm', {
                    projectId,
                    expenseId: stage.id,
                  })
            }
          />
        ))}
      </ListCard>
      {stageToPay ? (
        <PayStageSheet
          // Another device may change the stage while the sheet is open.
          stage={stages.find(({ id }) => id === stageToPay.id) ?? stageToPay}
          onClosed={() => setStageToPay(null)}
        />
      ) : null}
    </>
  );
}
