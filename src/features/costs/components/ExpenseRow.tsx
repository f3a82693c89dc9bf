import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { Expense } from '../../../shared/api/records';
import { formatShortDate } from '../../../shared/domain/calendar/formatDate';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { getExpenseCents } from '../../../shared/domain/totals/expenseCents';
import { Badge } from '../../../shared/ui/Badge';
import { getCategoryIcon } from '../../../shared/ui/CategoryIcon';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListCardItem } from '../../../shared/ui/ListCardItem';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import type { RowPosition } from '../../../shared/ui/rowPosition';
import { StatusStrip } from '../../../shared/ui/StatusStrip';
import { Text } from '../../../shared/ui/Text';
import { describePaymentStatus } from '../domain/describePaymentStatus';
import type { NameLookup } from '../domain/filterExpenses';

interface ExpenseRowProps {
  expense: Expense;
  position: RowPosition;
  names: NameLookup;
  dueDate: string;
  today: string;
  hasIcon: boolean;
  /** Undefined for a paid expense, whose props then stay equal between renders. */
  onMarkPaid: ((expense: Expense) => void) | undefined;
}

/** It has fewer views than a `ListRow`, because a long list mounts many. */
export const ExpenseRow = memo(function ExpenseRow({
  expense,
  position,
  names,
  dueDate,
  today,
  hasIcon,
  onMarkPaid,
}: ExpenseRowProps): ReactElement {
  const { id, projectId, note, categoryId, vendorId, isRefund } = expense;
  const navigation = useRootNavigation();
  const amountText = formatMoney(getExpenseCents(expense), {
    decimals: 'always',
  });
  const { label, tone, actionLabel } = describePaymentStatus(
    expense,
    dueDate,
    today,
  );
  const categoryName = names.getCategoryName(categoryId);
  const title = note || categoryName;
  const subtitle = [
    expense.paid && formatShortDate(expense.date, today),
    names.findVendorName(vendorId) ?? (note && categoryName),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <ListCardItem position={position}>
      <Pressable
        role="button"
        aria-label={[title, amountText, label, subtitle]
          .filter(Boolean)
          .join(', ')}
        onPress={() =>
          navigation.navigate('ExpenseForm', { projectId, expenseId: id })
        }
        className="min-h-14 flex-row flex-wrap content-center items-center gap-x-3 px-4 py-2.5 active:bg-muted"
      >
        {hasIcon ? <IconTile icon={getCategoryIcon(categoryId)} /> : null}
        <View className="shrink grow basis-[88px]">
          <Text weight="semibold" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="footnote" color="mutedForeground" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <View className="ml-auto items-end gap-0.5">
          <Text
            weight="semibold"
            color={isRefund ? 'success' : 'foreground'}
            isTabular
          >
            {amountText}
          </Text>
          {actionLabel ? null : <Badge tone={tone} label={label} />}
        </View>
      </Pressable>
      {actionLabel && onMarkPaid ? (
        <StatusStrip
          label={label}
          tone={tone}
          icon={isRefund ? Undo2 : Clock}
          action={{
            label: actionLabel,
            accessibilityLabel: `${actionLabel}: ${title}`,
            onPress: () => onMarkPaid(expense),
          }}
        />
      ) : null}
    </ListCardItem>
  );
});
