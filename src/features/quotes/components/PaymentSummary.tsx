import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { DepositBanner } from './DepositBanner';
import { StageBalanceBanner } from './StageBalanceBanner';
import { addCalendarDays } from '../../../shared/domain/calendar/calendarDate';
import { formatDate } from '../../../shared/domain/calendar/formatDate';
import { toCents } from '../../../shared/domain/money/cents';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import {
  calculateUnscheduledCents,
  listStages,
} from '../../../shared/domain/payments/stages';
import {
  calculatePercentPaid,
  findNextPayment,
  listExcessiveDeposits,
  type NextPayment,
} from '../../../shared/domain/payments/summarisePayments';
import { truncateText } from '../../../shared/domain/truncateText';
import { useRecords } from '../../../shared/hooks/useRecords';
import { useSchedule } from '../../../shared/hooks/useSchedule';
import { useToday } from '../../../shared/hooks/useToday';
import { useTotals } from '../../../shared/hooks/useTotals';
import { Banner } from '../../../shared/ui/Banner';
import { Card } from '../../../shared/ui/Card';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { Text } from '../../../shared/ui/Text';
import { useQuoteNames } from '../hooks/useQuoteNames';

const DUE_SOON_DAY_COUNT = 7;
const MAX_NOTE_LENGTH = 60;
const MAX_VENDOR_NAME_LENGTH = 30;

function NextPaymentBanner({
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

function PercentGauge({
  label,
  percent,
  color,
}: {
  label: string;
  percent: number;
  color: 'primaryText' | 'success';
}): ReactElement {
  return (
    <View className="flex-1 gap-1.5">
      <Text variant="footnote" color="mutedForeground">
        <Text variant="heading" isTabular>
          {percent > 100 ? 'Over 100%' : `${percent}%`}
        </Text>{' '}
        {label}
      </Text>
      <ProgressBar fraction={percent / 100} color={color} size="thin" />
    </View>
  );
}

/** The Dashboard's next payment, its payment warnings, and percent paid beside percent done. */
export function PaymentSummary({
  projectId,
}: {
  projectId: string;
}): ReactElement {
  const navigation = useRootNavigation();
  const today = useToday();
  const schedule = useSchedule(projectId);
  const expenses = useRecords('expense', projectId);
  const quotes = useRecords('quote', projectId);
  const { paidCents, forecast } = useTotals(projectId);
  const { getVendorName } = useQuoteNames(projectId);
  const nextPayment = useMemo(
    () => findNextPayment(expenses, schedule, today),
    [expenses, schedule, today],
  );
  // A deposit no longer matters once the work is complete.
  const deposits =
    schedule.status === 'completed'
      ? []
      : listExcessiveDeposits(quotes, expenses, schedule);
  const overscheduledQuotes = quotes
    .filter(quote => quote.status === 'accepted')
    .map(quote => ({ quote, stages: listStages(quote.id, expenses) }))
    .filter(
      ({ quote, stages }) => calculateUnscheduledCents(quote, stages) < 0,
    );

  return (
    <>
      {nextPayment ? <NextPaymentBanner payment={nextPayment} /> : null}
      {overscheduledQuotes.map(({ quote, stages }) => (
        <StageBalanceBanner key={quote.id} quote={quote} stages={stages} />
      ))}
      {deposits.map(({ quote, percent }) => (
        <DepositBanner
          key={quote.id}
          vendorName={getVendorName(quote)}
          percent={percent}
          onPress={() =>
            navigation.navigate('QuoteDetail', { projectId, quoteId: quote.id })
          }
        />
      ))}
      {expenses.length > 0 ? (
        <Card className="flex-row items-end gap-5">
          <PercentGauge
            label="paid"
            percent={calculatePercentPaid(paidCents, forecast.totalCents)}
            color="primaryText"
          />
          <PercentGauge
            label="of work done"
            percent={schedule.percentComplete}
            color="success"
          />
        </Card>
      ) : null}
    </>
  );
}
