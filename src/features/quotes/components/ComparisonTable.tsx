import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Cell, Column, Dollars, MIN_COLUMN_WIDTH } from './ComparisonColumn';
import { QuoteColumn } from './QuoteColumn';
import { Card } from '../../../shared/ui/Card';
import { Text } from '../../../shared/ui/Text';
import { type Comparison, sortByLikeForLike } from '../domain/compareQuotes';
import { describeEstimateColumn } from '../domain/describeColumns';
import { useQuoteNames } from '../hooks/useQuoteNames';

const NAME_COLUMN_WIDTH = 104;
/** The screen's gutters and the card's borders. */
const HORIZONTAL_INSET = 34;

interface ComparisonProps {
  projectId: string;
  comparison: Comparison;
}

function NameColumn({ projectId, comparison }: ComparisonProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { getCategoryName } = useQuoteNames(projectId);
  return (
    <View style={{ width: NAME_COLUMN_WIDTH * fontScale }}>
      <Cell row="header" />
      {comparison.categories.map(({ categoryId }) => (
        <Cell key={categoryId} isLeading>
          <Text variant="label" numberOfLines={2}>
            {getCategoryName(categoryId)}
          </Text>
        </Cell>
      ))}
      <Cell isLeading>
        <Text variant="label">Quoted</Text>
      </Cell>
      <Cell row="total" isLeading>
        <Text variant="label" color="accentForeground">
          Like for like
        </Text>
      </Cell>
    </View>
  );
}

function EstimateColumn({
  projectId,
  comparison,
}: ComparisonProps): ReactElement {
  const names = useQuoteNames(projectId);
  return (
    <Column accessibilityLabel={describeEstimateColumn(comparison, names)}>
      <Cell row="header">
        <Text variant="label">Estimate</Text>
      </Cell>
      {comparison.categories.map(({ categoryId, estimateCents }) => (
        <Cell key={categoryId}>
          <Dollars cents={estimateCents} color="mutedForeground" />
        </Cell>
      ))}
      <Cell />
      <Cell row="total">
        <Dollars
          cents={comparison.estimateCents}
          color="accentForeground"
          weight="bold"
        />
      </Cell>
    </Column>
  );
}

export function ComparisonTable(props: ComparisonProps): ReactElement {
  const { fontScale, width } = useWindowDimensions();
  const quotes = sortByLikeForLike(props.comparison.quotes);
  const isScrollable =
    (NAME_COLUMN_WIDTH + (quotes.length + 1) * MIN_COLUMN_WIDTH) * fontScale >
    width - HORIZONTAL_INSET;

  return (
    <>
      {isScrollable ? (
        <Text variant="footnote" color="mutedForeground">
          Lowest first. Swipe sideways for more.
        </Text>
      ) : null}
      <Card variant="flush" className="flex-row">
        <NameColumn {...props} />
        {/* When the table scrolls, the quotes take the visible columns. */}
        <ScrollView horizontal tabIndex={0} contentContainerClassName="grow">
          {isScrollable ? null : <EstimateColumn {...props} />}
          {quotes.map(compared => (
            <QuoteColumn key={compared.quote.id} compared={compared} />
          ))}
          {isScrollable ? <EstimateColumn {...props} /> : null}
        </ScrollView>
      </Card>
    </>
  );
}
