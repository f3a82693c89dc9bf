import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement } from 'react';

import { ChangeOrderCard } from './ChangeOrderCard';
import { LeadingFigure } from './LeadingFigure';
import type { ChangeOrder } from '../../../shared/api/records';
import {
  formatDate,
  formatDayCount,
} from '../../../shared/domain/calendar/formatDate';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { useRecords } from '../../../shared/hooks/useRecords';
import { useSchedule } from '../../../shared/hooks/useSchedule';
import { useToday } from '../../../shared/hooks/useToday';
import { useTotals } from '../../../shared/hooks/useTotals';
import { Card } from '../../../shared/ui/Card';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { FloatingButton } from '../../../shared/ui/FloatingButton';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { ScreenList } from '../../../shared/ui/ScreenList';
import { ScreenScroll } from '../../../shared/ui/ScreenScroll';
import { Text } from '../../../shared/ui/Text';
import { useConfirm } from '../../../shared/ui/useConfirm';
import { useWriteAction } from '../../../shared/ui/useWriteAction';
import { sortChangeOrders } from '../domain/sortChangeOrders';
import { useChangeDecision } from '../hooks/useChangeDecision';

function ChangesSummary({ projectId }: { projectId: string }): ReactElement {
  const { forecast } = useTotals(projectId);
  const { handoverDate, handoverLag } = useSchedule(projectId);
  const today = useToday();
  return (
    <Card className="mb-3 gap-2">
      <LeadingFigure
        label="Approved changes"
        text={formatMoney(forecast.approvedChangesCents, {
          shouldShowPlus: true,
        })}
        aside={{
          label: 'Time added',
          text: formatDayCount(handoverLag?.dayCount ?? 0),
        }}
      />
      <Text variant="footnote" color="mutedForeground">
        Forecast {formatMoney(forecast.totalCents)} · Handover{' '}
        {formatDate(handoverDate, today)}
      </Text>
    </Card>
  );
}

export function ChangesSection({
  projectId,
}: {
  projectId: string;
}): ReactElement {
  const navigation = useRootNavigation();
  const orders = useRecords('changeOrder', projectId);
  const expenses = useRecords('expense', projectId);
  const { getConfirmation, applyDecision } = useChangeDecision(projectId);
  const confirm = useConfirm();
  const runWrite = useWriteAction();
  const sortedOrders = useMemo(() => sortChangeOrders(orders), [orders]);
  const addOrder = () => navigation.navigate('ChangeOrderForm', { projectId });

  async function changeStatus(
    order: ChangeOrder,
    status: ChangeOrder['status'],
  ) {
    if (await confirm(getConfirmation(order, status))) {
      await applyDecision(order, status);
    }
  }

  if (orders.length === 0) {
    return (
      <ScreenScroll isRefreshable>
        <EmptyState
          illustration="tasks"
          title="No change orders yet"
          message="When the work changes, write it down and see the cost and delay before you agree."
          action={{ label: 'Add change order', icon: Plus, onPress: addOrder }}
        />
      </ScreenScroll>
    );
  }
  return (
    <>
      <ScreenList
        isRefreshable
        hasFloatingButton
        data={sortedOrders}
        keyExtractor={order => order.id}
        ListHeaderComponent={<ChangesSummary projectId={projectId} />}
        renderItem={({ item: order }) => (
          <ChangeOrderCard
            order={order}
            linkedExpense={expenses.find(
              expense => expense.changeOrderId === order.id,
            )}
            onDecide={status => runWrite(() => changeStatus(order, status))}
          />
        )}
      />
      <FloatingButton label="Add change order" onPress={addOrder} />
    </>
  );
}
