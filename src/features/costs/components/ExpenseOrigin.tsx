import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';

import { LeadingFigure } from './LeadingFigure';
import type { ChangeOrder, Expense } from '../../../shared/api/records';
import { formatDate } from '../../../shared/domain/calendar/formatDate';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { getDueDate } from '../../../shared/domain/payments/stages';
import { getExpenseCents } from '../../../shared/domain/totals/expenseCents';
import { useSchedule } from '../../../shared/hooks/useSchedule';
import { useToday } from '../../../shared/hooks/useToday';
import { Banner } from '../../../shared/ui/Banner';
import { Card } from '../../../shared/ui/Card';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { isScheduledStage } from '../domain/expensePayment';
import { NO_VENDOR_NAME } from '../domain/vendors';
import { useNameLookup } from '../hooks/useNameLookup';

function StageSummary({ stage }: { stage: Expense }): ReactElement {
  const names = useNameLookup(stage.projectId);
  const schedule = useSchedule(stage.projectId);
  const today = useToday();
  return (
    <Card>
      <LeadingFigure
        label={names.findVendorName(stage.vendorId) ?? NO_VENDOR_NAME}
        text={formatMoney(getExpenseCents(stage), { decimals: 'always' })}
        aside={{
          label: 'Due',
          text: formatDate(getDueDate(stage, schedule, today), today),
        }}
      />
    </Card>
  );
}

interface ExpenseOriginProps {
  expense: Expense | undefined;
  changeOrder: ChangeOrder | undefined;
}

/** Names the quote or the change order that an expense belongs to. */
export function ExpenseOrigin({
  expense,
  changeOrder,
}: ExpenseOriginProps): ReactElement | null {
  const navigation = useRootNavigation();
  if (!expense?.quoteId) {
    return changeOrder ? (
      <Banner
        icon={FileText}
        title="For a change order"
        message={changeOrder.title}
      />
    ) : null;
  }
  const { projectId, quoteId } = expense;
  return (
    <>
      {isScheduledStage(expense) ? <StageSummary stage={expense} /> : null}
      <Banner
        icon={FileText}
        title="A payment stage of a quote"
        message={
          isScheduledStage(expense)
            ? 'Change its amount in the payment schedule'
            : 'A new amount changes the unpaid stages to match'
        }
        onPress={() =>
          navigation.navigate('QuoteDetail', { projectId, quoteId })
        }
      />
    </>
  );
}
