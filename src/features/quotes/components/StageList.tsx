import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { Expense, Quote } from '../../../shared/api/records';
import { formatShortDate } from '../../../shared/domain/calendar/formatDate';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import {
  getDueDate,
  getStageTask,
  isPayable,
} from '../../../shared/domain/payments/stages';
import { calculateQuoteTotal } from '../../../shared/domain/totals/calculateQuoteTotal';
import {
  getExpenseCents,
  sumExpenseCents,
} from '../../../shared/domain/totals/expenseCents';
import { useSchedule } from '../../../shared/hooks/useSchedule';
import { useToday } from '../../../shared/hooks/useToday';
import { Badge } from '../../../shared/ui/Badge';
import { Banner } from '../../../shared/ui/Banner';
import { ListCard } from '../../../shared/ui/ListCard';
import { ListRow } from '../../../shared/ui/ListRow';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import { Text } from '../../../shared/ui/Text';
import { PayStageSheet } from './PayStageSheet';

function StageRow({
  stage,
  onPress,
}: {
  stage: Expense;
  onPress: () => void;
}): ReactElement {
  const schedule = useSchedule(stage.projectId);
  const today = useToday();
  const task = getStageTask(stage, schedule);
  const dueDate = getDueDate(stage, schedule, today);
  return (
    <ListRow
      title={stage.note || 'Payment'}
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
              label={`Paid ${formatShortDate(stage.date, today)}`}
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
}): ReactElement {
  const { projectId, id: quoteId } = quote;
  const navigation = useRootNavigation();
  const [stageToPay, setStageToPay] = useState<Expense | null>(null);
  const isAccepted = quote.status === 'accepted';
  const editSchedule = () =>
    navigation.navigate('PaymentSchedule', { projectId, quoteId });
  const stagedCents = sumExpenseCents(stages);
  const { totalCents } = calculateQuoteTotal(quote);

  if (stages.length === 0) {
    return (
      <Banner
        title="Set up payment stages"
        message="Tie each payment to finished work."
        onPress={editSchedule}
      />
    );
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
      {isAccepted && stagedCents !== totalCents ? (
        <Banner
          tone="warning"
          title={`These add up to ${formatMoney(stagedCents)}`}
          message={`The quote is ${formatMoney(totalCents)}.`}
          onPress={editSchedule}
        />
      ) : null}
      <ListCard>
        {stages.map(stage => (
          <StageRow
            key={stage.id}
            stage={stage}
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
          stage={stageToPay}
          onClosed={() => setStageToPay(null)}
        />
      ) : null}
    </>
  );
}
