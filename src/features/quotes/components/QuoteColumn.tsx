import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Cell, Column, Dollars } from './ComparisonColumn';
import { Badge } from '../../../shared/ui/Badge';
import { Text } from '../../../shared/ui/Text';
import type { ComparedQuote, ComparisonCell } from '../domain/compareQuotes';
import { describeQuoteColumn } from '../domain/describeColumns';
import { describeDeviation } from '../domain/describeDeviation';
import { useQuoteNames } from '../hooks/useQuoteNames';

const MAX_VENDOR_NAME_WIDTH = 96;

function CategoryPrice({ cell }: { cell: ComparisonCell }): ReactElement {
  const { coverage, cents, gapCents, deviationPercent } = cell;
  if (coverage === 'left_out') {
    return <Badge tone="warning" label="Left out" className="-mr-1.5" />;
  }
  const remarkColor =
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
          color={remark ? remarkColor : 'foreground'}
          weight={remark ? 'semibold' : 'regular'}
        />
      )}
      {remark ? (
        <Text variant="caption" color={remarkColor} numberOfLines={1}>
          {remark}
        </Text>
      ) : null}
    </>
  );
}

export function QuoteColumn({
  compared,
}: {
  compared: ComparedQuote;
}): ReactElement {
  const { quote, cells, totalCents, likeForLikeCents, deviationPercent } =
    compared;
  const { fontScale } = useWindowDimensions();
  const names = useQuoteNames(quote.projectId);
  return (
    <Column accessibilityLabel={describeQuoteColumn(compared, names)}>
      <Cell row="header">
        <Text
          variant="label"
          numberOfLines={2}
          className="text-right"
          style={{ maxWidth: MAX_VENDOR_NAME_WIDTH * fontScale }}
        >
          {names.getVendorName(quote)}
        </Text>
      </Cell>
      {cells.map(cell => (
        <Cell key={cell.categoryId}>
          <CategoryPrice cell={cell} />
        </Cell>
      ))}
      <Cell>
        <Dollars cents={totalCents} weight="semibold" />
      </Cell>
      <Cell row="total">
        <Dollars
          cents={likeForLikeCents}
          color="accentForeground"
          weight="bold"
        />
        {deviationPercent === null ? null : (
          <Text variant="caption" color="accentForeground" numberOfLines={1}>
            {describeDeviation(deviationPercent)}
          </Text>
        )}
      </Cell>
    </Column>
  );
}
