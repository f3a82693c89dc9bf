import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import Target from 'lucide-react-native/icons/target';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { BudgetFigures } from './BudgetFigures';
import { BudgetSheet } from './BudgetSheet';
import { ForecastSheet } from './ForecastSheet';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import type { BudgetState } from '../../../shared/domain/totals/calculateTotals';
import { useTotals } from '../../../shared/hooks/useTotals';
import { Badge } from '../../../shared/ui/Badge';
import { Card } from '../../../shared/ui/Card';
import { Icon } from '../../../shared/ui/Icon';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { StatusStrip } from '../../../shared/ui/StatusStrip';
import { Text } from '../../../shared/ui/Text';
import { formatRemainingBudget } from '../domain/formatRemainingBudget';
import { useOutOfScopeSpend } from '../hooks/useOutOfScopeSpend';

function BudgetBadge({ budget }: { budget: BudgetState }): ReactElement {
  if (budget.isOver) {
    return (
      <Badge
        tone="destructive"
        icon={TriangleAlert}
        label={`${formatMoney(budget.overCents)} over budget`}
      />
    );
  }
  return budget.remainingCents === 0 ? (
    <Badge tone="accent" label="Exactly on budget" />
  ) : (
    <Badge
      tone="success"
      label={`${formatRemainingBudget(budget.remainingCents)} left`}
    />
  );
}

function BudgetHeading({
  budget,
  onEdit,
}: {
  budget: BudgetState;
  onEdit: () => void;
}): ReactElement {
  const title = `Budget ${formatMoney(budget.budgetCents)}`;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1.5">
      <Pressable
        role="button"
        aria-label={`${title}, edit`}
        onPress={onEdit}
        className="-my-2.5 min-h-11 max-w-full flex-row items-center gap-1.5 active:opacity-60"
      >
        <Text variant="heading" weight="bold" className="shrink">
          {title}
        </Text>
        <Icon icon={Pencil} color="primaryText" size={14} />
      </Pressable>
      <BudgetBadge budget={budget} />
    </View>
  );
}

/** The Dashboard's card of budget, spend and forecast. */
export function BudgetCard({ projectId }: { projectId: string }): ReactElement {
  const navigation = useRootNavigation();
  const totals = useTotals(projectId);
  const outOfScope = useOutOfScopeSpend(projectId);
  const { budget, committedOverForecastCents } = totals;
  const [openSheet, setOpenSheet] = useState<'budget' | 'forecast' | null>(
    null,
  );
  const editBudget = () => setOpenSheet('budget');
  const openForecast = () => setOpenSheet('forecast');
  const closeSheet = () => setOpenSheet(null);

  function editScope() {
    closeSheet();
    navigation.navigate('EditScope', { projectId });
  }

  return (
    <Card variant="flush">
      <View className="gap-3 px-4 pb-3 pt-4">
        {budget ? (
          <BudgetHeading budget={budget} onEdit={editBudget} />
        ) : (
          <Text variant="heading" weight="bold">
            Spending
          </Text>
        )}
        <BudgetFigures totals={totals} onOpenForecast={openForecast} />
      </View>
      {budget && budget.forecastOverCents > 0 ? (
        <StatusStrip
          tone="warning"
          icon={TrendingUp}
          label={`Forecast is ${formatMoney(budget.forecastOverCents)} above budget`}
        />
      ) : null}
      {committedOverForecastCents > 0 ? (
        <StatusStrip
          tone="warning"
          icon={TriangleAlert}
          label={`Committed is ${formatMoney(committedOverForecastCents)} above the forecast`}
        />
      ) : null}
      {outOfScope.cents > 0 ? (
        <StatusStrip
          tone="warning"
          icon={CircleAlert}
          label={`${formatMoney(outOfScope.cents)} of work is not in the forecast`}
          action={{
            label: 'Review',
            accessibilityLabel: 'Review work that is not in the forecast',
            onPress: openForecast,
          }}
        />
      ) : null}
      {budget ? null : (
        <StatusStrip
          tone="accent"
          icon={Target}
          label="No budget yet"
          action={{ label: 'Set a budget', onPress: editBudget }}
        />
      )}
      {openSheet === 'budget' ? (
        <BudgetSheet projectId={projectId} onClosed={closeSheet} />
      ) : null}
      <ForecastSheet
        totals={totals}
        outOfScope={outOfScope}
        onEditScope={editScope}
        isOpen={openSheet === 'forecast'}
        onClose={closeSheet}
      />
    </Card>
  );
}
