import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { LimitMarker } from './LimitMarker';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import type { Totals } from '../../../shared/domain/totals/calculateTotals';
import { Icon } from '../../../shared/ui/Icon';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import { Text } from '../../../shared/ui/Text';
import type { ColorToken } from '../../../shared/ui/theme/colors';
import { useThemeColors } from '../../../shared/ui/theme/useThemeColors';

const BAR_COLORS = {
  withinBudget: { paid: 'primaryText', committed: 'primarySoft' },
  overBudget: { paid: 'destructiveStrong', committed: 'destructive' },
} as const;

function WholeDollars({ cents }: { cents: number }): ReactElement {
  return (
    <Text variant="heading" isTabular>
      {formatMoney(cents, { decimals: 'never' })}
    </Text>
  );
}

function BarFigure({
  label,
  cents,
  color,
}: {
  label: string;
  cents: number;
  color: ColorToken;
}): ReactElement {
  const colors = useThemeColors();
  return (
    <View accessible className="gap-0.5">
      <View className="flex-row items-center gap-1.5">
        <View
          className="h-2 w-2 rounded-full"
          style={{ backgroundColor: colors[color] }}
        />
        <Text variant="footnote" color="mutedForeground">
          {label}
        </Text>
      </View>
      <WholeDollars cents={cents} />
    </View>
  );
}

interface BudgetFiguresProps {
  totals: Totals;
  onOpenForecast: () => void;
}

/** Paid and committed spend as a bar against the budget, or against the forecast while there is no budget. */
export function BudgetFigures({
  totals,
  onOpenForecast,
}: BudgetFiguresProps): ReactElement {
  const { budget, forecast, paidCents, committedCents } = totals;
  const barColors = BAR_COLORS[budget?.isOver ? 'overBudget' : 'withinBudget'];
  const scaleCents = Math.max(
    budget?.budgetCents ?? forecast.totalCents,
    committedCents,
  );
  const scaleText = budget
    ? `a ${formatMoney(budget.budgetCents)} budget`
    : `a ${formatMoney(forecast.totalCents)} forecast`;
  return (
    <View className="gap-2.5">
      <LimitMarker
        fraction={budget?.isOver ? budget.budgetCents / scaleCents : null}
      >
        <ProgressBar
          label={`${formatMoney(paidCents)} paid and ${formatMoney(committedCents)} committed of ${scaleText}`}
          size="thick"
          fraction={paidCents / scaleCents}
          color={barColors.paid}
          secondary={{
            fraction: committedCents / scaleCents,
            color: barColors.committed,
          }}
        />
      </LimitMarker>
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">
        <BarFigure label="Paid" cents={paidCents} color={barColors.paid} />
        <BarFigure
          label="Committed"
          cents={committedCents}
          color={barColors.committed}
        />
        <Pressable
          role="button"
          aria-label={`Forecast ${formatMoney(forecast.totalCents)}, see how it adds up`}
          onPress={onOpenForecast}
          className="min-h-11 gap-0.5 active:opacity-60"
        >
          <View className="flex-row items-center gap-0.5">
            <Text variant="footnote" color="primaryText">
              Forecast
            </Text>
            <Icon icon={ChevronRight} color="primaryText" size={14} />
          </View>
          <WholeDollars cents={forecast.totalCents} />
        </Pressable>
      </View>
    </View>
  );
}
