import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatMoney } from '../../../shared/domain/money/formatMoney';
import type { Totals } from '../../../shared/domain/totals/calculateTotals';
import { Banner } from '../../../shared/ui/Banner';
import { ListCard } from '../../../shared/ui/ListCard';
import { ListRow } from '../../../shared/ui/ListRow';
import { Sheet } from '../../../shared/ui/Sheet';
import { Text } from '../../../shared/ui/Text';
import { listForecastTerms } from '../domain/listForecastTerms';

interface ForecastSheetProps {
  totals: Totals;
  isOpen: boolean;
  onClose: () => void;
}

export function ForecastSheet({
  totals: { forecast, budget },
  ...sheetProps
}: ForecastSheetProps): ReactElement {
  return (
    <Sheet
      title="How the forecast adds up"
      subtitle="What the whole renovation is likely to cost"
      {...sheetProps}
    >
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
        Paying for planned work does not change the forecast, because that work
        is already counted.
      </Text>
    </Sheet>
  );
}
