import type { ReactElement } from 'react';

import { AmountLine } from './AmountLine';
import type { Quote } from '../../../shared/api/records';
import { toCents } from '../../../shared/domain/money/cents';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import {
  calculateQuoteTotal,
  GST_PERCENT,
} from '../../../shared/domain/totals/calculateQuoteTotal';
import { Card } from '../../../shared/ui/Card';
import { Divider } from '../../../shared/ui/ListCard';
import { Text } from '../../../shared/ui/Text';
import { useQuoteNames } from '../hooks/useQuoteNames';

export function QuoteBreakdown({ quote }: { quote: Quote }): ReactElement {
  const { getCategoryName } = useQuoteNames(quote.projectId);
  const { discountCents, addedGstCents, totalCents } =
    calculateQuoteTotal(quote);
  const gstText = {
    included: 'In the price',
    added: formatMoney(addedGstCents),
    none: 'None',
  }[quote.gst];

  return (
    <Card className="gap-2.5">
      {quote.items.map(({ categoryId, amount }) => (
        <AmountLine
          key={categoryId}
          label={getCategoryName(categoryId)}
          value={amount === null ? 'Included' : formatMoney(toCents(amount))}
        />
      ))}
      <Divider />
      {quote.lumpSum ? (
        <AmountLine
          label="Lump sum"
          value={formatMoney(toCents(quote.lumpSum))}
        />
      ) : null}
      {discountCents > 0 ? (
        <AmountLine label="Discount" value={formatMoney(-discountCents)} />
      ) : null}
      <AmountLine
        label={quote.gst === 'none' ? 'GST' : `GST, ${GST_PERCENT}%`}
        value={gstText}
      />
      <AmountLine label="Total" value={formatMoney(totalCents)} isEmphasised />
      {quote.note ? (
        <>
          <Divider />
          <Text selectable>{quote.note}</Text>
        </>
      ) : null}
    </Card>
  );
}
