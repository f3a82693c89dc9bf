import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Expense } from '../../../shared/api/records';
import { formatShortDate } from '../../../shared/domain/calendar/formatDate';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { getExpenseCents } from '../../../shared/domain/totals/expenseCents';
import { Badge } from '../../../shared/ui/Badge';
import { CategoryIcon } from '../../../shared/ui/CategoryIcon';
import { ListRow } from '../../../shared/ui/ListRow';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { StatusStrip } from '../../../shared/ui/StatusStrip';
import { Text } from '../../../shared/ui/Text';
import { describeDueDate } from '../domain/describeDueDate';
import type { NameLookup } from '../domain/filterExpenses';

/** Below this width, in points at normal text size, the text needs the icon's space. */
const MIN_WIDTH_WITH_ICON = 340;

interface ExpenseRowProps {
  expense: Expense;
  names: NameLookup;
  dueDate: string;
  today: string;
  /** Undefined for a paid expense, whose props then stay equal between renders. */
  onMarkPaid: (() => void) | undefined;
}

export const ExpenseRow = memo(function ExpenseRow({
  expense,
  names,
  dueDate,
  today,
  onMarkPaid,
}: ExpenseRowProps): ReactElement {
  const { note, categoryId, vendorId, paid: isPaid, isRefund } = expense;
  const navigation = useRootNavigation();
  const { width, fontScale } = useWindowDimensions();
  const amountText = formatMoney(getExpenseCents(expense), {
    decimals: 'always',
  });
  const paidLabel = isRefund ? 'Refunded' : 'Paid';
  const categoryName = names.getCategoryName(categoryId);
  const title = note || categoryName;
  const source =
    names.findVendorName(vendorId) ?? (note ? categoryName : undefined);
  const subtitle = [source, isPaid && formatShortDate(expense.date, today)]
    .filter(Boolean)
    .join(' · ');
  const unpaidStatus = isRefund
    ? ({ label: 'Refund to come', tone: 'neutral', icon: Undo2 } as const)
    : { ...describeDueDate(dueDate, today), icon: Clock };
  const actionLabel = isRefund ? 'Mark received' : 'Mark paid';

  return (
    <>
      <ListRow
        title={title}
        subtitle={subtitle}
        accessibilityLabel={[
          title,
          amountText,
          isPaid ? paidLabel : unpaidStatus.label,
          subtitle,
        ]
          .filter(Boolean)
          .join(', ')}
        leading={
          width / fontScale < MIN_WIDTH_WITH_ICON ? null : (
            <CategoryIcon categoryId={categoryId} />
          )
        }
        onPress={() =>
          navigation.navigate('ExpenseForm', {
            projectId: expense.projectId,
            expenseId: expense.id,
          })
        }
        trailing={
          <View className="items-end gap-1">
            <Text
              weight="semibold"
              color={isRefund ? 'success' : 'foreground'}
              isTabular
            >
              {amountText}
            </Text>
            {isPaid ? <Badge tone="success" label={paidLabel} /> : null}
          </View>
        }
      />
      {onMarkPaid ? (
        <View className="mx-3 -mt-1 mb-3 overflow-hidden rounded-control">
          <StatusStrip
            {...unpaidStatus}
            action={{
              label: actionLabel,
              accessibilityLabel: `${actionLabel}: ${title}`,
              onPress: onMarkPaid,
            }}
          />
        </View>
      ) : null}
    </>
  );
});
