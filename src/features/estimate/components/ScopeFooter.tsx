import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatCount } from '../../../shared/domain/formatCount';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { Banner } from '../../../shared/ui/Banner';
import { Button, type ButtonProps } from '../../../shared/ui/Button';
import { Text } from '../../../shared/ui/Text';
import { formatCategoryCount } from '../domain/formatCategoryCount';
import type { ScopeDraft } from '../hooks/useScopeDraft';

interface ScopeFooterProps {
  draft: ScopeDraft;
  /** The calendar weeks that the schedule of the draft spans. */
  weekCount: number;
  action: ButtonProps;
}

function describeScope(categoryCount: number, weekCount: number): string {
  if (categoryCount === 0) {
    return 'Nothing chosen yet';
  }
  // No-break spaces keep the duration on one line on a narrow screen.
  const duration = `about ${formatCount(weekCount, 'week')}`.replaceAll(
    ' ',
    '\u00a0',
  );
  return `${formatCategoryCount(categoryCount)} · ${duration}`;
}

/** The live total of a scope beside the form's main button. */
export function ScopeFooter({
  draft,
  weekCount,
  action,
}: ScopeFooterProps): ReactElement {
  return (
    <>
      {draft.error ? <Banner tone="destructive" message={draft.error} /> : null}
      <View className="flex-row items-center gap-3">
        <View className="flex-1" aria-live="polite">
          <Text variant="footnote" color="mutedForeground">
            {describeScope(draft.categoryIds.length, weekCount)}
          </Text>
          <Text testID="scope-total" variant="figure" isTabular>
            {formatMoney(draft.totalCents)}
          </Text>
        </View>
        <Button className="min-w-[36%]" {...action} />
      </View>
    </>
  );
}
