import { useMemo, type ReactElement } from 'react';

import { formatMoney } from '../../../shared/domain/money/formatMoney';
import {
  getExpenseCategoryIds,
  indexItemisedQuotes,
} from '../../../shared/domain/totals/calculateCategoryTotals';
import { useRecords } from '../../../shared/hooks/useRecords';
import { useTotals } from '../../../shared/hooks/useTotals';
import { Banner } from '../../../shared/ui/Banner';
import { Card } from '../../../shared/ui/Card';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { FloatingButton } from '../../../shared/ui/FloatingButton';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import type { RootScreenProps } from '../../../shared/ui/routes';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { Screen } from '../../../shared/ui/Screen';
import { Text } from '../../../shared/ui/Text';
import { ExpenseList } from '../components/ExpenseList';
import { LeadingFigure } from '../components/LeadingFigure';
import { useNameLookup } from '../hooks/useNameLookup';

function EstimateProgress({
  committedCents,
  estimateCents,
}: {
  committedCents: number;
  estimateCents: number;
}): ReactElement {
  const isAbove = committedCents > estimateCents;
  return (
    <>
      <ProgressBar
        fraction={committedCents / estimateCents}
        color={isAbove ? 'warning' : 'primaryText'}
      />
      <Text variant="footnote" color={isAbove ? 'warning' : 'mutedForeground'}>
        {formatMoney(Math.abs(committedCents - estimateCents))}{' '}
        {isAbove ? 'above the estimate' : 'of the estimate left'}
      </Text>
    </>
  );
}

export function CategoryExpensesScreen({
  route,
}: RootScreenProps<'CategoryExpenses'>): ReactElement {
  const { projectId, categoryId } = route.params;
  const navigation = useRootNavigation();
  const names = useNameLookup(projectId);
  const allExpenses = useRecords('expense', projectId);
  const quotes = useRecords('quote', projectId);
  const total = useTotals(projectId).byCategory.find(
    candidate => candidate.categoryId === categoryId,
  );
  const { committedCents = 0, estimateCents = null } = total ?? {};

  const { expenses, hasSharedStage } = useMemo(() => {
    const itemisedQuotes = indexItemisedQuotes(quotes);
    const matches = allExpenses.filter(expense =>
      getExpenseCategoryIds(expense, itemisedQuotes).includes(categoryId),
    );
    return {
      expenses: matches,
      hasSharedStage: matches.some(
        expense => getExpenseCategoryIds(expense, itemisedQuotes).length > 1,
      ),
    };
  }, [allExpenses, quotes, categoryId]);

  return (
    <Screen
      title={names.getCategoryName(categoryId)}
      subtitle="Expenses in this category"
    >
      <ExpenseList
        projectId={projectId}
        expenses={expenses}
        header={
          <>
            <Card className="gap-2.5">
              <LeadingFigure
                label="Committed"
                text={formatMoney(committedCents, { decimals: 'always' })}
                aside={
                  estimateCents === null
                    ? undefined
                    : { label: 'Estimate', text: formatMoney(estimateCents) }
                }
              />
              {estimateCents === null ? null : (
                <EstimateProgress
                  committedCents={committedCents}
                  estimateCents={estimateCents}
                />
              )}
            </Card>
            {hasSharedStage ? (
              <Banner message="Stage payments are listed in full. The total above counts only this category's share of them." />
            ) : null}
          </>
        }
        emptyState={
          <EmptyState
            size="compact"
            illustration="costs"
            title="Nothing spent here yet"
            message="Expenses in this category will appear here."
          />
        }
      />
      <FloatingButton
        label="Add expense"
        onPress={() =>
          navigation.navigate('ExpenseForm', { projectId, categoryId })
        }
      />
    </Screen>
  );
}
