import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getAgeFactor } from '../../../shared/domain/estimate/ageFactor';
import { ESTIMATE_RANGE_PERCENT } from '../../../shared/domain/estimate/calculateEstimate';
import { formatArea } from '../../../shared/domain/estimate/floorArea';
import { TIER_NAMES } from '../../../shared/domain/estimate/tiers';
import { formatCount } from '../../../shared/domain/formatCount';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { GST_PERCENT } from '../../../shared/domain/totals/calculateQuoteTotal';
import { useCatalogue } from '../../../shared/hooks/useCatalogue';
import { useEstimate } from '../../../shared/hooks/useEstimate';
import { useProject } from '../../../shared/hooks/useProject';
import { Banner } from '../../../shared/ui/Banner';
import { ListCard } from '../../../shared/ui/ListCard';
import { ListRow } from '../../../shared/ui/ListRow';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import type { RootScreenProps } from '../../../shared/ui/routes';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenScroll } from '../../../shared/ui/ScreenScroll';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import { Text } from '../../../shared/ui/Text';
import { formatShare } from '../domain/formatShare';
import { summariseSources } from '../domain/summariseSources';
import { TIER_DESCRIPTIONS } from '../domain/tierDescriptions';

function FactorRow({
  title,
  value,
  text,
}: Record<'title' | 'value' | 'text', string>): ReactElement {
  return (
    <View className="gap-0.5 px-4 py-3">
      <View className="flex-row justify-between gap-3">
        <Text weight="semibold">{title}</Text>
        <Text weight="semibold" color="primaryText" isTabular>
          {value}
        </Text>
      </View>
      <Text variant="footnote" color="mutedForeground">
        {text}
      </Text>
    </View>
  );
}

export function RateSourcesScreen({
  route,
}: RootScreenProps<'RateSources'>): ReactElement {
  const { projectId } = route.params;
  const project = useProject(projectId);
  const { lines, totalCents } = useEstimate(projectId);
  const sources = summariseSources(lines, useCatalogue().benchmarks);

  return (
    <Screen title="Where the rates come from" subtitle={project.name}>
      <ScreenScroll>
        <SectionHeader title="Quantity × rate × age factor" />
        <ListCard>
          <FactorRow
            title="Quantity"
            value={formatArea(project.floorAreaSqm)}
            text="Typical for your type of home, scaled to its floor area. Tap any item in the estimate to enter your own."
          />
          <FactorRow
            title="Rate"
            value={TIER_NAMES[project.tier]}
            text={`${TIER_DESCRIPTIONS[project.tier]} Rates include ${GST_PERCENT}% GST.`}
          />
          <FactorRow
            title="Age factor"
            value={getAgeFactor(project.ageYears).toFixed(2)}
            text="Older homes need more making good: 1.05 from 10 years, and 1.10 from 20. Each item is then rounded to the dollar."
          />
        </ListCard>
        {sources.length > 0 ? (
          <>
            <SectionHeader title="Sources in this estimate" />
            <ListCard>
              {sources.map(({ source, lineCount, amountCents }) => (
                <ListRow
                  key={source}
                  title={source}
                  subtitle={`${formatCount(lineCount, 'item')} · ${formatMoney(amountCents)} · ${formatShare(amountCents, totalCents)}`}
                >
                  <ProgressBar
                    fraction={amountCents / totalCents}
                    size="thin"
                    className="mt-2"
                  />
                </ListRow>
              ))}
            </ListCard>
          </>
        ) : null}
        <Banner
          title="A guide, not a quote"
          message={`The ±${ESTIMATE_RANGE_PERCENT}% range reflects typical market rates. A model estimate is our own figure for an item with no published price, so check those against a quote first.`}
        />
      </ScreenScroll>
    </Screen>
  );
}
