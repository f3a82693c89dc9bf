import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { addCalendarDays } from '../../../shared/domain/calendar/calendarDate';
import { formatDate } from '../../../shared/domain/calendar/formatDate';
import { toCents } from '../../../shared/domain/money/cents';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { truncateText } from '../../../shared/domain/truncateText';
import { Banner } from '../../../shared/ui/Banner';
import type { NextPayment } from '../../../shared/domain/payments/summarisePayments';
import { useToday } from '../../../shared/hooks/useToday';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { useQuoteNames } from '../hooks/useQuoteNames';

const DUE_SOON_DAY_COUNT = 7;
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
  const isDueSoon = dueDate <= addCalendarDays(today, DUE_SOON_DAY_COUNT);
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
    isDueSoon && unfinishedTask
      ? `\nWait until ${unfinishedTask.name} is finished: it is ${unfinishedTask.percentDone}% done.`
      : '';

  return (
    <Banner
      tone={isDueSoon ? 'warning' : 'accent'}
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

