import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { Badge } from '../../../shared/ui/Badge';
import { Card } from '../../../shared/ui/Card';
import { joinClasses } from '../../../shared/ui/joinClasses';
import { Text, type TextProps } from '../../../shared/ui/Text';
import type {
  ComparedQuote,
  Comparison,
  ComparisonCell,
} from '../domain/compareQuotes';
import { describeDeviation } from '../domain/describeComparison';
import { useQuoteNames } from '../hooks/useQuoteNames';

const ROW_HEIGHT = 52;
const NAME_COLUMN_WIDTH = 104;
const MIN_COLUMN_WIDTH = 80;
const MAX_VENDOR_NAME_WIDTH = 96;
/** The screen's gutters and the card's borders. */
const HORIZONTAL_INSET = 34;

const ROW_SURFACES = {
  header: 'bg-muted',
  body: 'border-t border-border',
  total: 'bg-accent',
};

interface CellProps {
  row?: keyof typeof ROW_SURFACES;
  isLeading?: boolean;
  children?: ReactNode;
}

/** Rows have one fixed height, so that the pinned names line up with the scrolling columns. */
function Cell({
  row = 'body',
  isLeading = false,
  children,
}: CellProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View
      className={joinClasses(
        'justify-center',
        ROW_SURFACES[row],
        isLeading ? 'pl-3' : 'items-end pl-1 pr-3',
      )}
      style={{ height: ROW_HEIGHT * fontScale }}
    >
      {children}
    </View>
  );
}

function Dollars({
  cents,
  ...props
}: { cents: number } & TextProps): ReactElement {
  return (
    <Text variant="footnote" isTabular numberOfLines={1} {...props}>
      {formatMoney(cents, { decimals: 'never' })}
    </Text>
  );
}

function CategoryPrice({ cell }: { cell: ComparisonCell }): ReactElement {
  const { coverage, cents, gapCents, deviationPercent } = cell;
  if (coverage === 'left_out') {
    return <Badge tone="warning" label="Left out" className="-mr-1.5" />;
  }
  const deviationColor =
    deviationPercent !== null && deviationPercent > 0
      ? 'destructive'
      : 'warning';
  const remark =
    gapCents > 0
      ? 'Part only'
      : deviationPercent !== null && describeDeviation(deviationPercent);
  return (
    <>
      {coverage === 'included' ? (
        <Text variant="footnote" color="mutedForeground">
          Included
        </Text>
      ) : (
        <Dollars
          cents={cents}
          color={remark ? deviationColor : 'foreground'}
          weight={remark ? 'semibold' : 'regular'}
        />
      )}
      {remark ? (
        <Text variant="caption" color={deviationColor} numberOfLines={1}>
          {remark}
        </Text>
      ) : null}
    </>
  );
}

function describeCell({
  coverage,
  cents,
  gapCents,
  deviationPercent,
}: ComparisonCell): string {
  const price = {
    priced: formatMoney(cents),
    included: 'included',
    left_out: 'left out',
  }[coverage];
  const isPartial = coverage !== 'left_out' && gapCents > 0;
  return [
    price,
    isPartial && 'part only',
    deviationPercent !== null &&
      `${describeDeviation(deviationPercent)} the estimate`,
  ]
    .filter(Boolean)
    .join(', ');
}

export function ComparisonTable({
  projectId,
  comparison,
}: {
  projectId: string;
  comparison: Comparison;
}): ReactElement {
  const { fontScale, width } = useWindowDimensions();
  const { getCategoryName, getVendorName } = useQuoteNames(projectId);
  const { categories, estimateCents, quotes } = comparison;
  const columnStyle = { minWidth: MIN_COLUMN_WIDTH * fontScale };
  // When the table scrolls, the quotes take the visible columns.
  const isEstimateFirst =
    (NAME_COLUMN_WIDTH + (quotes.length + 1) * MIN_COLUMN_WIDTH) * fontScale <=
    width - HORIZONTAL_INSET;

  // A screen reader hears each quote as one column, since a bare figure has no context.
  const describeColumn = ({
    quote,
    cells,
    totalCents,
    likeForLikeCents,
  }: ComparedQuote) =>
    [
      getVendorName(quote),
      ...cells.map(
        cell => `${getCategoryName(cell.categoryId)}: ${describeCell(cell)}`,
      ),
      `Quoted: ${formatMoney(totalCents)}`,
      `Like for like: ${formatMoney(likeForLikeCents)}`,
    ].join('. ');

  const estimateColumn = (
    <View className="grow" style={columnStyle}>
      <Cell row="header">
        <Text variant="label">Estimate</Text>
      </Cell>
      {categories.map(category => (
        <Cell key={category.categoryId}>
          <Dollars cents={category.estimateCents} color="mutedForeground" />
        </Cell>
      ))}
      <Cell />
      <Cell row="total">
        <Dollars cents={estimateCents} color="accentForeground" weight="bold" />
      </Cell>
    </View>
  );

  return (
    <>
      {isEstimateFirst ? null : (
        <Text variant="footnote" color="mutedForeground">
          Swipe the table sideways for the other columns.
        </Text>
      )}
      <Card variant="flush" className="flex-row">
        <View style={{ width: NAME_COLUMN_WIDTH * fontScale }}>
          <Cell row="header" />
          {[
            ...categories.map(({ categoryId }) => getCategoryName(categoryId)),
            'Quoted',
          ].map((name, index) => (
            <Cell key={index} isLeading>
              <Text variant="label" numberOfLines={2}>
                {name}
              </Text>
            </Cell>
          ))}
          <Cell row="total" isLeading>
            <Text variant="label" color="accentForeground">
              Like for like
            </Text>
          </Cell>
        </View>
        <ScrollView horizontal tabIndex={0} contentContainerClassName="grow">
          {isEstimateFirst ? estimateColumn : null}
          {quotes.map(compared => (
            <View
              key={compared.quote.id}
              accessible
              role="group"
              aria-label={describeColumn(compared)}
              className="grow"
              style={columnStyle}
            >
              <Cell row="header">
                <Text
                  variant="label"
                  numberOfLines={2}
                  className="text-right"
                  style={{ maxWidth: MAX_VENDOR_NAME_WIDTH * fontScale }}
                >
                  {getVendorName(compared.quote)}
                </Text>
              </Cell>
              {compared.cells.map(cell => (
                <Cell key={cell.categoryId}>
                  <CategoryPrice cell={cell} />
                </Cell>
              ))}
              <Cell>
                <Dollars cents={compared.totalCents} weight="semibold" />
              </Cell>
              <Cell row="total">
                <Dollars
                  cents={compared.likeForLikeCents}
                  color="accentForeground"
                  weight="bold"
                />
                {compared.deviationPercent === null ? null : (
                  <Text
                    variant="caption"
                    color="accentForeground"
                    numberOfLines={1}
                  >
                    {describeDeviation(compared.deviationPercent)}
                  </Text>
                )}
              </Cell>
            </View>
          ))}
          {isEstimateFirst ? null : estimateColumn}
        </ScrollView>
      </Card>
    </>
  );
}
