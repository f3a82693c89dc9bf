import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { formatDate } from '../../../shared/domain/calendar/formatDate';
import { toCents } from '../../../shared/domain/money/cents';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { isDueSoon } from '../../../shared/domain/payments/stages';
import type { NextPayment } from '../../../shared/domain/payments/summarisePayments';
import { truncateText } from '../../../shared/domain/truncateText';
import { useToday } from '../../../shared/hooks/useToday';
import { Banner } from '../../../shared/ui/Banner';
import { getDueTone } from '../../../shared/ui/getDueTone';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { useQuoteNames } from '../hooks/useQuoteNames';

const MAX_NOTE_LENGTH = 60;
const MAX_VENDOR_NAME_LENGTH = 30;

export function NextPaymentBanner({
  payment,
}: {
  payment: NextPayment;
}): ReactElement {
  const { expense, dueDate, unfinishedTask } = payment;
  const { projectId, quoteId } = expense;
  const navigation = useRootNavigation();
  const today = useToday();
  const { getVendorName, getCategoryName } = useQuoteNames(projectId);
  const dueTone = getDueTone(dueDate, today);
  const dueText =
    dueDate === today
      ? 'due today'
      : `${dueDate < today ? 'due since' : 'due on'} ${formatDate(dueDate, today)}`;
  const subject = [
    expense.vendorId &&
      truncateText(getVendorName(expense), MAX_VENDOR_NAME_LENGTH),
    truncateText(expense.note, MAX_NOTE_LENGTH) ||
      getCategoryName(expense.categoryId),
  ]
    .filter(Boolean)
    .join(' · ');
  const warning =
    isDueSoon(dueDate, today) && unfinishedTask
      ? `\n${unfinishedTask.name} is only ${unfinishedTask.percentDone}% done`
      : '';

  return (
    <Banner
      tone={dueTone === 'neutral' ? 'accent' : dueTone}
      icon={Clock}
      title={`${formatMoney(toCents(expense.amount))} ${dueText}`}
      message={subject + warning}
      onPress={() =>
        quoteId
          ? navigation.navigate('QuoteDetail', { projectId, quoteId })
          : navigation.navigate('ExpenseForm', {
              projectId,
              expenseId: expense.id,
            })
      }
    />
  );
}
