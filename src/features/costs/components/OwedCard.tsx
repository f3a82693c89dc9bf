import type { ReactElement, ReactNode } from 'react';

import { LeadingFigure } from './LeadingFigure';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { Card } from '../../../shared/ui/Card';

interface OwedCardProps {
  owedCents: number;
  paidCents: number;
  children?: ReactNode;
}

export function OwedCard({
  owedCents,
  paidCents,
  children,
}: OwedCardProps): ReactElement {
  return (
    <Card variant="hero" className="gap-3">
      <LeadingFigure
        tone="hero"
        label="Still owed"
        text={formatMoney(owedCents, { decimals: 'always' })}
        aside={{
          label: 'Paid',
          text: formatMoney(paidCents, { decimals: 'always' }),
        }}
      />
      {children}
    </Card>
  );
}
