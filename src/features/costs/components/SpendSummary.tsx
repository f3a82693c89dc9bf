import { memo, useState, type ReactElement } from 'react';

import { LeadingFigure } from './LeadingFigure';
import { SpendChart, type SpendBar } from './SpendChart';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { useTotals } from '../../../shared/hooks/useTotals';
import { Banner } from '../../../shared/ui/Banner';
import { Card } from '../../../shared/ui/Card';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { SegmentedControl } from '../../../shared/ui/SegmentedControl';
import { NO_VENDOR_NAME } from '../domain/vendors';
import { useNameLookup } from '../hooks/useNameLookup';

const GROUPINGS = [
  { value: 'category', label: 'By category' },
  { value: 'vendor', label: 'By vendor' },
] as const;

export const SpendSummary = memo(function SpendSummary({
  projectId,
}: {
  projectId: string;
}): ReactElement {
  const navigation = useRootNavigation();
  const { committedCents, paidCents, byCategory, byVendor, budget } =
    useTotals(projectId);
  const names = useNameLookup(projectId);
  const [grouping, setGrouping] = useState<'category' | 'vendor'>('category');

  const bars: SpendBar[] =
    grouping === 'category'
      ? byCategory.map(
          ({ categoryId, committedCents: cents, estimateCents }) => ({
            key: categoryId,
            name: names.getCategoryName(categoryId),
            cents,
            estimateCents,
            onPress: () =>
              navigation.navigate('CategoryExpenses', {
                projectId,
                categoryId,
              }),
          }),
        )
      : byVendor.map(({ vendorId, committedCents: cents }) => ({
          key: vendorId ?? NO_VENDOR_NAME,
          name: names.findVendorName(vendorId) ?? NO_VENDOR_NAME,
          cents,
          estimateCents: null,
          onPress: () =>
            navigation.navigate('VendorExpenses', { projectId, vendorId }),
        }));

  return (
    <>
      {budget?.isOver ? (
        <Banner
          tone="destructive"
          title={`${formatMoney(budget.overCents)} over your ${formatMoney(budget.budgetCents)} budget`}
        />
      ) : null}
      <Card className="gap-3">
        <LeadingFigure
          label="Committed"
          text={formatMoney(committedCents, { decimals: 'always' })}
          aside={{
            label: 'Paid',
            text: formatMoney(paidCents, { decimals: 'always' }),
          }}
        />
        <SegmentedControl
          label="Totals"
          options={GROUPINGS}
          value={grouping}
          onChange={setGrouping}
        />
        <SpendChart key={grouping} bars={bars} />
      </Card>
    </>
  );
});
