import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getCategoryName } from '../../../shared/domain/estimate/catalogueLookup';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import type { Totals } from '../../../shared/domain/totals/calculateTotals';
import { useCatalogue } from '../../../shared/hooks/useCatalogue';
import { Banner } from '../../../shared/ui/Banner';
import { Button } from '../../../shared/ui/Button';
import { ListCard } from '../../../shared/ui/ListCard';
import { ListRow } from '../../../shared/ui/ListRow';
import { Sheet } from '../../../shared/ui/Sheet';
import { Text } from '../../../shared/ui/Text';
import type { OutOfScopeSpend } from '../domain/calculateOutOfScopeSpend';
import { listForecastTerms } from '../domain/listForecastTerms';

interface ForecastSheetProps {
  totals: Totals;
  outOfScope: OutOfScopeSpend;
  onEditScope: () => void;
  isOpen: boolean;
  onClose: () => void;
}

export function ForecastSheet({
  totals: { forecast, budget },
  outOfScope,
  onEditScope,
  ...sheetProps
}: ForecastSheetProps): ReactElement {
  const catalogue = useCatalogue();
  const hasOutOfScopeSpend = outOfScope.cents > 0;
  const outOfScopeNames = outOfScope.categoryIds
    .map(id => getCategoryName(catalogue, id))
    .join(', ');
  return (
    <Sheet
      title="How the forecast adds up"
      subtitle="What the whole renovation is likely to cost"
      footer={
        hasOutOfScopeSpend ? (
          <Button
            label="Edit scope"
            icon={SlidersHorizontal}
            variant="tonal"
            onPress={onEditScope}
          />
        ) : undefined
      }
      {...sheetProps}
    >
      {hasOutOfScopeSpend ? (
        <Banner
          tone="warning"
          title={`${formatMoney(outOfScope.cents)} of your spending is not counted`}
          message={`It is for work outside your scope: ${outOfScopeNames}. Add that work, and the forecast will include its estimate.`}
        />
      ) : null}
      <ListCard>
        {listForecastTerms(forecast).map(
          ({ label, description, cents }, index) => (
            <ListRow
              key={label}
              title={label}
              subtitle={description}
              trailing={
                <Text isTabular>
                  {formatMoney(cents, { shouldShowPlus: index > 0 })}
                </Text>
              }
            />
          ),
        )}
        <View
          accessible
          className="flex-row flex-wrap items-center justify-between gap-x-3 bg-accent px-4 py-3.5"
        >
          <Text weight="semibold" color="accentForeground">
            Forecast
          </Text>
          <Text variant="figure" color="accentForeground" isTabular>
            {formatMoney(forecast.totalCents)}
          </Text>
        </View>
      </ListCard>
      {budget && budget.forecastOverCents > 0 ? (
        <Banner
          tone="warning"
          message={`That is ${formatMoney(budget.forecastOverCents)} more than your ${formatMoney(budget.budgetCents)} budget.`}
        />
      ) : null}
      <Text variant="footnote" color="mutedForeground">
        Paying for work in your scope does not change the forecast, because its
        price is already in it.
      </Text>
    </Sheet>
  );
}
