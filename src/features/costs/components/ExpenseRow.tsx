import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Expense } from '../../../shared/api/records';
import { formatShortDate } from '../../../shared/domain/calendar/formatDate';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { getExpenseCents } from '../../../shared/domain/totals/expenseCents';
import { Badge } from '../../../shared/ui/Badge';
import { CategoryIcon } from '../../../shared/ui/CategoryIcon';
import { ListRow } from '../../../shared/ui/ListRow';
import { StatusStrip } from '../../../shared/ui/StatusStrip';
import { Text } from '../../../shared/ui/Text';
import { describeDueDate } from '../domain/describeDueDate';
import type { NameLookup } from '../domain/filterExpenses';

interface ExpenseRowProps {
  expense: Expense;
  names: NameLookup;
  dueDate: string;
  today: string;
  onPress: () => void;
  onMarkPaid: () => void;
}

export function ExpenseRow({
  expense,
  names,
  dueDate,
  today,
  onPress,
  onMarkPaid,
}: ExpenseRowProps): ReactElement {
  const { note, categoryId, vendorId, paid: isPaid, isRefund } = expense;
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
        leading={<CategoryIcon categoryId={categoryId} />}
        onPress={onPress}
        trailing={
          <View className="items-end gap-1">
            <Text
              weight="semibold"
              color={isRefund ? 'success' : 'foreground'}
              isTabular
            >
              {formatMoney(getExpenseCents(expense), { decimals: 'always' })}
            </Text>
            {isPaid ? (
              <Badge tone="success" label={isRefund ? 'Refunded' : 'Paid'} />
            ) : null}
          </View>
        }
      />
      {isPaid ? null : (
        <StatusStrip
          {...unpaidStatus}
          action={{
            label: actionLabel,
            accessibilityLabel: `${actionLabel}: ${title}`,
            onPress: onMarkPaid,
          }}
        />
      )}
    </>
  );
}
