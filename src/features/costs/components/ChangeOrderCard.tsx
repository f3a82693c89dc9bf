import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ChangeOrder, Expense } from '../../../shared/api/records';
import { formatDayCount } from '../../../shared/domain/calendar/formatDate';
import { toCents } from '../../../shared/domain/money/cents';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { Button } from '../../../shared/ui/Button';
import { Card } from '../../../shared/ui/Card';
import { ListRow } from '../../../shared/ui/ListRow';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { StatusStrip } from '../../../shared/ui/StatusStrip';
import { Text } from '../../../shared/ui/Text';

const STATUS_STRIPS = {
  proposed: { label: 'Proposed', tone: 'warning', icon: Hourglass },
  approved: { label: 'Approved', tone: 'success', icon: CircleCheck },
  rejected: { label: 'Rejected', tone: 'neutral', icon: CircleX },
} as const;

function Deltas({ order }: { order: ChangeOrder }): ReactElement {
  const { costDelta, daysDelta, status } = order;
  const costColor = costDelta < 0 ? 'success' : 'foreground';
  return (
    <View className="items-end self-start">
      <Text
        weight="semibold"
        color={status === 'rejected' ? 'mutedForeground' : costColor}
        isTabular
      >
        {costDelta === 0
          ? 'No cost'
          : formatMoney(toCents(costDelta), { shouldShowPlus: true })}
      </Text>
      <Text variant="footnote" color="mutedForeground">
        {daysDelta === 0 ? 'No delay' : `+${formatDayCount(daysDelta)}`}
      </Text>
    </View>
  );
}

interface ChangeOrderCardProps {
  order: ChangeOrder;
  linkedExpense: Expense | undefined;
  onDecide: (status: ChangeOrder['status']) => void;
}

export function ChangeOrderCard({
  order,
  linkedExpense,
  onDecide,
}: ChangeOrderCardProps): ReactElement {
  const navigation = useRootNavigation();
  const { id: changeOrderId, projectId, title, status, costDelta } = order;
  const getActionLabels = (label: string) => ({
    label,
    accessibilityLabel: `${label}: ${title}`,
  });
  const isRefund = linkedExpense?.isRefund ?? costDelta < 0;
  const expenseLabel = `${linkedExpense ? 'View' : 'Record'} ${isRefund ? 'refund' : 'expense'}`;

  return (
    <Card variant="flush" className="mb-3">
      <ListRow
        title={title}
        subtitle={order.reason}
        trailing={<Deltas order={order} />}
        onPress={() =>
          navigation.navigate('ChangeOrderForm', { projectId, changeOrderId })
        }
      />
      {status === 'proposed' ? (
        <View className="flex-row gap-2 px-4 pb-3">
          <Button
            {...getActionLabels('Reject')}
            variant="secondary"
            size="small"
            className="flex-1"
            onPress={() => onDecide('rejected')}
          />
          <Button
            {...getActionLabels('Approve')}
            icon={Check}
            variant="tonal"
            size="small"
            className="flex-1"
            onPress={() => onDecide('approved')}
          />
        </View>
      ) : null}
      {status === 'approved' && (costDelta !== 0 || linkedExpense) ? (
        <Button
          {...getActionLabels(expenseLabel)}
          icon={Receipt}
          variant={linkedExpense ? 'secondary' : 'tonal'}
          size="small"
          className="mx-4 mb-3"
          onPress={() =>
            navigation.navigate('ExpenseForm', {
              projectId,
              changeOrderId,
              expenseId: linkedExpense?.id,
            })
          }
        />
      ) : null}
      <StatusStrip
        {...STATUS_STRIPS[status]}
        action={
          status === 'proposed'
            ? undefined
            : {
                ...getActionLabels('Reopen'),
                onPress: () => onDecide('proposed'),
              }
        }
      />
    </Card>
  );
}
