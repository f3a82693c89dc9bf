import type { ReactElement } from 'react';

import { StageBalanceBanner } from './StageBalanceBanner';
import { StageRow } from './StageRow';
import type { Expense, Quote } from '../../../shared/api/records';
import { isPayable } from '../../../shared/domain/payments/stages';
import { ListCard } from '../../../shared/ui/ListCard';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { SectionHeader } from '../../../shared/ui/SectionHeader';

interface StageListProps {
  quote: Quote;
  stages: Expense[];
  onPay: (stage: Expense) => void;
}

export function StageList({
  quote,
  stages,
  onPay,
}: StageListProps): ReactElement | null {
  const { projectId, id: quoteId } = quote;
  const navigation = useRootNavigation();
  const isAccepted = quote.status === 'accepted';
  const editSchedule = () =>
    navigation.navigate('PaymentSchedule', { projectId, quoteId });
  const openStage = (stage: Expense) =>
    isPayable(stage)
      ? onPay(stage)
      : navigation.navigate('ExpenseForm', { projectId, expenseId: stage.id });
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
            onPress={() => openStage(stage)}
          />
        ))}
      </ListCard>
    </>
  );
}
